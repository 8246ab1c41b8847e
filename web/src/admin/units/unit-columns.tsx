import type {
  ArchivedUnit,
  Unit,
} from '@crewlight/client-core/api/generated-api';
import { Text } from '@mantine/core';
import type { TFunction } from 'i18next';
import { Van } from 'lucide-react';
import { NameCell } from '../../components/table/NameCell';
import type { TableColumn } from '../../components/table/table-columns';

type UnitRow = Unit | ArchivedUnit;

/** The columns that units in service and removed units share. */
export function createUnitColumns(t: TFunction): TableColumn<UnitRow>[] {
  const getSourceLabel = ({ source }: UnitRow) =>
    t(`admin.units.source.${source}`);
  return [
    {
      id: 'name',
      header: t('admin.name'),
      renderCell: ({ name, kind }) => (
        <NameCell
          name={name}
          detail={t(`units.kind.${kind}`)}
          icon={kind === 'vehicle' ? Van : undefined}
        />
      ),
      getSortValue: unit => unit.name,
    },
    {
      id: 'source',
      header: t('units.reading.source'),
      renderCell: unit => (
        <>
          {getSourceLabel(unit)}
          <Text size="xs" c="dimmed">
            {unit.deviceId ?? unit.phoneNumber}
          </Text>
        </>
      ),
      getSortValue: getSourceLabel,
    },
  ];
}
