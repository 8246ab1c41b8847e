import { Table, UnstyledButton, VisuallyHidden } from '@mantine/core';
import { ArrowDown, ArrowUp, ChevronsUpDown } from 'lucide-react';
import classes from './SortableTable.module.css';
import type { TableColumn, TableSort } from './table-columns';

const SORT_ICONS = {
  ascending: ArrowUp,
  descending: ArrowDown,
  none: ChevronsUpDown,
};

interface HeaderCellProps<Row> {
  column: TableColumn<Row>;
  sort: TableSort;
  onSortChange: (sortText: string) => void;
}

export function HeaderCell<Row>({
  column,
  sort,
  onSortChange,
}: HeaderCellProps<Row>) {
  const { id, header, align, width } = column;
  const cellProps = { className: classes.header, ta: align, w: width };
  if (!column.getSortValue) {
    return (
      <Table.Th {...cellProps}>
        {column.isHeaderHidden ? (
          <VisuallyHidden>{header}</VisuallyHidden>
        ) : (
          header
        )}
      </Table.Th>
    );
  }

  const activeDirection = sort.isDescending ? 'descending' : 'ascending';
  const direction = sort.columnId === id ? activeDirection : 'none';
  const SortIcon = SORT_ICONS[direction];
  return (
    <Table.Th {...cellProps} aria-sort={direction}>
      <UnstyledButton
        className={classes.sortButton}
        onClick={() => onSortChange(direction === 'ascending' ? `-${id}` : id)}
      >
        {header}
        <SortIcon size={14} />
      </UnstyledButton>
    </Table.Th>
  );
}
