import type { Geofence } from '@crewlight/client-core/api/generated-api';
import { joinDetails } from '@crewlight/client-core/format/text';
import { Box, Divider, Group, Stack, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { DetailPanel } from '../components/DetailPanel';
import { GeofenceActions } from './GeofenceActions';
import { GeofenceAvatar } from './GeofenceAvatar';
import { useGeofenceParams } from './use-geofence-params';
import { useShapeDescription } from './use-shape-description';
import { VisitList } from './VisitList';

export function GeofenceDetailPanel({ geofence }: { geofence: Geofence }) {
  const { t } = useTranslation();
  const { selectGeofence } = useGeofenceParams();
  const { id, name, address, shape, hasAlerts } = geofence;
  const shapeDescription = useShapeDescription(shape);
  return (
    <DetailPanel
      label={t('geofences.details')}
      onClose={() => selectGeofence(null)}
    >
      <Stack gap="lg" pt={14} px="lg">
        <Group gap="lg" align="flex-start" wrap="nowrap" pr="xxl">
          <GeofenceAvatar size={44} />
          <Box miw={0}>
            <Title order={2} fz="lg" lh={1.35} lineClamp={2} title={name}>
              {name}
            </Title>
            {address && (
              <Text size="xs" lineClamp={2}>
                {address}
              </Text>
            )}
            <Text size="xs" c="dimmed">
              {joinDetails(
                shapeDescription,
                t(hasAlerts ? 'geofences.alertsOn' : 'geofences.alertsOff'),
              )}
            </Text>
          </Box>
        </Group>
        <GeofenceActions geofence={geofence} />
        <Divider />
      </Stack>
      <VisitList geofenceId={id} />
    </DetailPanel>
  );
}
