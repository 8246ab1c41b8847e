import type { Unit } from '@crewlight/client-core/api/generated-api';
import { formatCoordinates } from '@crewlight/client-core/format/text';
import type { UnitFilter } from '@crewlight/client-core/units/unit-filter';
import { selectFilteredUnits } from '@crewlight/client-core/units/unit-selectors';
import { useUnitAddress } from '@crewlight/client-core/units/use-unit-description';
import { Box, Group, Stack, Text } from '@mantine/core';
import { MapPinOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/Notice';
import { createActionColumn } from '../components/table/action-column';
import { SortableTable } from '../components/table/SortableTable';
import type { TableColumn } from '../components/table/table-columns';
import { useConsoleSelector } from '../store/hooks';
import { UnitAvatar } from '../units/UnitAvatar';
import { UnitShortcuts } from './UnitShortcuts';

/** The unit list beside the table has the status, and a tablet has no room for the avatar. */
function UnitCell({ unit }: { unit: Unit }) {
  return (
    <Group gap="lg" wrap="nowrap" miw="5rem">
      <Box visibleFrom="md">
        <UnitAvatar unit={unit} size={36} />
      </Box>
      <Text inherit fw={600} style={{ overflowWrap: 'anywhere' }}>
        {unit.name}
      </Text>
    </Group>
  );
}

function PositionCell({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const address = useUnitAddress(unit);
  return (
    <>
      {address}
      <Text size="xs" c="dimmed">
        {unit.lastFix
          ? formatCoordinates(unit.lastFix)
          : t('units.noPosition.title')}
      </Text>
    </>
  );
}

interface UnitTableProps {
  filter: UnitFilter;
  onRetry: () => void;
}

/** Replaces the map when it fails, with each unit's position in words. */
export function UnitTable({ filter, onRetry }: UnitTableProps) {
  const { t } = useTranslation();
  const units = useConsoleSelector(state => selectFilteredUnits(state, filter));

  const columns: TableColumn<Unit>[] = [
    {
      id: 'name',
      header: t('admin.name'),
      width: '34%',
      renderCell: unit => <UnitCell unit={unit} />,
      getSortValue: unit => unit.name,
    },
    {
      id: 'position',
      header: t('webConsole.liveMap.lastPosition'),
      renderCell: unit => <PositionCell unit={unit} />,
      getSortValue: unit => unit.lastFix && Date.parse(unit.lastFix.recordedAt),
    },
    createActionColumn(t, unit => <UnitShortcuts unit={unit} />),
  ];

  return (
    <Stack flex={1} miw={0} p="lg" style={{ overflowY: 'auto' }}>
      <Notice
        icon={MapPinOff}
        color="warning"
        message={t('webConsole.liveMap.mapFailed')}
        onRetry={onRetry}
      />
      <SortableTable
        label={t('units.title')}
        columns={columns}
        rows={units}
        getRowKey={unit => unit.id}
      />
    </Stack>
  );
}
