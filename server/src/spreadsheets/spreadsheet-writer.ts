import { stringify } from 'csv-stringify/sync';
import type { Response } from 'express';
import moment from 'moment-timezone';
import writeXlsxFile, { type Cell } from 'write-excel-file/node';
import { z } from 'zod';

export const spreadsheetFormatSchema = z
  .enum(['xlsx', 'csv'])
  .meta({ id: 'SpreadsheetFormat' });

export type SpreadsheetFormat = z.output<typeof spreadsheetFormatSchema>;

export const SPREADSHEET_CONTENT_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'text/csv',
];

const XLSX_CELL_FORMATS = {
  text: '@',
  integer: '0',
  decimal: '0.00',
  date: 'yyyy-mm-dd',
  dateTime: 'yyyy-mm-dd hh:mm',
};

const DEFAULT_COLUMN_WIDTH = 18;

type CellValue = string | number | Date | null;

export interface SheetColumn<Row> {
  header: string;
  type: keyof typeof XLSX_CELL_FORMATS;
  /** In characters. */
  width?: number;
  getValue: (row: Row) => CellValue;
}

export interface Sheet<Row> {
  /** The XLSX tab's name: at most 31 characters, and none of `[]/\:*?`. */
  name: string;
  /** Spreadsheet times have no offset, so a Date is written as the local time of this zone. */
  timeZone: string;
  columns: SheetColumn<Row>[];
  rows: readonly Row[];
}

function writeCsv<Row>({ columns, rows, timeZone }: Sheet<Row>): Buffer {
  const records = rows.map(row =>
    columns.map(({ type, getValue }) => {
      const value = getValue(row);
      return value instanceof Date
        ? moment
            .tz(value, timeZone)
            .format(type === 'date' ? 'YYYY-MM-DD' : 'YYYY-MM-DD HH:mm:ss')
        : value;
    }),
  );
  return Buffer.from(
    stringify([columns.map(({ header }) => header), ...records], {
      // Without the byte-order mark, Excel reads UTF-8 in the system's code page.
      bom: true,
      escape_formulas: true,
      record_delimiter: 'windows',
      quoted_match: /[\r\n;]/,
    }),
  );
}

function toXlsxCell<Row>(
  row: Row,
  column: SheetColumn<Row>,
  timeZone: string,
): Cell {
  const value = column.getValue(row);
  const format = XLSX_CELL_FORMATS[column.type];
  if (value instanceof Date) {
    const localTime = moment.tz(value, timeZone).utc(true).toDate();
    return { type: Date, value: localTime, format };
  }
  if (typeof value === 'number') {
    return { type: Number, value, format };
  }
  // An empty text cell keeps its format, so that what a user types into it stays text.
  return value !== null || column.type === 'text'
    ? {
        type: String,
        value: value ?? undefined,
        format: XLSX_CELL_FORMATS.text,
      }
    : null;
}

function writeXlsx<Row>({
  name,
  columns,
  rows,
  timeZone,
}: Sheet<Row>): Promise<Buffer> {
  const headerCells = columns.map(({ header, type }): Cell => ({
    value: header,
    fontWeight: 'bold',
    align: type === 'text' ? 'left' : 'right',
  }));
  const cellRows = rows.map(row =>
    columns.map(column => toXlsxCell(row, column, timeZone)),
  );
  return writeXlsxFile([headerCells, ...cellRows], {
    sheet: name,
    stickyRowsCount: 1,
    columns: columns.map(({ width = DEFAULT_COLUMN_WIDTH }) => ({ width })),
  }).toBuffer();
}

/** A string never becomes a formula: XLSX stores it as text, and CSV puts an apostrophe before a leading `=+-@`. */
export async function writeSpreadsheet<Row>(
  format: SpreadsheetFormat,
  sheet: Sheet<Row>,
): Promise<Buffer> {
  return format === 'csv' ? writeCsv(sheet) : writeXlsx(sheet);
}

/** Sends `sheet` as the attachment `<baseName>.<format>`. */
export async function sendSpreadsheet<Row>(
  response: Response,
  baseName: string,
  format: SpreadsheetFormat,
  sheet: Sheet<Row>,
): Promise<void> {
  const content = await writeSpreadsheet(format, sheet);
  response.attachment(`${baseName}.${format}`).send(content);
}
