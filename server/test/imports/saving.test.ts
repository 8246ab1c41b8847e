import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { readSheet } from 'read-excel-file/node';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createCompany,
  generateLogin,
  PASSWORD,
} from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { createTracker } from '../support/tracking-factories.ts';
import {
  downloadFile,
  importFile,
  postFile,
  previewFile,
} from './support/import-requests.ts';

const SAMPLE_URL = new URL(
  '../../dev/import-samples/new-branch.csv',
  import.meta.url,
);

const server = await startTestServer();
let admin, manager, employee;

beforeEach(async () => {
  ({ admin, manager, employee } = await createCompany(server));
});

const fetchTeams = async () => (await admin.get('/teams')).body;
const fetchImportedUnits = async () =>
  (await admin.get('/units')).body.filter(
    ({ id }) => id !== employee.user.unitId,
  );

async function importEmployee(name = 'Anna Berg') {
  const { invitations } = await importFile(admin, [
    'Name,Login,Team',
    `${name},${generateLogin()},North`,
  ]);
  return invitations[0];
}

describe('saving', () => {
  it('creates the units and invitations of the sample file', async () => {
    const result = await importFile(admin, await readFile(SAMPLE_URL));

    expect(result.invitations.map(({ user }) => user.role)).toEqual([
      'manager',
      'employee',
      'employee',
      'employee',
    ]);
    expect(await fetchImportedUnits()).toMatchObject([
      {
        name: 'Henrik Dahl',
        kind: 'employee',
        phoneNumber: '+447700900461',
        consentState: 'pending',
      },
      { name: 'Luca Moretti', source: 'app' },
      { name: "Sam O'Neill", source: 'app' },
      { name: 'Van 12', kind: 'vehicle', deviceId: '356938035643809' },
      { name: 'Van 14', kind: 'vehicle', deviceId: '356938035643817' },
      { name: 'Zofia Wiśniewska', source: 'app' },
    ]);
  });

  it('issues codes that activate the accounts', async () => {
    const { activationCode, user } = await importEmployee();

    const response = await server.anonymousClient.post('/auth/activate', {
      activationCode,
      password: PASSWORD,
    });

    expect(response.body.user).toEqual({ ...user, state: 'active' });
  });

  it('saves nothing for a preview', async () => {
    await previewFile(admin, [
      'Name,Device ID,Team',
      `Van,${randomUUID()},North`,
    ]);

    expect([await fetchImportedUnits(), await fetchTeams()]).toEqual([[], []]);
  });

  it('saves nothing when one row is invalid', async () => {
    const lines = [
      'Name,Device ID,Team',
      `Van 01,${randomUUID()},North`,
      'Van 02,3.56E+14,North',
    ];

    const response = await postFile(admin, '/imports', lines).expect(422);

    expect(response.body.message).toContain('roundedNumber in row 3');
    expect([await fetchImportedUnits(), await fetchTeams()]).toEqual([[], []]);
  });

  it('saves a file once when it is sent twice concurrently', async () => {
    const lines = ['Name,Device ID', `Van,${randomUUID()}`];

    const responses = await Promise.all([
      postFile(admin, '/imports', lines),
      postFile(admin, '/imports', lines),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  it('matches team names in any case and creates the missing teams', async () => {
    await admin.post('/teams', { name: 'North', unitIds: [] }).expect(201);

    await importFile(admin, [
      'Name,Login,Device ID,Team',
      `A,,${randomUUID()},NORTH`,
      `B,,${randomUUID()},South`,
      `C,${generateLogin()},,south`,
    ]);

    const [north, south, ...otherTeams] = await fetchTeams();
    expect(otherTeams).toEqual([]);
    expect((await fetchImportedUnits()).map(({ teamId }) => teamId)).toEqual([
      north.id,
      south.id,
      south.id,
    ]);
  });

  it("reuses the device id of the company's own removed tracker", async () => {
    const { id, deviceId } = await createTracker(admin);
    await admin.delete(`/units/${id}`).expect(204);

    await importFile(admin, ['Name,Device ID', `New van,${deviceId}`]);

    expect(await fetchImportedUnits()).toMatchObject([
      { name: 'New van', deviceId },
    ]);
  });

  it('logs each row like a single addition', async () => {
    await importFile(admin, [
      'Name,Login,Device ID',
      `Anna,${generateLogin()}`,
      `Van,,${randomUUID()}`,
    ]);

    const { events } = (await admin.get('/audit-events')).body;

    expect(events.slice(0, 2)).toMatchObject([
      { action: 'unitAdded', actorName: 'Ines Vogel', subjectName: 'Van' },
      { action: 'userInvited', actorName: 'Ines Vogel', subjectName: 'Anna' },
    ]);
  });

  it('saves 10,000 rows', { timeout: 60_000 }, async () => {
    const lines = Array.from({ length: 10_000 }, (_, index) =>
      index % 2
        ? `Van ${index},,bulk-${index}`
        : `Person ${index},bulk.${index}`,
    );

    const result = await importFile(admin, ['Name,Login,Device ID', ...lines]);

    expect(result.invitations).toHaveLength(5_000);
    expect(await fetchImportedUnits()).toHaveLength(10_000);
  });

  it.each(['/imports', '/import-previews'])(
    'refuses a manager on %s',
    async path => {
      const response = await postFile(manager, path, [
        'Name,Login',
        'Anna,anna',
      ]);

      expect(response.status).toBe(403);
    },
  );
});

describe('downloads', () => {
  const downloadCodes = async (client, activationCodes) =>
    readSheet(
      await downloadFile(
        client.post('/activation-sheets', { format: 'xlsx', activationCodes }),
      ),
    );

  it('imports a filled-in CSV template', async () => {
    const template = await downloadFile(
      admin.get('/import-template', { format: 'csv' }),
    );

    const preview = await previewFile(admin, [
      `${template}Van,,A1,,,Vehicle,North`,
    ]);

    expect(preview).toMatchObject({
      validRows: [{ identifier: 'A1', teamName: 'North' }],
      ignoredColumnNames: [],
    });
  });

  it('offers an XLSX template with only the header', async () => {
    const template = await downloadFile(
      admin.get('/import-template', { format: 'xlsx' }),
    );

    expect(await readSheet(template)).toEqual([
      ['Name', 'Login', 'Device ID', 'Phone number', 'Role', 'Type', 'Team'],
    ]);
  });

  it('lists a code with its user, whose name stays text', async () => {
    const { user, activationCode } = await importEmployee('=1+1');

    const [, row] = await downloadCodes(admin, [activationCode]);

    expect(row).toEqual([
      '=1+1',
      'North',
      user.login,
      activationCode,
      expect.any(Date),
    ]);
  });

  it("omits the owner of another company's code", async () => {
    const { activationCode } = await importEmployee();
    const otherCompany = await createCompany(server);

    const [, ...rows] = await downloadCodes(otherCompany.admin, [
      activationCode,
    ]);

    expect(rows).toEqual([]);
  });
});
