import readXlsxFile, { type Row } from 'read-excel-file/node';
import { ApiError } from '../http/api-error.ts';
import type { SheetContent, SheetRow } from './sheet-content.ts';
import { toBoundedArchive } from './xlsx-archive.ts';

/** Spreadsheets keep 15 significant digits. */
const MIN_ROUNDED_NUMBER = 1e15;

/**
 * A program can store 356938035643809 as `3.56938035643809E14`. This returns its
 * digits, and keeps the exponent only for a number that has lost some.
 */
function formatStoredNumber(storedText: string): string {
  const value = Number(storedText);
  return value < MIN_ROUNDED_NUMBER
    ? String(value)
    : value.toExponential().toUpperCase();
}

function toSheetRow(values: Row<string>, index: number): SheetRow {
  return {
    rowNumber: index + 1,
    cells: values.map(value =>
      value instanceof Date ? value : String(value ?? ''),
    ),
  };
}

export async function readXlsx(content: Buffer): Promise<SheetContent[]> {
  try {
    const sheets = await readXlsxFile(toBoundedArchive(content), {
      parseNumber: formatStoredNumber,
    });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(toSheetRow),
    }));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError(
          422,
          'spreadsheetDamaged',
          `The XLSX file cannot be read: ${String(error)}`,
        );
  }
}
