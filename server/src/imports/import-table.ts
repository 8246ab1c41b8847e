import { ApiError } from '../http/api-error.ts';
import type {
  SheetCell,
  SheetContent,
  SheetRow,
} from '../spreadsheets/sheet-content.ts';
import { readSpreadsheet } from '../spreadsheets/spreadsheet-reader.ts';
import { findColumn, isHeader } from './import-columns.ts';
import { createImportError, describeCell } from './import-errors.ts';
import {
  MAX_IMPORT_ROW_COUNT,
  type ImportColumn,
  type ImportError,
} from './import-schemas.ts';

interface Header {
  cells: SheetCell[];
  /** The column of each cell, or undefined for an ignored one. */
  columns: (ImportColumn | undefined)[];
  /** Values at a lower index, such as row numbers, are outside the table. */
  startIndex: number;
}

export interface TableRow {
  rowNumber: number;
  /** Has no entry for an empty cell. */
  cells: Partial<Record<ImportColumn, SheetCell>>;
  /** A value under an empty header cell, as a merged header or an unquoted CSV delimiter causes. */
  cellWithoutHeader?: SheetCell;
}

export interface ImportTable {
  rows: TableRow[];
  syntaxErrors: ImportError[];
  ignoredColumnNames: string[];
  ignoredSheetNames: string[];
}

const hasValue = (cell: SheetCell) =>
  cell instanceof Date || cell.trim() !== '';

function removeEmptyRows(sheet: SheetContent): SheetContent {
  return {
    ...sheet,
    rows: sheet.rows.filter(({ cells }) => cells.some(hasValue)),
  };
}

/** Returns the first sheet that has a header row. */
function findTableSheet(sheets: SheetContent[]): SheetContent {
  const sheet = sheets.find(({ rows }) =>
    rows.some(({ cells }) => isHeader(cells)),
  );
  if (!sheet) {
    throw new ApiError(
      422,
      'importHeaderMissing',
      'No row has the header Name and at least one of Login, Device ID and Phone number',
    );
  }
  return sheet;
}

function parseHeader({ cells }: SheetRow): Header {
  const columns = cells.map(findColumn);
  const duplicate = columns.find(
    (column, index) => column && columns.indexOf(column) < index,
  );
  if (duplicate) {
    throw new ApiError(
      422,
      'importColumnDuplicated',
      `Two headers name the column ${duplicate}`,
      { field: duplicate },
    );
  }
  return { cells, columns, startIndex: cells.findIndex(hasValue) };
}

function toTableRow({ rowNumber, cells }: SheetRow, header: Header): TableRow {
  const row: TableRow = { rowNumber, cells: {} };
  for (const [index, cell] of cells.entries()) {
    if (index < header.startIndex || !hasValue(cell)) {
      continue;
    }
    const column = header.columns[index];
    if (column) {
      row.cells[column] =
        cell instanceof Date ? cell : cell.trim().replaceAll(/\s+/g, ' ');
    } else if (!hasValue(header.cells[index] ?? '')) {
      row.cellWithoutHeader ??= cell;
    }
  }
  return row;
}

/** Each header applies up to the next one, as in concatenated exports. Rows before the first are titles. */
function splitHeadersAndRows(sheet: SheetContent) {
  const headers: Header[] = [];
  const rows: TableRow[] = [];
  for (const row of sheet.rows) {
    const header = headers.at(-1);
    if (isHeader(row.cells)) {
      headers.push(parseHeader(row));
    } else if (header) {
      rows.push(toTableRow(row, header));
    }
  }
  return { headers, rows };
}

function listIgnoredColumnNames(headers: Header[]): string[] {
  const names = headers
    .flatMap(({ cells }) => cells)
    .filter(cell => hasValue(cell) && !findColumn(cell))
    .map(describeCell);
  return [...new Set(names)];
}

function createEmptyFileError(): ApiError {
  return new ApiError(422, 'importEmpty', 'The file has no rows to import');
}

export async function readImportTable(content: Buffer): Promise<ImportTable> {
  const sheets = (await readSpreadsheet(content, isHeader))
    .map(removeEmptyRows)
    .filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) {
    throw createEmptyFileError();
  }
  const sheet = findTableSheet(sheets);
  const { headers, rows } = splitHeadersAndRows(sheet);
  if (rows.length > MAX_IMPORT_ROW_COUNT) {
    throw new ApiError(
      413,
      'importTooManyRows',
      `The file has ${rows.length} rows, and the limit is ${MAX_IMPORT_ROW_COUNT}`,
    );
  }
  if (rows.length === 0 && !sheet.unclosedQuoteRowNumber) {
    throw createEmptyFileError();
  }
  return {
    rows,
    syntaxErrors: sheet.unclosedQuoteRowNumber
      ? [createImportError(sheet.unclosedQuoteRowNumber, 'unclosedQuote')]
      : [],
    ignoredColumnNames: listIgnoredColumnNames(headers),
    ignoredSheetNames: sheets
      .filter(otherSheet => otherSheet !== sheet)
      .map(({ name }) => name),
  };
}
