import { randomInt, randomUUID } from 'node:crypto';
import { offsetCoordinates } from '../../dev/offset-coordinates.ts';
import { addMilliseconds, MINUTE_MS } from '../../src/clock.ts';
import { toTimestamp } from './test-times.ts';

export const ORIGIN = { lat: 50.7753, lon: 6.0839 };

export const getPointNorth = northM => offsetCoordinates(ORIGIN, { northM });

export const getTimeMinutesAgo = (server, minuteCount) =>
  addMilliseconds(server.clock.now(), -minuteCount * MINUTE_MS).toISOString();

/** A fix for `uploadFixes`, `northM` from ORIGIN. */
export const buildFix = (clockTime, northM = 0, overrides = {}) => ({
  recordedAt: toTimestamp(clockTime),
  ...getPointNorth(northM),
  ...overrides,
});

export const generatePhoneNumber = () => `+49151${randomInt(1e7, 1e8)}`;

export const buildTrackerInput = (overrides = {}) => ({
  name: 'Van 04',
  kind: 'vehicle',
  source: 'tracker',
  deviceId: randomUUID(),
  ...overrides,
});

export const buildBasicPhoneInput = (overrides = {}) => ({
  name: 'Pieter Smit',
  kind: 'employee',
  source: 'network',
  phoneNumber: generatePhoneNumber(),
  ...overrides,
});

export async function createTracker(admin, overrides = {}) {
  const input = buildTrackerInput(overrides);
  return (await admin.post('/units', input).expect(201)).body;
}

/** Its consent is pending until `reportConsent`. */
export async function createBasicPhone(admin, overrides = {}) {
  const input = buildBasicPhoneInput(overrides);
  return (await admin.post('/units', input).expect(201)).body;
}

export async function reportConsent(server, unit, state = 'granted') {
  const { phoneNumber, companyId } = unit;
  await server.gatewayClient
    .post('/gateway/consents', { phoneNumber, companyId, state })
    .expect(204);
}

/** By default, an open shift that started two hours ago. */
export async function createShift(server, employee, overrides = {}) {
  const input = { startedAt: getTimeMinutesAgo(server, 120), ...overrides };
  const path = `/shifts/${randomUUID()}`;
  return (await employee.put(path, input).expect(200)).body;
}

/** Each fix defaults to ORIGIN and the current time, and needs a shift. Returns the ingest result. */
export async function uploadFixes(server, employee, fixes = [{}]) {
  const defaults = { ...ORIGIN, accuracyM: 10, recordedAt: server.clock.now() };
  const response = await employee
    .post('/fixes', { fixes: fixes.map(fix => ({ ...defaults, ...fix })) })
    .expect(200);
  return response.body;
}

async function uploadGatewayRecords(server, path, defaults, records) {
  const ts = server.clock.now();
  const body = records.map(record => ({
    ...ORIGIN,
    ts,
    ...defaults,
    ...record,
  }));
  return (await server.gatewayClient.post(path, body).expect(200)).body;
}

/** Each record defaults to ORIGIN and the current time. Returns the ingest result. */
export const uploadTrackerRecords = (server, { deviceId }, records = [{}]) =>
  uploadGatewayRecords(
    server,
    '/gateway/tracker-records',
    { deviceId, speedKmh: 0, headingDeg: 0, satellites: 9 },
    records,
  );

/** Each position defaults to ORIGIN and the current time. Returns the ingest result. */
export const uploadNetworkPositions = (
  server,
  { phoneNumber },
  positions = [{}],
) =>
  uploadGatewayRecords(
    server,
    '/gateway/network-positions',
    { phoneNumber, radiusM: 300 },
    positions,
  );
