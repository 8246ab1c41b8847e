import { Group, Text } from '@mantine/core';
import { Building2, MapPin } from 'lucide-react';
import { getColorVariable } from '../../theme/css-variables';

export function TargetOption({
  text,
  isGeofence,
}: {
  text: string;
  isGeofence: boolean;
}) {
  const Icon = isGeofence ? Building2 : MapPin;
  return (
    <Group gap="sm" wrap="nowrap" miw={0}>
      <Icon
        size={16}
        color={getColorVariable(isGeofence ? 'geofence' : 'textSecondary')}
      />
      <Text size="sm" truncate>
        {text}
      </Text>
    </Group>
  );
}
