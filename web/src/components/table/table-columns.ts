import type { ReactNode } from 'react';

type SortValue = string | number | null;

export interface TableColumn<Row> {
  id: string;
  header: string;
  /** For a column of actions: only screen readers get its header. */
  isHeaderHidden?: boolean;
  align?: 'left' | 'right';
  width?: number | `${number}%`;
  renderCell: (row: Row) => ReactNode;
  /** Makes the column sortable. Null sorts last in both directions. */
  getSortValue?: (row: Row) => SortValue;
}

export interface TableSort {
  columnId: string;
  isDescending: boolean;
}

/** Parses a column id, which has a leading minus sign for descending order. */
export function parseSort(text: string): TableSort {
  return {
    columnId: text.replace(/^-/, ''),
    isDescending: text.startsWith('-'),
  };
}

export function sortRows<Row>(
  rows: readonly Row[],
  columns: TableColumn<Row>[],
  { columnId, isDescending }: TableSort,
  language: string,
): readonly Row[] {
  const getSortValue = columns.find(({ id }) => id === columnId)?.getSortValue;
  if (!getSortValue) {
    return rows;
  }
  const collator = new Intl.Collator(language, { numeric: true });
  return rows.toSorted((firstRow, secondRow) => {
    const first = getSortValue(firstRow);
    const second = getSortValue(secondRow);
    if (first === null || second === null) {
      return Number(first === null) - Number(second === null);
    }
    const order =
      typeof first === 'number' && typeof second === 'number'
        ? first - second
        : collator.compare(String(first), String(second));
    return isDescending ? -order : order;
  });
}
