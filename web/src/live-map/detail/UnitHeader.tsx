import type { Unit } from '@crewlight/client-core/api/generated-api';
import { useUnitDescription } from '@crewlight/client-core/units/use-unit-description';
import { Box, Group, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { getColorVariable } from '../../theme/css-variables';
import { UnitAvatar } from '../../units/UnitAvatar';

export function UnitHeader({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const { statusLabel, statusColor, sharingLabel, kindLabel } =
    useUnitDescription(unit);
  const driverLabel =
    unit.driver &&
    t('tasks.driver.drivenBy', { name: unit.driver.displayName });
  return (
    <Group gap="lg" wrap="nowrap" pt={14} pb="md" pl="lg" pr={48}>
      <UnitAvatar unit={unit} size={44} />
      <Box miw={0}>
        <Title order={2} fz="lg" lh={1.35} lineClamp={2} title={unit.name}>
          {unit.name}
        </Title>
        <Text size="xs" c="dimmed">
          <Text span inherit fw={500} c={getColorVariable(statusColor)}>
            {statusLabel}
          </Text>
          {' · '}
          {sharingLabel ?? driverLabel ?? kindLabel}
        </Text>
      </Box>
    </Group>
  );
}
