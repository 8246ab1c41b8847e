import type { GeofenceShape } from '@crewlight/client-core/api/generated-api';
import { getOutline } from '@crewlight/client-core/geofences/geofence-geometry';
import { addPoint } from '@crewlight/client-core/geofences/shape-draft';
import type { GeofenceForm } from '@crewlight/client-core/geofences/use-geofence-form';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BaseMap } from '../../map/BaseMap';
import { MapArea } from '../../map/MapArea';
import { useUrlCamera } from '../../map/use-url-camera';
import { GeofenceLayer } from '../GeofenceLayer';
import { ShapeCameraTarget } from '../ShapeCameraTarget';
import { useOverviewBounds } from '../use-overview-bounds';
import classes from './EditorMap.module.css';
import { CircleHandles, PolygonHandles } from './ShapeHandles';

interface EditorMapProps {
  geofenceId: string | undefined;
  geofenceForm: GeofenceForm;
  cameraShape: GeofenceShape | null;
}

export function EditorMap({
  geofenceId,
  geofenceForm: { draft, setDraft, shape },
  cameraShape,
}: EditorMapProps) {
  const { t } = useTranslation();
  const cameraProps = useUrlCamera();
  const getOverviewBounds = useOverviewBounds();
  const { type, points } = draft;
  const outline = useMemo(
    () => (type === 'polygon' ? points : shape && getOutline(shape)),
    [type, points, shape],
  );
  const Handles = type === 'circle' ? CircleHandles : PolygonHandles;

  return (
    <BaseMap
      {...cameraProps}
      cursor="crosshair"
      getContentBounds={getOverviewBounds}
      onClick={point => setDraft(addPoint(draft, point))}
    >
      <GeofenceLayer hiddenId={geofenceId} />
      {outline && outline.length > 1 && (
        <MapArea outline={outline} colorName="accentText" />
      )}
      <Handles draft={draft} setDraft={setDraft} />
      {cameraShape && <ShapeCameraTarget shape={cameraShape} />}
      <div className={classes.hint} role="status">
        {t(`geofences.editor.${shape ? 'adjustHint' : 'drawHint'}.${type}`)}
      </div>
    </BaseMap>
  );
}
