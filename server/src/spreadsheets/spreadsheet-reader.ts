import { ApiError } from '../http/api-error.ts';
import { readCsv } from './csv-reader.ts';
import type { HeaderPredicate, SheetContent } from './sheet-content.ts';
import { createUnsupportedTypeError } from './spreadsheet-errors.ts';
import { readXlsx } from './xlsx-reader.ts';

const ZIP_SIGNATURE = '504b0304';
/** The container of an XLS file, and of an XLSX file with a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const UNSUPPORTED_SIGNATURES = {
  pdf: '25504446',
  png: '89504e47',
  jpeg: 'ffd8ff',
  gzip: '1f8b',
};

/** Reads the sheets of an XLSX file, or a UTF-8 CSV file as one sheet. */
export async function readSpreadsheet(
  content: Buffer,
  isHeader: HeaderPredicate,
): Promise<SheetContent[]> {
  const signature = content.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) {
    return readXlsx(content);
  }
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new ApiError(
      415,
      'spreadsheetLegacyOrEncrypted',
      'The file is in the XLS format or has a password',
    );
  }
  if (
    Object.values(UNSUPPORTED_SIGNATURES).some(prefix =>
      signature.startsWith(prefix),
    )
  ) {
    throw createUnsupportedTypeError();
  }
  return [readCsv(content, isHeader)];
}
