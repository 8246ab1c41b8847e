import { afterAll, describe, expect, it } from 'vitest';
import { createApiClient } from '../../dev/api-client.ts';
import { DEMO_PASSWORD } from '../../dev/demo-accounts.ts';
import { startDemoServer } from '../../dev/demo-server.ts';
import { createServiceArea } from '../../dev/fleet/service-area.ts';
import { createTemporaryDatabase } from '../../dev/local-database.ts';
import { generateTown } from '../../dev/town/generate-town.ts';
import { DAY_MS } from '../../src/clock.ts';
import { getDistanceM } from '../../src/geometry/distance.ts';
import { createLogger } from '../../src/logger.ts';
import { createFakeClock } from '../support/fake-clock.ts';

// No map is imported, so these tests also cover a PostgreSQL without the map extensions.
const { database, pool, drop } = await createTemporaryDatabase();
const serviceArea = createServiceArea(generateTown());
const clock = createFakeClock();
const options = {
  database,
  pool,
  clock,
  serviceArea,
  logger: createLogger('warn'),
  host: '127.0.0.1',
  port: 0,
  gatewayToken: 'test-gateway-token',
  historyDayCount: 0,
};

let server = await startDemoServer(options);
const { token } = await createApiClient(server.url).request(
  'POST',
  '/auth/login',
  {
    login: 'ines.vogel',
    password: DEMO_PASSWORD,
  },
);
const requestAsAdmin = (...args) =>
  createApiClient(server.url, token).request(...args);
const initialUnits = await requestAsAdmin('GET', '/units');

afterAll(async () => {
  await server.close();
  await drop();
});

async function getUnit(name) {
  const units = await requestAsAdmin('GET', '/units');
  return units.find(unit => unit.name === name);
}

async function restartServer(whileStopped) {
  await server.close();
  await whileStopped();
  server = await startDemoServer(options);
}

async function countSeededRows() {
  const counts = ['users', 'units', 'shifts', 'tasks', 'messages'].map(
    table => `(SELECT count(*) FROM ${table}) AS ${table}`,
  );
  const { rows } = await pool.query(`SELECT ${counts.join(', ')}`);
  return rows[0];
}

describe('the first start', () => {
  it('has units in all four states', () => {
    expect(new Set(initialUnits.map(unit => unit.status))).toEqual(
      new Set(['moving', 'stopped', 'offline', 'noFix']),
    );
  });

  it('has employees on shift, paused and off shift', () => {
    const states = initialUnits.flatMap(unit => unit.sharing?.state ?? []);

    expect(new Set(states)).toEqual(new Set(['onShift', 'paused', 'offShift']));
  });

  it('has three units stopped at the depot', () => {
    const depotUnits = initialUnits.filter(
      unit =>
        unit.status === 'stopped' &&
        getDistanceM(unit.position, serviceArea.depot) < 10,
    );

    expect(depotUnits).toHaveLength(3);
  });

  it('has tasks in every state', async () => {
    const tasks = await database.selectFrom('tasks').select('state').execute();

    expect(new Set(tasks.map(task => task.state))).toEqual(
      new Set(['sent', 'accepted', 'arrived', 'done', 'cancelled']),
    );
  });
});

describe('the running demo', () => {
  it('keeps the fleet moving', async () => {
    const { name, position } = initialUnits.find(
      unit => unit.status === 'moving',
    );

    await expect
      .poll(async () => getDistanceM((await getUnit(name)).position, position))
      .toBeGreaterThan(10);
  });

  it('locates a basic phone that an admin adds', async () => {
    const name = 'Anna Berg';
    const { id } = await requestAsAdmin('POST', '/units', {
      name,
      kind: 'employee',
      source: 'network',
      phoneNumber: '+447700900777',
    });
    await expect
      .poll(() => getUnit(name))
      .toMatchObject({ consentState: 'granted' });

    await requestAsAdmin('POST', `/units/${id}/position-requests`);

    await expect.poll(() => getUnit(name)).toMatchObject({ status: 'stopped' });
  });
});

describe('a restart', () => {
  it('repeats an interrupted seed without duplicates', async () => {
    const expectedCounts = await countSeededRows();

    await restartServer(() =>
      pool.query("DELETE FROM demo.state WHERE key <> 'seedTimeMs'"),
    );

    expect(await countSeededRows()).toEqual(expectedCounts);
  });

  it('has a moving fleet a day later', async () => {
    await restartServer(() => clock.advanceBy(DAY_MS));

    const units = await requestAsAdmin('GET', '/units');
    expect(units.map(unit => unit.status)).toContain('moving');
  });

  it('starts no further shift for jonas.weber', async () => {
    const { lastFixId } = await getUnit('Jonas Weber');

    await restartServer(() => clock.advanceBy(DAY_MS));

    expect(await getUnit('Jonas Weber')).toMatchObject({
      lastFixId,
      sharing: { state: 'offShift' },
    });
  });
});
