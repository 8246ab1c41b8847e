import type { SheetCell } from '../spreadsheets/sheet-content.ts';
import type { ImportError } from './import-schemas.ts';

const MAX_VALUE_LENGTH = 100;

type ErrorDetails = Partial<
  Pick<ImportError, 'column' | 'lengthLimit' | 'firstRowNumber'>
> & { value?: SheetCell };

/** Returns a cell's text for a message. */
export function describeCell(cell: SheetCell): string {
  if (cell instanceof Date) {
    // A large number in a date cell is outside Date's range.
    return Number.isNaN(cell.getTime())
      ? ''
      : cell.toISOString().slice(0, 'YYYY-MM-DD'.length);
  }
  return cell.length > MAX_VALUE_LENGTH
    ? `${cell.slice(0, MAX_VALUE_LENGTH)}…`
    : cell;
}

export function createImportError(
  rowNumber: number,
  code: ImportError['code'],
  {
    column = null,
    value = '',
    lengthLimit = null,
    firstRowNumber = null,
  }: ErrorDetails = {},
): ImportError {
  return {
    rowNumber,
    column,
    value: describeCell(value),
    code,
    lengthLimit,
    firstRowNumber,
  };
}
