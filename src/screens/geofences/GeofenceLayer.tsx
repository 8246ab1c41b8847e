import type { GeofenceShape } from '@crewlight/client-core/api/generated-api';
import { useGeofences } from '@crewlight/client-core/geofences/use-geofences';
import {
  findLabeledGeofences,
  findVisibleGeofences,
  measureGeofence,
  type MeasuredGeofence,
} from '@crewlight/client-core/geofences/visible-geofences';
import type { MapViewport } from '@crewlight/client-core/map/camera';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/display/Text';
import { applyOpacity } from '../../components/map/color-opacity';
import {
  MapCircle,
  MapMarker,
  MapPolygon,
} from '../../components/map/MapShapes';
import { createThemedStyles, useTheme } from '../../themes/theme';

const LABEL_HEIGHT = 20;

const GeofenceArea = memo(function GeofenceArea({
  shape,
}: {
  shape: GeofenceShape;
}) {
  const color = useTheme().colors.geofence;
  const areaColors = {
    strokeColor: applyOpacity(color, 0.7),
    fillColor: applyOpacity(color, 0.14),
  };
  return shape.type === 'circle' ? (
    <MapCircle center={shape.center} radiusM={shape.radiusM} {...areaColors} />
  ) : (
    <MapPolygon points={shape.points} {...areaColors} />
  );
});

const GeofenceLabel = memo(function GeofenceLabel({
  geofence: { name, labelPoint },
}: {
  geofence: MeasuredGeofence;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <MapMarker
      point={labelPoint}
      appearanceKey={name}
      accessibilityLabel={t('geofences.markerLabel', { name })}
    >
      <View style={styles.marker}>
        <View style={styles.label}>
          <Text
            variant="caption"
            color="geofence"
            isStrong
            numberOfLines={1}
            allowFontScaling={false}
          >
            {name}
          </Text>
        </View>
      </View>
    </MapMarker>
  );
});

export const GeofenceLayer = memo(function GeofenceLayer({
  viewport,
}: {
  viewport: MapViewport;
}) {
  const geofences = useGeofences();
  const measuredGeofences = useMemo(
    () => geofences.map(measureGeofence),
    [geofences],
  );
  const visibleGeofences = findVisibleGeofences(measuredGeofences, viewport);
  return (
    <>
      {visibleGeofences.map(({ id, shape }) => (
        <GeofenceArea key={id} shape={shape} />
      ))}
      {findLabeledGeofences(visibleGeofences, viewport.zoom).map(geofence => (
        <GeofenceLabel key={geofence.id} geofence={geofence} />
      ))}
    </>
  );
});

const useStyles = createThemedStyles(colors => ({
  // A marker is centered on its point, so the padding lifts the label above the shape.
  marker: { paddingBottom: LABEL_HEIGHT + spacing.sm },
  label: {
    maxWidth: 160,
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 6,
    backgroundColor: colors.geofenceSubtle,
  },
}));
