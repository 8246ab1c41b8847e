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

export interface TableRow {
  rowNumber: number;
  /** Has no entry for an empty cell. */
  cells: Partial<Record<ImportColumn, SheetCell>>;
  /** A value to the right of the last header, as an unquoted delimiter in a CSV cell causes. */
  cellWithoutHeader: SheetCell | undefined;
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

/** Finds the first header row. Title rows can precede it, and so can other sheets. */
function findHeader(sheets: SheetContent[]): {
  sheet: SheetContent;
  headerRow: SheetRow;
} {
  for (const sheet of sheets) {
    const headerRow = sheet.rows.find(({ cells }) => isHeader(cells));
    if (headerRow) {
      return { sheet, headerRow };
    }
  }
  throw new ApiError(
    422,
    'importHeaderMissing',
    'No row has the header Name and at least one of Login, Device ID and Phone number',
  );
}

/** Returns the column at each index up to the last header, or undefined for an ignored one. */
function parseHeader({ cells }: SheetRow): (ImportColumn | undefined)[] {
  const columns = cells
    .slice(0, cells.findLastIndex(hasValue) + 1)
    .map(findColumn);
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
  return columns;
}

function toTableRow(
  row: SheetRow,
  columns: (ImportColumn | undefined)[],
): TableRow {
  const cells: TableRow['cells'] = {};
  row.cells.forEach((cell, index) => {
    const column = columns[index];
    if (column && hasValue(cell)) {
      cells[column] =
        cell instanceof Date ? cell : cell.trim().replaceAll(/\s+/g, ' ');
    }
  });
  return {
    rowNumber: row.rowNumber,
    cells,
    cellWithoutHeader: row.cells.slice(columns.length).find(hasValue),
  };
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
  const { sheet, headerRow } = findHeader(sheets);
  const columns = parseHeader(headerRow);
  // Joined or paginated exports repeat the header.
  const dataRows = sheet.rows.filter(
    ({ rowNumber, cells }) =>
      rowNumber > headerRow.rowNumber && !isHeader(cells),
  );
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) {
    throw new ApiError(
      413,
      'importTooManyRows',
      `The file has ${dataRows.length} rows, and the limit is ${MAX_IMPORT_ROW_COUNT}`,
    );
  }
  if (dataRows.length === 0 && !sheet.unclosedQuoteRowNumber) {
    throw createEmptyFileError();
  }
  return {
    rows: dataRows.map(row => toTableRow(row, columns)),
    syntaxErrors: sheet.unclosedQuoteRowNumber
      ? [createImportError(sheet.unclosedQuoteRowNumber, 'unclosedQuote')]
      : [],
    ignoredColumnNames: headerRow.cells
      .filter(cell => hasValue(cell) && !findColumn(cell))
      .map(describeCell),
    ignoredSheetNames: sheets
      .filter(otherSheet => otherSheet !== sheet)
      .map(({ name }) => name),
  };
}
