import type { GeofenceShape } from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { useTranslation } from 'react-i18next';

/** Returns "100 m radius" or "4 corners". */
export function useShapeDescription(shape: GeofenceShape): string {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return shape.type === 'circle'
    ? t('geofences.radius', { distance: formatDistance(shape.radiusM) })
    : t('geofences.cornerCount', { count: shape.points.length });
}
