import { Center } from '@mantine/core';
import { Building2 } from 'lucide-react';
import { getColorVariable } from '../theme/css-variables';

/** A rounded square, unlike the round avatars of people and vehicles. */
export function GeofenceAvatar({ size = 40 }: { size?: number }) {
  return (
    <Center
      flex="none"
      w={size}
      h={size}
      bdrs="md"
      c={getColorVariable('geofence')}
      bg={getColorVariable('geofenceSubtle')}
    >
      <Building2 size={size / 2} strokeWidth={1.75} />
    </Center>
  );
}
