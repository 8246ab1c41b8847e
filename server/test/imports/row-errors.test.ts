import { beforeEach, describe, expect, it } from 'vitest';
import { createCompany } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createBasicPhone,
  createTracker,
} from '../support/tracking-factories.ts';
import { buildXlsx, previewFile } from './support/import-requests.ts';

const server = await startTestServer();
let admin;

beforeEach(async () => {
  ({ admin } = await createCompany(server));
});

const HEADER = 'Name,Login,Device ID,Phone number,Role,Type';
const findErrors = async (...lines) =>
  (await previewFile(admin, [HEADER, ...lines])).errors;

describe('invalid rows', () => {
  it.each([
    [',anna', { code: 'required', column: 'name' }],
    [
      `${'n'.repeat(81)},anna`,
      { code: 'tooLong', column: 'name', lengthLimit: 80 },
    ],
    ['An\0na,anna', { code: 'invalidValue', column: 'name' }],
    ['Anna,a', { code: 'tooShort', column: 'login', lengthLimit: 2 }],
    [
      'Anna,anna berg',
      { code: 'invalidValue', column: 'login', value: 'anna berg' },
    ],
    [
      'Anna,anna,,,Foreman',
      { code: 'invalidValue', column: 'role', value: 'Foreman' },
    ],
    ['Anna,anna,,,,Vehicle', { code: 'vehicleWithLogin', column: 'kind' }],
    ['Van,,A1,,Manager', { code: 'roleWithoutLogin', column: 'role' }],
    [
      'Van,,3.56E+14',
      { code: 'roundedNumber', column: 'deviceId', value: '3.56E+14' },
    ],
    ['Van,,3.56938E14', { code: 'roundedNumber', column: 'deviceId' }],
    ['Van,,356938000000000', { code: 'roundedNumber', column: 'deviceId' }],
    [
      'Van,,356.938.035.643.809',
      { code: 'formattedNumber', column: 'deviceId' },
    ],
    ['Anna,#N/A', { code: 'formulaError', column: 'login', value: '#N/A' }],
    ['#¡REF!,anna', { code: 'formulaError', column: 'name' }],
    ['Anna,,,4.91511E+12', { code: 'roundedNumber', column: 'phoneNumber' }],
    ['Anna,,,4915112345678', { code: 'plusMissing', column: 'phoneNumber' }],
    ['Anna,,,0151 12345678', { code: 'invalidValue', column: 'phoneNumber' }],
    ['Anna', { code: 'identifierMissing', column: null, value: 'Anna' }],
    [
      'Anna,anna,,+4915112345678',
      { code: 'multipleIdentifiers', column: 'phoneNumber' },
    ],
    ['Van,,A1,,,,spare', { code: 'cellWithoutHeader', value: 'spare' }],
    ['"Van,,A1', { code: 'unclosedQuote' }],
    ['"Van 01,,A1\n"Van 02",,A2', { code: 'unclosedQuote' }],
  ])('reports the row %j as %j', async (line, expectedError) => {
    expect(await findErrors(line)).toMatchObject([
      { rowNumber: 2, ...expectedError },
    ]);
  });

  it('reports a value under an empty header between two columns', async () => {
    const preview = await previewFile(admin, ['Name,,Login', 'Anna,Berg,anna']);

    expect(preview.errors).toMatchObject([
      { code: 'cellWithoutHeader', value: 'Berg' },
    ]);
  });

  it('reports every invalid cell of a row', async () => {
    const errors = await findErrors(',a b,,,Foreman');

    expect(errors.map(({ column }) => column)).toEqual([
      'name',
      'login',
      'role',
    ]);
  });

  it.each([
    ['a number cell with 16 digits', 3569380356438090, 'roundedNumber'],
    [
      'a date cell',
      { value: new Date('2026-03-01'), type: Date, format: 'yyyy-mm-dd' },
      'dateCell',
    ],
  ])('rejects a device id in %s', async (_description, cell, code) => {
    const content = await buildXlsx([
      ['Name', 'Device ID'],
      ['Van', cell],
    ]);

    expect((await previewFile(admin, content)).errors).toMatchObject([
      { code, column: 'deviceId' },
    ]);
  });
});

describe('corrected values', () => {
  it('removes an invisible character from a login', async () => {
    const preview = await previewFile(admin, [HEADER, 'Anna,anna\u200b.berg']);

    expect(preview.validRows).toMatchObject([{ identifier: 'anna.berg' }]);
  });

  it.each(['MANAGER', 'Manager.', 'Ｍａｎａｇｅｒ'])(
    'reads the role %s',
    async roleText => {
      const preview = await previewFile(admin, [
        HEADER,
        `Anna,anna,,,${roleText}`,
      ]);

      expect(preview.validRows).toMatchObject([{ role: 'manager' }]);
    },
  );

  it('restores a dropped + on request', async () => {
    const content = await buildXlsx([
      ['Name', 'Phone'],
      ['Anna', 4915112345678],
    ]);

    const preview = await previewFile(admin, content, {
      missingPlus: 'restore',
    });

    expect(preview.validRows).toMatchObject([{ identifier: '+4915112345678' }]);
  });
});

describe('conflicts', () => {
  it('names the first row of a phone number that is written in two ways', async () => {
    const errors = await findErrors(
      'Anna,,,+49 151 1234-5678',
      'Ben,,,004915112345678',
    );

    expect(errors).toMatchObject([
      { rowNumber: 3, code: 'duplicate', firstRowNumber: 2 },
    ]);
  });

  it('reports the identifiers that another company uses', async () => {
    const otherAdmin = (await createCompany(server)).admin;
    const { deviceId } = await createTracker(otherAdmin);
    const { phoneNumber } = await createBasicPhone(otherAdmin);

    const errors = await findErrors(
      `Anna,${otherAdmin.user.login.toUpperCase()}`,
      `Van,,${deviceId}`,
      `Ben,,,${phoneNumber}`,
    );

    expect(errors).toMatchObject([
      { code: 'taken', column: 'login' },
      { code: 'taken', column: 'deviceId' },
      { code: 'taken', column: 'phoneNumber' },
    ]);
  });

  it("reports the device id of another company's removed tracker", async () => {
    const otherAdmin = (await createCompany(server)).admin;
    const tracker = await createTracker(otherAdmin);
    await otherAdmin.delete(`/units/${tracker.id}`).expect(204);

    expect(await findErrors(`Van,,${tracker.deviceId}`)).toMatchObject([
      { code: 'taken' },
    ]);
  });
});
