import type { SheetCell } from '../spreadsheets/sheet-content.ts';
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
/** Decimals, as in `356938035643809.00`, or digit groups, as in `356.938.035.643.809`. */
const FORMATTED_NUMBER_PATTERN =
  /^(\d+[.,]0+|\d{1,3}([.,' ]\d{3}){2,}([.,]0+)?)$/;
const NUMBER_WITHOUT_PLUS_PATTERN = /^[1-9]\d{6,14}$/;

/** Removes the `'0123` and `="0123"` wrappers that keep digits as text, and invisible formatting characters. */
function unwrapIdentifier(text: string): string {
  return text
    .replaceAll(/\p{Format}/gu, '')
    .replace(/^'/, '')
    .replace(/^="(.*)"$/, '$1');
}

function parseDeviceId(text: string): ParsedCell {
  if (
    SCIENTIFIC_NOTATION_PATTERN.test(text) ||
    ZERO_FILLED_IMEI_PATTERN.test(text)
  ) {
    return { errorCode: 'roundedNumber' };
  }
  return FORMATTED_NUMBER_PATTERN.test(text)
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
  // United States or 0160 in Germany. A wrong guess would text a stranger.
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
  switch (column) {
    case 'deviceId':
      return parseDeviceId(unwrapIdentifier(cell));
    case 'phoneNumber':
      return parsePhoneNumber(unwrapIdentifier(cell), options);
    case 'role':
    case 'kind':
      return { text: cell.toLowerCase() };
    case 'name':
    case 'login':
    case 'team':
      return { text: cell };
  }
}
