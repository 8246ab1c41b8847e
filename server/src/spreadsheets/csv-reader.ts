import { parse } from 'csv-parse/sync';
import { ApiError } from '../http/api-error.ts';
import type { HeaderPredicate, SheetContent } from './sheet-content.ts';
import { createContentSizeError } from './spreadsheet-errors.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LINE_COUNT = 100;
/** Includes empty rows. It bounds the time for which the parser blocks the process. */
const MAX_RECORD_COUNT = 50_000;

function decodeUtf8(content: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new ApiError(
      422,
      'spreadsheetNotUtf8',
      'The file is not UTF-8 text. Save it as "CSV UTF-8" or XLSX',
    );
  }
}

/** Only the header identifies the delimiter: a title row or a name can contain any of them. */
function findDelimiter(
  text: string,
  isHeader: HeaderPredicate,
): string | undefined {
  const lines = text.split(/[\r\n]+/, HEADER_SEARCH_LINE_COUNT);
  return DELIMITERS.find(delimiter =>
    lines.some(line => isHeader(line.split(delimiter))),
  );
}

/** `relax_quotes` ends an unclosed quote at the next quote mark, also in a later row, and keeps both marks. */
function isUnclosedQuoteCell(cell: string): boolean {
  return cell.startsWith('"') && /[\r\n]/.test(cell);
}

export function readCsv(
  content: Buffer,
  isHeader: HeaderPredicate,
): SheetContent {
  const text = decodeUtf8(content);
  let endsInsideQuotes = false;
  const records = parse(text, {
    delimiter: findDelimiter(text, isHeader),
    record_delimiter: ['\r\n', '\n', '\r'],
    to: MAX_RECORD_COUNT + 1,
    // Recognizes a quoted cell after a delimiter and a space.
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    // With both rules relaxed, an unclosed quote is the only remaining error.
    skip_records_with_error: true,
    on_skip: () => {
      endsInsideQuotes = true;
    },
  });
  if (records.length > MAX_RECORD_COUNT) {
    throw createContentSizeError(
      `${MAX_RECORD_COUNT} rows, including empty ones`,
    );
  }
  const unclosedIndex = records.findIndex(cells =>
    cells.some(isUnclosedQuoteCell),
  );
  const rows = records
    .slice(0, unclosedIndex < 0 ? undefined : unclosedIndex)
    .map((cells, index) => ({ rowNumber: index + 1, cells }));
  const hasUnclosedQuote = endsInsideQuotes || unclosedIndex >= 0;
  return {
    name: '',
    rows,
    unclosedQuoteRowNumber: hasUnclosedQuote ? rows.length + 1 : undefined,
  };
}
