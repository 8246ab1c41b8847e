import type { TokenSession } from '../../src/auth/auth-schemas.ts';
import { splitIntoBatches } from '../../src/collections.ts';
import { MAX_RECORD_COUNT } from '../../src/fixes/ingest-schemas.ts';
import { createApiClient, type ApiClient } from '../api-client.ts';
import { DEMO_PASSWORD, getDemoLogin } from '../demo-accounts.ts';
import { createSeededUuid } from '../seeded-random.ts';
import type {
  DemoBasicPhone,
  DemoPhone,
  DemoTracker,
  DemoUnit,
} from './demo-units.ts';
import type { PlannedFix, UnitPlan } from './unit-plan.ts';
import {
  containsTime,
  LIVE_WORKDAY_OFFSET_MS,
  type Period,
} from './workdays.ts';

const SATELLITE_COUNT = 11;

export interface FakeDevice {
  /** Sends the part of `plan` that lies within `period` to the server. */
  uploadPeriod(plan: UnitPlan, period: Period): Promise<void>;
}

function listFixBatches(plan: UnitPlan, period: Period): PlannedFix[][] {
  const fixes = plan.fixes.filter(fix => containsTime(period, fix.timeMs));
  return splitIntoBatches(fixes, MAX_RECORD_COUNT);
}

function hasShiftChanged(plan: UnitPlan, period: Period): boolean {
  return [plan, ...plan.pauses].some(
    ({ startMs, endMs }) =>
      containsTime(period, startMs) || containsTime(period, endMs),
  );
}

/** Returns the body of PUT /shifts/:id as the phone knows it at `timeMs`. */
function getShiftInput(plan: UnitPlan, timeMs: number) {
  const toInput = ({ startMs, endMs }: Period) => ({
    startedAt: new Date(startMs),
    endedAt: endMs < timeMs ? new Date(endMs) : null,
  });
  return {
    ...toInput(plan),
    pauses: plan.pauses.filter(pause => pause.startMs < timeMs).map(toInput),
  };
}

/** Falls from 100 to the phone's `batteryPct`, which a live workday reaches when the server starts. */
function getBatteryPct(
  phone: DemoPhone,
  { workday }: UnitPlan,
  timeMs: number,
): number {
  const dischargeTimeMs = workday.isLive
    ? LIVE_WORKDAY_OFFSET_MS
    : workday.endMs - workday.startMs;
  const fraction = Math.min(1, (timeMs - workday.startMs) / dischargeTimeMs);
  return Math.round(100 - (100 - phone.batteryPct) * fraction);
}

async function signInEmployee(
  serverUrl: string,
  displayName: string,
): Promise<ApiClient> {
  const { token } = await createApiClient(serverUrl).request<TokenSession>(
    'POST',
    '/auth/login',
    {
      login: getDemoLogin(displayName),
      password: DEMO_PASSWORD,
    },
  );
  return createApiClient(serverUrl, token);
}

function createFakePhone(phone: DemoPhone, serverUrl: string): FakeDevice {
  let client: ApiClient | undefined;
  return {
    async uploadPeriod(plan, period) {
      client ??= await signInEmployee(serverUrl, phone.name);
      if (hasShiftChanged(plan, period)) {
        const shiftId = createSeededUuid(
          `shift ${phone.name} ${plan.workday.startMs}`,
        );
        await client.request(
          'PUT',
          `/shifts/${shiftId}`,
          getShiftInput(plan, period.endMs),
        );
      }
      for (const batch of listFixBatches(plan, period)) {
        const fixes = batch.map(({ timeMs, ...fix }) => ({
          ...fix,
          batteryPct: getBatteryPct(phone, plan, timeMs),
          recordedAt: new Date(timeMs),
        }));
        await client.request('POST', '/fixes', { fixes });
      }
    },
  };
}

function toTrackerRecord({ deviceId }: DemoTracker, fix: PlannedFix) {
  const { lat, lon, speedKmh, headingDeg, timeMs } = fix;
  return {
    deviceId,
    lat,
    lon,
    speedKmh,
    headingDeg,
    satellites: SATELLITE_COUNT,
    ts: timeMs,
  };
}

function toNetworkPosition({ phoneNumber }: DemoBasicPhone, fix: PlannedFix) {
  const { lat, lon, accuracyM, timeMs } = fix;
  return { phoneNumber, lat, lon, radiusM: accuracyM, ts: timeMs };
}

function createFakeGatewayDevice(
  gatewayClient: ApiClient,
  path: string,
  toRecord: (fix: PlannedFix) => object,
): FakeDevice {
  return {
    async uploadPeriod(plan, period) {
      for (const batch of listFixBatches(plan, period)) {
        await gatewayClient.request('POST', path, batch.map(toRecord));
      }
    },
  };
}

export function createFakeDevice(
  unit: DemoUnit,
  serverUrl: string,
  gatewayToken: string,
): FakeDevice {
  const gatewayClient = createApiClient(serverUrl, gatewayToken);
  switch (unit.source) {
    case 'app':
      return createFakePhone(unit, serverUrl);
    case 'tracker':
      return createFakeGatewayDevice(
        gatewayClient,
        '/gateway/tracker-records',
        fix => toTrackerRecord(unit, fix),
      );
    case 'network':
      return createFakeGatewayDevice(
        gatewayClient,
        '/gateway/network-positions',
        fix => toNetworkPosition(unit, fix),
      );
  }
}
