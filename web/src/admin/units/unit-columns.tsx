import type {
  ArchivedUnit,
  Unit,
} from '@crewlight/client-core/api/generated-api';
import type { TFunction } from 'i18next';
import { Van } from 'lucide-react';
import type { TableColumn } from '../../components/table/table-columns';
import { NameCell } from '../NameCell';

type UnitRow = Unit | ArchivedUnit;

/** The columns that units in service and removed units share. */
export function createUnitColumns(t: TFunction): TableColumn<UnitRow>[] {
  const getSourceLabel = ({ source }: UnitRow) =>
    t(`admin.units.source.${source}`);
  const getIdentifier = (unit: UnitRow) => unit.deviceId ?? unit.phoneNumber;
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
      renderCell: getSourceLabel,
      getSortValue: getSourceLabel,
    },
    {
      id: 'identifier',
      header: t('admin.column.identifier'),
      renderCell: unit => getIdentifier(unit) ?? t('units.reading.unknown'),
      getSortValue: getIdentifier,
    },
  ];
}
