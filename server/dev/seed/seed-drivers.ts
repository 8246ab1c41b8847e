import { assignDriver } from '../../src/drivers/driver-service.ts';
import { MANAGER_NAME } from '../demo-accounts.ts';
import { DEMO_UNITS } from '../fleet/demo-units.ts';
import { ACCOUNT_AGE_MS } from './seed-accounts.ts';
import {
  backdateContext,
  getDemoCaller,
  getDemoUnitId,
  type SeedContext,
} from './seed-context.ts';

export async function seedDrivers({
  appContext,
  seedTimeMs,
}: SeedContext): Promise<void> {
  const context = backdateContext(appContext, seedTimeMs - ACCOUNT_AGE_MS);
  const manager = await getDemoCaller(context, MANAGER_NAME);
  for (const unit of DEMO_UNITS) {
    if (unit.source === 'tracker' && unit.driverName) {
      const unitId = await getDemoUnitId(context, unit.name);
      const driver = await getDemoCaller(context, unit.driverName);
      await assignDriver(context, manager, unitId, driver.userId);
    }
  }
}
