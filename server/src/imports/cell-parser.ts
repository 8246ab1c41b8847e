import type { SheetCell } from '../spreadsheets/sheet-content.ts';
import { normalizeKeyword } from './import-columns.ts';
import type {
  ImportColumn,
  ImportError,
  ImportOptions,
} from './import-schemas.ts';

type ParsedCell = { text: string } | { errorCode: ImportError['code'] };

/** `3.56E+14`, also with a decimal comma. A hexadecimal id such as `3E14` does not match. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+E\+?|E\+)\d+$/i;
/** `3.56938E+14` after its cell was given a number format. */
const ZERO_FILLED_IMEI_PATTERN = /^[1-9]\d{5}0{9}$/;
/** Digit groups, as in `356.938.035.643.809`. A device id can contain dots, so the value is ambiguous. */
const GROUPED_NUMBER_PATTERN = /^\d{1,3}([.,' ]\d{3}){2,}([.,]0+)?$/;
const NUMBER_WITHOUT_PLUS_PATTERN = /^[1-9]\d{6,14}$/;
/** `#N/A`, `#REF!`, `#NAME?` and their translations. A name such as `#12` does not match. */
const FORMULA_ERROR_PATTERN = /^#(NV|\p{Lu}\/\p{Lu}|[\p{Lu}¡¿/0]+[!?])$/u;

/** Removes the full-width forms and invisible characters of pasted text, which a typed identifier would not match. */
function normalizeIdentifier(text: string): string {
  return text.normalize('NFKC').replaceAll(/\p{Format}/gu, '');
}

/** Returns `0123` for `'0123` and `="0123"`, which keep digits as text, and `123` for `123.00`. */
function unwrapDigits(text: string): string {
  return normalizeIdentifier(text)
    .replace(/^'/, '')
    .replace(/^="(.*)"$/, '$1')
    .replace(/^(\d{1,15})[.,]00?$/, '$1');
}

function parseDeviceId(text: string): ParsedCell {
  if (
    SCIENTIFIC_NOTATION_PATTERN.test(text) ||
    ZERO_FILLED_IMEI_PATTERN.test(text)
  ) {
    return { errorCode: 'roundedNumber' };
  }
  return GROUPED_NUMBER_PATTERN.test(text)
    ? { errorCode: 'formattedNumber' }
    : { text };
}

function parsePhoneNumber(
  text: string,
  { missingPlus }: ImportOptions,
): ParsedCell {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    return { errorCode: 'roundedNumber' };
  }
  if (!NUMBER_WITHOUT_PLUS_PATTERN.test(text)) {
    return { text };
  }
  // A number cell drops a leading 0 too, so 16012345678 is either +1 601 in the
  // United States or 0160 in Germany. The consent text could reach another subscriber.
  return missingPlus === 'restore'
    ? { text: `+${text}` }
    : { errorCode: 'plusMissing' };
}

/** Returns the text that the user entered, or the way in which a spreadsheet program changed it. */
export function parseCell(
  column: ImportColumn,
  cell: SheetCell,
  options: ImportOptions,
): ParsedCell {
  if (cell instanceof Date) {
    return { errorCode: 'dateCell' };
  }
  if (FORMULA_ERROR_PATTERN.test(cell)) {
    return { errorCode: 'formulaError' };
  }
  switch (column) {
    case 'deviceId':
      return parseDeviceId(unwrapDigits(cell));
    case 'phoneNumber':
      return parsePhoneNumber(unwrapDigits(cell), options);
    case 'role':
    case 'kind':
      return { text: normalizeKeyword(cell) };
    case 'login':
      return { text: normalizeIdentifier(cell) };
    case 'name':
    case 'team':
      return { text: cell };
  }
}
