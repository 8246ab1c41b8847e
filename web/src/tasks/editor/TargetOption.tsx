import { Box, Group, Text } from '@mantine/core';
import { Building2, MapPin } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { getColorVariable } from '../../theme/css-variables';

export function TargetOption({
  text,
  isGeofence,
  isApproximate,
}: {
  text: string;
  isGeofence: boolean;
  isApproximate: boolean;
}) {
  const { t } = useTranslation();
  const Icon = isGeofence ? Building2 : MapPin;
  return (
    <Group gap="sm" wrap="nowrap" miw={0}>
      <Icon
        size={16}
        color={getColorVariable(isGeofence ? 'geofence' : 'textSecondary')}
      />
      <Box miw={0}>
        <Text size="sm" truncate>
          {text}
        </Text>
        {isApproximate && (
          <Text size="xs" c="dimmed">
            {t('geo.unmappedNumber')}
          </Text>
        )}
      </Box>
    </Group>
  );
}
