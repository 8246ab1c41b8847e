import type { Point } from '@crewlight/client-core/geo/points';
import {
  clampRadiusM,
  getEdgeMidpoints,
  insertVertex,
  moveVertex,
  removeVertex,
  toShape,
} from '@crewlight/client-core/geofences/shape-draft';
import type { GeofenceForm } from '@crewlight/client-core/geofences/use-geofence-form';
import { getCirclePoints } from '@crewlight/client-core/map/shapes';
import { LngLat } from 'maplibre-gl';
import { useTranslation } from 'react-i18next';
import { DragHandle } from './DragHandle';

type ShapeHandlesProps = Pick<GeofenceForm, 'draft' | 'setDraft'>;

function getRadiusM(center: Point, edgePoint: Point): number {
  const distanceM = LngLat.convert(center).distanceTo(
    LngLat.convert(edgePoint),
  );
  return clampRadiusM(Math.round(distanceM));
}

export function CircleHandles({ draft, setDraft }: ShapeHandlesProps) {
  const { t } = useTranslation();
  const { center, radiusM } = draft;
  if (!center) {
    return null;
  }
  const [eastPoint = center] = getCirclePoints(center, clampRadiusM(radiusM));
  return (
    <>
      <DragHandle
        point={center}
        label={t('geofences.editor.handle.center')}
        onMove={point => setDraft({ ...draft, center: point })}
      />
      <DragHandle
        point={eastPoint}
        label={t('geofences.editor.handle.edge')}
        onMove={point =>
          setDraft({ ...draft, radiusM: getRadiusM(center, point) })
        }
      />
    </>
  );
}

export function PolygonHandles({ draft, setDraft }: ShapeHandlesProps) {
  const { t } = useTranslation();
  const midpoints = toShape(draft) ? getEdgeMidpoints(draft.points) : [];
  // The index is the key, so that a handle keeps its pointer capture and focus while it moves.
  return (
    <>
      {draft.points.map((vertex, index) => (
        <DragHandle
          key={index}
          point={vertex}
          label={t('geofences.editor.handle.corner', { number: index + 1 })}
          onMove={point => setDraft(moveVertex(draft, index, point))}
          onRemove={() => setDraft(removeVertex(draft, index))}
        />
      ))}
      {midpoints.map((midpoint, index) => (
        <DragHandle
          key={index}
          point={midpoint}
          label={t('geofences.editor.handle.midpoint')}
          onInsert={() => setDraft(insertVertex(draft, index + 1, midpoint))}
          onMove={point => setDraft(moveVertex(draft, index + 1, point))}
        />
      ))}
    </>
  );
}
