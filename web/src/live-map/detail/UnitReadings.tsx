import type { Unit } from '@crewlight/client-core/api/generated-api';
import {
  useUnitAddress,
  useUnitDescription,
} from '@crewlight/client-core/units/use-unit-description';
import { Group, SimpleGrid, Skeleton, Stack } from '@mantine/core';
import {
  Crosshair,
  Gauge,
  MapPin,
  MapPinOff,
  type LucideIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TwoLineText } from '../../components/TwoLineText';
import { getColorVariable } from '../../theme/css-variables';
import { BATTERY_ICONS, SOURCE_ICONS } from '../../units/unit-icons';

interface TileProps {
  icon: LucideIcon;
  value: ReactNode;
  label: string;
  isCritical?: boolean;
}

function Tile({ icon: Icon, value, label, isCritical = false }: TileProps) {
  const { t } = useTranslation();
  return (
    <Group
      wrap="nowrap"
      pl="lg"
      pr="sm"
      py={11}
      bdrs="lg"
      bg={getColorVariable('surface')}
      c={isCritical ? 'danger' : undefined}
    >
      <Icon
        size={20}
        strokeWidth={1.75}
        color={getColorVariable(isCritical ? 'danger' : 'textSecondary')}
      />
      <TwoLineText
        title={value ?? t('units.reading.unknown')}
        subtitle={label}
        isWrapped
      />
    </Group>
  );
}

export function UnitReadings({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const description = useUnitDescription(unit);
  const address = useUnitAddress(unit);

  if (!unit.lastFix) {
    return (
      <Tile
        icon={MapPinOff}
        value={t('units.noPosition.title')}
        label={t(`units.noPosition.${unit.source}`)}
      />
    );
  }
  return (
    <Stack gap="sm">
      <Tile
        icon={MapPin}
        value={address ?? <Skeleton height={12} width="70%" my={4} />}
        label={description.lastSeenLabel}
      />
      <SimpleGrid cols={2} spacing="sm">
        <Tile
          icon={Gauge}
          value={description.speedLabel}
          label={t('units.reading.speed')}
        />
        <Tile
          icon={BATTERY_ICONS[description.batteryState]}
          value={description.batteryLabel}
          label={t('units.reading.battery')}
          isCritical={description.isBatteryLow}
        />
        <Tile
          icon={Crosshair}
          value={description.accuracyLabel}
          label={t('units.reading.accuracy')}
        />
        <Tile
          icon={SOURCE_ICONS[unit.source]}
          value={description.sourceLabel}
          label={t('units.reading.source')}
        />
      </SimpleGrid>
    </Stack>
  );
}
