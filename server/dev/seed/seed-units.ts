import { recordConsent } from '../../src/basic-phones/basic-phone-service.ts';
import { addUnit } from '../../src/units/unit-admin-service.ts';
import type { UnitInput } from '../../src/units/unit-schemas.ts';
import { ADMIN_NAME } from '../demo-accounts.ts';
import {
  DEMO_UNITS,
  type DemoBasicPhone,
  type DemoTracker,
} from '../fleet/demo-units.ts';
import { ACCOUNT_AGE_MS } from './seed-accounts.ts';
import {
  backdateContext,
  getDemoCaller,
  listDemoUnits,
  type SeedContext,
} from './seed-context.ts';

function toUnitInput(unit: DemoTracker | DemoBasicPhone): UnitInput {
  const { name } = unit;
  return unit.source === 'tracker'
    ? { name, kind: 'vehicle', source: 'tracker', deviceId: unit.deviceId }
    : {
        name,
        kind: 'employee',
        source: 'network',
        phoneNumber: unit.phoneNumber,
      };
}

/** Adds the trackers and basic phones. An app unit comes with its employee's account. */
export async function seedUnits({
  appContext,
  seedTimeMs,
}: SeedContext): Promise<void> {
  const context = backdateContext(appContext, seedTimeMs - ACCOUNT_AGE_MS);
  const admin = await getDemoCaller(context, ADMIN_NAME);
  const existingUnits = await listDemoUnits(context);
  for (const unit of DEMO_UNITS) {
    const isMissing = existingUnits.every(({ name }) => name !== unit.name);
    if (unit.source !== 'app' && isMissing) {
      await addUnit(context, admin, toUnitInput(unit));
    }
    // The history is accepted only after consent, and FakeGateway reports it too late for that.
    if (unit.source === 'network' && unit.activity !== 'neverReported') {
      await recordConsent(context, {
        phoneNumber: unit.phoneNumber,
        companyId: admin.companyId,
        state: 'granted',
      });
    }
  }
}
