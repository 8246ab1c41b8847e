import type {
  ArchivedUnit,
  Unit,
} from '@crewlight/client-core/api/generated-api';
import { formatUnitIdentifier } from '@crewlight/client-core/units/unit-identifier';
import { Text } from '@mantine/core';
import type { TFunction } from 'i18next';
import { NameCell } from '../../components/table/NameCell';
import type { TableColumn } from '../../components/table/table-columns';
import { KIND_ICONS } from '../../units/unit-icons';

type UnitRow = Unit | ArchivedUnit;

/** The columns that units in service and removed units share. */
export function createUnitColumns(t: TFunction): TableColumn<UnitRow>[] {
  const getSourceLabel = ({ source }: UnitRow) =>
    t(`admin.units.source.${source}`);
  return [
    {
      id: 'name',
      header: t('admin.name'),
      width: '32%',
      renderCell: ({ name, kind }) => (
        <NameCell
          name={name}
          detail={t(`units.kind.${kind}`)}
          icon={KIND_ICONS[kind]}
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
            {formatUnitIdentifier(unit)}
          </Text>
        </>
      ),
      getSortValue: getSourceLabel,
    },
  ];
}
