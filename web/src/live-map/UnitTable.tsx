import type { Unit } from '@crewlight/client-core/api/generated-api';
import { formatCoordinates } from '@crewlight/client-core/format/text';
import type { UnitFilter } from '@crewlight/client-core/units/unit-filter';
import { selectFilteredUnits } from '@crewlight/client-core/units/unit-selectors';
import { useUnitAddress } from '@crewlight/client-core/units/use-unit-description';
import { Stack } from '@mantine/core';
import { MapPinOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/Notice';
import { SortableTable } from '../components/table/SortableTable';
import type { TableColumn } from '../components/table/table-columns';
import { TwoLineText } from '../components/TwoLineText';
import { useConsoleSelector } from '../store/hooks';
import { UnitSummary } from '../units/UnitSummary';
import { UnitShortcuts } from './UnitShortcuts';

function PositionCell({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const address = useUnitAddress(unit);
  return (
    <TwoLineText
      title={address}
      subtitle={
        unit.lastFix
          ? formatCoordinates(unit.lastFix)
          : t('units.noPosition.title')
      }
    />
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
  const headers = t('webConsole.liveMap.column', { returnObjects: true });
  const columns: TableColumn<Unit>[] = [
    {
      id: 'name',
      header: headers.name,
      renderCell: unit => <UnitSummary unit={unit} />,
      getSortValue: unit => unit.name,
    },
    {
      id: 'position',
      header: headers.position,
      renderCell: unit => <PositionCell unit={unit} />,
      getSortValue: unit => unit.lastFix && Date.parse(unit.lastFix.recordedAt),
    },
    {
      id: 'actions',
      header: headers.actions,
      isHeaderHidden: true,
      renderCell: unit => <UnitShortcuts unit={unit} />,
    },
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
