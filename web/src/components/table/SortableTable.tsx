import { useFormatters } from '@crewlight/client-core/format/formatters';
import { ActionIcon, Group, Table, Text } from '@mantine/core';
import { clamp } from '@mantine/hooks';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useUrlParams } from '../../hooks/use-url-params';
import { HeaderCell } from './HeaderCell';
import classes from './SortableTable.module.css';
import { parseSort, sortRows, type TableColumn } from './table-columns';

const DEFAULT_PAGE_SIZE = 50;

interface SortableTableProps<Row> {
  label: string;
  columns: TableColumn<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  /** A column id, with a leading minus sign for descending order. */
  defaultSort?: string;
  pageSize?: number;
  /** The texts of a totals row, by column id. */
  footerTexts?: Partial<Record<string, string>>;
}

/** Keeps its order and page in the `sort` and `page` query parameters, so a page holds one table. */
export function SortableTable<Row>({
  label,
  columns,
  rows,
  getRowKey,
  defaultSort = '',
  pageSize = DEFAULT_PAGE_SIZE,
  footerTexts,
}: SortableTableProps<Row>) {
  const { t, i18n } = useTranslation();
  const { formatInteger } = useFormatters();
  const [params, updateParams] = useUrlParams();
  const sort = parseSort(params.get('sort') ?? defaultSort);
  const pageCount = Math.max(1, Math.ceil(rows.length / pageSize));
  const pageNumber = clamp(
    Math.trunc(Number(params.get('page'))) || 1,
    1,
    pageCount,
  );
  const startIndex = (pageNumber - 1) * pageSize;
  const pageRows = sortRows(rows, columns, sort, i18n.language).slice(
    startIndex,
    startIndex + pageSize,
  );

  return (
    <div>
      <div
        className={classes.frame}
        role="group"
        aria-label={label}
        tabIndex={0}
      >
        <Table
          aria-label={label}
          highlightOnHover
          highlightOnHoverColor="var(--color-surface)"
        >
          <Table.Thead>
            <Table.Tr>
              {columns.map(column => (
                <HeaderCell
                  key={column.id}
                  column={column}
                  sort={sort}
                  onSortChange={sortText =>
                    updateParams({ sort: sortText, page: null })
                  }
                />
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {pageRows.map(row => (
              <Table.Tr key={getRowKey(row)}>
                {columns.map(({ id, align, renderCell }) => (
                  <Table.Td key={id} ta={align}>
                    {renderCell(row)}
                  </Table.Td>
                ))}
              </Table.Tr>
            ))}
          </Table.Tbody>
          {footerTexts && (
            <Table.Tfoot className={classes.footer}>
              <Table.Tr>
                {columns.map(({ id, align }) => (
                  <Table.Td key={id} ta={align}>
                    {footerTexts[id]}
                  </Table.Td>
                ))}
              </Table.Tr>
            </Table.Tfoot>
          )}
        </Table>
      </div>
      {pageCount > 1 && (
        <Group justify="flex-end" gap="sm" mt="md">
          <Text size="sm" c="dimmed" mr="sm" role="status">
            {t('webConsole.table.rowRange', {
              first: formatInteger(startIndex + 1),
              last: formatInteger(startIndex + pageRows.length),
              total: formatInteger(rows.length),
            })}
          </Text>
          <ActionIcon
            aria-label={t('webConsole.table.previousPage')}
            disabled={pageNumber === 1}
            onClick={() => updateParams({ page: String(pageNumber - 1) })}
          >
            <ChevronLeft size={18} />
          </ActionIcon>
          <ActionIcon
            aria-label={t('webConsole.table.nextPage')}
            disabled={pageNumber === pageCount}
            onClick={() => updateParams({ page: String(pageNumber + 1) })}
          >
            <ChevronRight size={18} />
          </ActionIcon>
        </Group>
      )}
    </div>
  );
}
