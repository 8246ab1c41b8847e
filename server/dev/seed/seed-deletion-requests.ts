import { DAY_MS } from '../../src/clock.ts';
import { requestDeletion } from '../../src/privacy/deletion-service.ts';
import {
  backdateContext,
  getDemoCaller,
  type SeedContext,
} from './seed-context.ts';

const REQUEST_AGE_MS = 4 * DAY_MS;

export async function seedDeletionRequests({
  appContext,
  seedTimeMs,
}: SeedContext): Promise<void> {
  const context = backdateContext(appContext, seedTimeMs - REQUEST_AGE_MS);
  const employee = await getDemoCaller(context, 'Felix Brandt');
  await requestDeletion(context, employee, {});
}
