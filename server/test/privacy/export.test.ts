import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock.ts';
import { createCompany, createUser } from '../support/account-factories.ts';
import { dumpCompanyRows, filterRows } from '../support/database-dump.ts';
import { createPersonalData } from '../support/personal-data-factory.ts';
import { startTestServer } from '../support/test-server.ts';

/** Exported as `user`, derived from `fixes`, or holding only a secret's hash. */
const TABLES_WITHOUT_SECTION = [
  'users',
  'latest_positions',
  'activation_codes',
];

const server = await startTestServer();

const createLinkPath = async client =>
  (await client.post('/privacy/export-links').expect(201)).body.path;

const downloadData = async client =>
  server.anonymousClient.get(await createLinkPath(client)).expect(200);

const toCamelCase = name =>
  name.replaceAll(/_(.)/g, (_, letter) => letter.toUpperCase());

describe('personal data export', () => {
  it('has every row of every table that refers to the user', async () => {
    const company = await createCompany(server);
    const { id, unitId } = company.employee.user;
    await createPersonalData(server, company);

    const { body } = await downloadData(company.employee);

    const companyRows = await dumpCompanyRows(server, company.companyId);
    const userTables = Object.entries(
      filterRows(companyRows, [id, unitId]),
    ).filter(([name]) => !TABLES_WITHOUT_SECTION.includes(name));
    expect(userTables).not.toEqual([]);
    for (const [name, rows] of userTables) {
      const exportedCount = body[toCamelCase(name)]?.length ?? 0;
      expect(exportedCount, name).toBeGreaterThanOrEqual(rows.length);
    }
  });

  it("has none of a colleague's data", async () => {
    const company = await createCompany(server);
    const colleague = await createUser(server, company.companyId);
    const text = await createPersonalData(server, company);

    const response = await downloadData(colleague);

    expect(response.text).not.toContain(text);
    expect(response.text).not.toContain(company.employee.user.unitId);
  });

  it('has no password or token hash', async () => {
    const { employee } = await createCompany(server);

    expect((await downloadData(employee)).text).not.toMatch(/hash|argon2/i);
  });
});

describe('export link', () => {
  it('expires after one minute', async () => {
    const { employee } = await createCompany(server);
    const path = await createLinkPath(employee);

    server.clock.advanceBy(MINUTE_MS);

    expect((await server.anonymousClient.get(path)).status).toBe(404);
  });

  it('expires with its session', async () => {
    const { employee } = await createCompany(server);
    const path = await createLinkPath(employee);

    await employee.post('/auth/logout').expect(204);

    expect((await server.anonymousClient.get(path)).status).toBe(404);
  });
});
