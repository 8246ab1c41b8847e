import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { createCompany } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  buildXlsx,
  buildZip,
  postFile,
  previewFile,
  replaceInSheetXml,
} from './support/import-requests.ts';

const server = await startTestServer();
const { admin } = await createCompany(server);

const IMEI = '356938035643809';
const HEADER = ['Name', 'Device ID'];
const numberCellXlsx = await buildXlsx([HEADER, ['Kühlwagen', Number(IMEI)]]);

describe('files as spreadsheets save them', () => {
  it.each([
    ['commas', ['Name,Device ID', `Kühlwagen,${IMEI}`], 2],
    ['semicolons', ['Name;Device ID', `Kühlwagen;${IMEI}`], 2],
    ['tabs', ['Name\tDevice ID', `Kühlwagen\t${IMEI}`], 2],
    ['a byte-order mark', ['\ufeff"Name","Device ID"', `Kühlwagen,${IMEI}`], 2],
    ['CRLF line endings', ['Name,Device ID\r', `Kühlwagen,${IMEI}\r`, ''], 2],
    [
      'a title row with another delimiter',
      ['Vans, trucks, trailers', 'Name;Device ID', `Kühlwagen;${IMEI}`],
      3,
    ],
    [
      'empty rows',
      ['', 'Name,Device ID', ',', '', `Kühlwagen,${IMEI}`, ' , '],
      5,
    ],
    [
      'another header case and order',
      ['DEVICE_ID, name ', `${IMEI},Kühlwagen`],
      2,
    ],
    [
      'a repeated header',
      ['Name,Device ID', 'Name,Device ID', `Kühlwagen,${IMEI}`],
      3,
    ],
    [
      'a second header with other columns',
      ['Name,Login', 'Device ID,Name', `${IMEI},Kühlwagen`],
      3,
    ],
    [
      'a space before a quoted cell',
      ['Device ID, Name', `${IMEI}, "Kühlwagen"`],
      2,
    ],
    [
      'tabs around an empty cell',
      ['Name\tLogin\tDevice ID', `Kühlwagen\t\t${IMEI}`],
      2,
    ],
    ['row numbers', [',Name,Device ID', `1,Kühlwagen,${IMEI}`], 2],
    [
      'an id protected as a formula',
      ['Name,Device ID', `Kühlwagen,="${IMEI}"`],
      2,
    ],
    ['an id with a zero decimal', ['Name,Device ID', `Kühlwagen,${IMEI}.0`], 2],
    ['an id in a number cell', numberCellXlsx, 2],
    [
      'an id stored with an exponent',
      replaceInSheetXml(numberCellXlsx, IMEI, '3.56938035643809E+14'),
      2,
    ],
  ])('reads a file with %s', async (_description, content, rowNumber) => {
    expect(await previewFile(admin, content)).toMatchObject({
      validRows: [{ rowNumber, name: 'Kühlwagen', identifier: IMEI }],
      errors: [],
    });
  });

  it('counts title rows and empty rows in XLSX row numbers', async () => {
    const content = await buildXlsx([
      [],
      ['Fleet list'],
      [],
      HEADER,
      [],
      ['Van 01', IMEI],
    ]);

    expect((await previewFile(admin, content)).validRows).toMatchObject([
      { rowNumber: 6 },
    ]);
  });

  it('counts a cell with a line break as one row', async () => {
    const preview = await previewFile(admin, [
      'Name,Device ID',
      '"Van',
      '01",A1',
      'Van 02,A2',
    ]);

    expect(preview.validRows).toMatchObject([
      { rowNumber: 2, name: 'Van 01' },
      { rowNumber: 3, name: 'Van 02' },
    ]);
  });

  it('reads the first sheet with a header and names the others', async () => {
    const content = await buildXlsx([
      { sheet: 'Notes', data: [['Read this first']] },
      { sheet: 'Fleet', data: [HEADER, ['Van 01', IMEI]] },
    ]);

    expect(await previewFile(admin, content)).toMatchObject({
      validRows: [{ name: 'Van 01' }],
      ignoredSheetNames: ['Notes'],
    });
  });

  it('names the columns that it ignores', async () => {
    const preview = await previewFile(admin, [
      'Name,Plate,Device ID',
      `Van 01,VM-H 101,${IMEI}`,
    ]);

    expect(preview.ignoredColumnNames).toEqual(['Plate']);
  });
});

describe('files that cannot be imported', () => {
  const csvText = `Name,Device ID\nKühlwagen,${IMEI}`;
  const lastCellXml =
    '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';

  it.each([
    [
      'Latin-1 text',
      () => Buffer.from(csvText, 'latin1'),
      422,
      'spreadsheetNotUtf8',
    ],
    [
      'UTF-16 text',
      () => Buffer.from(`\ufeff${csvText}`, 'utf16le'),
      422,
      'spreadsheetNotUtf8',
    ],
    [
      'a PDF file',
      () => Buffer.from('%PDF-1.7'),
      415,
      'spreadsheetTypeUnsupported',
    ],
    [
      'an ODS file',
      () => buildZip({ 'content.xml': strToU8('<document/>') }),
      415,
      'spreadsheetTypeUnsupported',
    ],
    [
      'an XLS file',
      () => Buffer.from('d0cf11e0a1b11ae1', 'hex'),
      415,
      'spreadsheetLegacyOrEncrypted',
    ],
    [
      'a truncated XLSX file',
      () => numberCellXlsx.subarray(0, numberCellXlsx.length / 2),
      422,
      'spreadsheetDamaged',
    ],
    [
      'a decompression bomb',
      () =>
        replaceInSheetXml(numberCellXlsx, /$/, ' '.repeat(33 * 1024 * 1024)),
      413,
      'spreadsheetContentTooLarge',
    ],
    [
      'a sheet with a value in its last cell',
      () => replaceInSheetXml(numberCellXlsx, '</sheetData>', lastCellXml),
      413,
      'spreadsheetContentTooLarge',
    ],
    [
      'a file over 5 MB',
      () => Buffer.alloc(5 * 1024 * 1024 + 1, 'a'),
      413,
      'payloadTooLarge',
    ],
    [
      '10,001 rows',
      () => ['Name,Device ID', ...Array(10_001).fill('Van,A1')],
      413,
      'importTooManyRows',
    ],
    ['an empty file', () => Buffer.alloc(0), 422, 'importEmpty'],
    ['a header without rows', () => ['Name,Device ID'], 422, 'importEmpty'],
    [
      'rows without a header',
      () => [`Van 01,${IMEI}`],
      422,
      'importHeaderMissing',
    ],
    [
      'two headers for one column',
      () => ['Name,Device ID,IMEI', 'Van 01,A1,A2'],
      422,
      'importColumnDuplicated',
    ],
  ])(
    'names the cause for %s',
    async (_description, buildContent, status, code) => {
      const response = await postFile(
        admin,
        '/import-previews',
        buildContent(),
      );

      expect(response).toMatchObject({ status, body: { code } });
    },
  );
});
