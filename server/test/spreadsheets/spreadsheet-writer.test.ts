import { readSheet } from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { writeSpreadsheet } from '../../src/spreadsheets/spreadsheet-writer.ts';

const SUMMER_TIME = new Date('2026-07-01T22:30:00Z');

const writeValue = (format, type, value) =>
  writeSpreadsheet(format, {
    name: 'Sheet',
    timeZone: 'Europe/Berlin',
    columns: [{ header: 'Value', type, getValue: row => row }],
    rows: [value],
  });

describe('CSV', () => {
  it.each([
    ['text that starts with = behind an apostrophe', 'text', '=1+1', "'=1+1"],
    ['a negative number without an apostrophe', 'decimal', -1.5, '-1.5'],
    [
      "a time in the sheet's zone",
      'dateTime',
      SUMMER_TIME,
      '2026-07-02 00:30:00',
    ],
  ])('writes %s', async (_description, type, value, expectedText) => {
    const content = await writeValue('csv', type, value);

    expect(content.toString()).toBe(`\ufeffValue\r\n${expectedText}\r\n`);
  });
});

describe('XLSX', () => {
  it.each([
    ['text that starts with = as text', 'text', '=1+1', '=1+1'],
    ['a number as a number', 'decimal', 12.5, 12.5],
    [
      "a time in the sheet's zone",
      'dateTime',
      new Date('2026-07-01T10:00:00Z'),
      new Date('2026-07-01T12:00:00Z'),
    ],
  ])('writes %s', async (_description, type, value, expectedValue) => {
    const content = await writeValue('xlsx', type, value);

    expect(await readSheet(content)).toEqual([['Value'], [expectedValue]]);
  });
});
