import { beforeEach, describe, expect, it } from 'vitest';
import { createCompany } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { createTracker } from '../support/tracking-factories.ts';
import { fetchUnit } from '../support/tracking-queries.ts';

const server = await startTestServer();
let admin, manager, employee, van;

beforeEach(async () => {
  ({ admin, manager, employee } = await createCompany(server));
  van = await createTracker(admin);
});

const createTeam = async (name, unitIds = []) =>
  (await admin.post('/teams', { name, unitIds }).expect(201)).body;
const fetchTeamId = async unitId => (await fetchUnit(admin, unitId)).teamId;
const fetchTeamNames = async () =>
  (await manager.get('/teams').expect(200)).body.map(({ name }) => name);

describe('names', () => {
  it('lists teams by name, ignoring case', async () => {
    await createTeam('South');
    await createTeam('north');

    expect(await fetchTeamNames()).toEqual(['north', 'South']);
  });

  it('refuses a name that differs from another only in case and spaces', async () => {
    await createTeam('Süd West');

    const response = await admin
      .post('/teams', { name: ' SÜD  west ', unitIds: [] })
      .expect(409);

    expect(response.body).toMatchObject({
      code: 'teamNameTaken',
      field: 'name',
    });
  });

  it('creates one team when two requests with the same name are concurrent', async () => {
    const input = { name: 'North', unitIds: [] };

    await Promise.all([
      admin.post('/teams', input),
      admin.post('/teams', input),
    ]);

    expect(await fetchTeamNames()).toEqual(['North']);
  });

  it("changes the case of a team's own name", async () => {
    const team = await createTeam('north');

    await admin.patch(`/teams/${team.id}`, { name: 'North' }).expect(200);

    expect(await fetchTeamNames()).toEqual(['North']);
  });
});

describe('members', () => {
  it('keeps the members on a rename', async () => {
    const team = await createTeam('North', [van.id]);

    await admin.patch(`/teams/${team.id}`, { name: 'South' }).expect(200);

    expect(await fetchTeamId(van.id)).toBe(team.id);
  });

  it('replaces the members', async () => {
    const team = await createTeam('North', [van.id]);

    await admin
      .patch(`/teams/${team.id}`, { unitIds: [employee.user.unitId] })
      .expect(200);

    expect(await fetchTeamId(van.id)).toBeNull();
    expect(await fetchTeamId(employee.user.unitId)).toBe(team.id);
  });

  it('moves a unit out of its previous team', async () => {
    await createTeam('North', [van.id]);

    const team = await createTeam('South', [van.id]);

    expect(await fetchTeamId(van.id)).toBe(team.id);
  });

  it('keeps a removed unit in its team when the members are replaced', async () => {
    const team = await createTeam('North', [van.id]);
    await admin.delete(`/units/${van.id}`).expect(204);

    await admin.patch(`/teams/${team.id}`, { unitIds: [] }).expect(200);

    expect(await fetchTeamId(van.id)).toBe(team.id);
  });

  it('leaves the units of a deleted team without a team', async () => {
    const team = await createTeam('North', [van.id]);

    await admin.delete(`/teams/${team.id}`).expect(204);

    expect(await fetchTeamNames()).toEqual([]);
    expect(await fetchTeamId(van.id)).toBeNull();
  });

  it('sends managers a new member with a higher version', async () => {
    const socket = await manager.connectSocket();

    const team = await createTeam('North', [van.id]);

    await expect
      .poll(() => socket.getEvents('unit:update').at(-1)?.units)
      .toMatchObject([
        { id: van.id, teamId: team.id, version: van.version + 1 },
      ]);
  });
});

describe('access', () => {
  it('lets only admins create a team', async () => {
    const response = await manager.post('/teams', {
      name: 'North',
      unitIds: [],
    });

    expect(response.status).toBe(403);
  });

  it('hides teams from employees', async () => {
    expect((await employee.get('/teams')).status).toBe(403);
  });

  it.each(['patch', 'delete'])(
    "answers 404 to a %s of another company's team",
    async method => {
      const team = await createTeam('North');
      const otherCompany = await createCompany(server);

      const response = await otherCompany.admin[method](`/teams/${team.id}`, {
        name: 'South',
      });

      expect(response.status).toBe(404);
    },
  );

  it("creates no team when a member is another company's unit", async () => {
    const otherCompany = await createCompany(server);

    await admin
      .post('/teams', {
        name: 'North',
        unitIds: [van.id, otherCompany.employee.user.unitId],
      })
      .expect(404);

    expect(await fetchTeamNames()).toEqual([]);
  });
});
