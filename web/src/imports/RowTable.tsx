import type { ImportRow } from '@crewlight/client-core/api/generated-api';
import { useTranslation } from 'react-i18next';
import { NameCell } from '../components/table/NameCell';
import { SortableTable } from '../components/table/SortableTable';
import type { TableColumn } from '../components/table/table-columns';
import { KIND_ICONS } from '../units/unit-icons';

export function RowTable({ rows }: { rows: ImportRow[] }) {
  const { t } = useTranslation();
  const columns: TableColumn<ImportRow>[] = [
    {
      id: 'row',
      header: t('imports.table.rowNumber'),
      width: 88,
      renderCell: row => row.rowNumber,
      getSortValue: row => row.rowNumber,
    },
    {
      id: 'name',
      header: t('admin.name'),
      renderCell: ({ name, role, kind }) => (
        <NameCell
          name={name}
          detail={role ? t(`common.role.${role}`) : t(`units.kind.${kind}`)}
          icon={KIND_ICONS[kind]}
        />
      ),
      getSortValue: row => row.name,
    },
    {
      id: 'source',
      header: t('imports.table.source'),
      renderCell: row => t(`imports.source.${row.source}`),
      getSortValue: row => row.source,
    },
    {
      id: 'identifier',
      header: t('imports.table.identifier'),
      renderCell: row => row.identifier,
      getSortValue: row => row.identifier,
    },
    {
      id: 'team',
      header: t('teams.filter.label'),
      renderCell: row => row.teamName ?? t('units.reading.unknown'),
      getSortValue: row => row.teamName,
    },
  ];
  return (
    <SortableTable
      label={t('imports.preview.validRows', { count: rows.length })}
      columns={columns}
      rows={rows}
      getRowKey={row => String(row.rowNumber)}
      defaultSort="row"
    />
  );
}
