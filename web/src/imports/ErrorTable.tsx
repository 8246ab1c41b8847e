import type { ImportError } from '@crewlight/client-core/api/generated-api';
import { describeErrorCause } from '@crewlight/client-core/imports/import-text';
import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { SortableTable } from '../components/table/SortableTable';
import type { TableColumn } from '../components/table/table-columns';

export function ErrorTable({ errors }: { errors: ImportError[] }) {
  const { t } = useTranslation();
  const getColumnLabel = ({ column }: ImportError) =>
    column ? t(`imports.column.${column}`) : t('imports.table.wholeRow');
  const columns: TableColumn<ImportError>[] = [
    {
      id: 'row',
      header: t('imports.table.rowNumber'),
      width: 88,
      renderCell: error => error.rowNumber,
      getSortValue: error => error.rowNumber,
    },
    {
      id: 'column',
      header: t('imports.table.column'),
      width: 140,
      renderCell: getColumnLabel,
      getSortValue: getColumnLabel,
    },
    {
      id: 'value',
      header: t('imports.table.value'),
      width: '22%',
      renderCell: ({ value }) => (
        <Text
          inherit
          fw={value ? 600 : undefined}
          c={value ? 'danger' : 'dimmed'}
          style={{ overflowWrap: 'anywhere' }}
        >
          {value || t('imports.table.emptyCell')}
        </Text>
      ),
    },
    {
      id: 'cause',
      header: t('imports.table.cause'),
      renderCell: error => describeErrorCause(t, error),
      getSortValue: error => error.code,
    },
  ];
  return (
    <SortableTable
      label={t('imports.table.cause')}
      columns={columns}
      rows={errors}
      getRowKey={({ rowNumber, column }) => `${rowNumber}:${column}`}
      defaultSort="row"
    />
  );
}
