import type { TFunction } from 'i18next';
import type { TableColumn } from './table-columns';

export function createActionColumn<Row>(
  t: TFunction,
  renderCell: TableColumn<Row>['renderCell'],
): TableColumn<Row> {
  return {
    id: 'actions',
    header: t('admin.column.actions'),
    isHeaderHidden: true,
    align: 'right',
    width: 68,
    renderCell,
  };
}
