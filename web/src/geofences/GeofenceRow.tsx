import {
  useListGeofenceOccupancyQuery,
  type Geofence,
} from '@crewlight/client-core/api/generated-api';
import { Badge, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { TwoLineText } from '../components/TwoLineText';
import { GeofenceAvatar } from './GeofenceAvatar';
import { useShapeDescription } from './use-shape-description';

export function GeofenceRow({ geofence }: { geofence: Geofence }) {
  const { t } = useTranslation();
  const shapeDescription = useShapeDescription(geofence.shape);
  const occupancy = useListGeofenceOccupancyQuery().data?.find(
    ({ geofenceId }) => geofenceId === geofence.id,
  );
  return (
    <Group wrap="nowrap" mih={60}>
      <GeofenceAvatar />
      <TwoLineText
        title={geofence.name}
        subtitle={geofence.address ?? shapeDescription}
      />
      {occupancy && (
        <Badge flex="none">
          {t('geofences.occupancy', { count: occupancy.unitCount })}
        </Badge>
      )}
    </Group>
  );
}
