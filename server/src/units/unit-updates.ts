import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';
import { defineSingleton, type AppContext } from '../app-context.ts';
import { trackBackgroundTask } from '../background-tasks.ts';
import { SECOND_MS } from '../clock.ts';
import { getManagerRoom, getUnitRoom } from '../realtime/rooms.ts';
import { defineServerEvent } from '../realtime/socket-event.ts';
import { unitSchema } from './unit-schemas.ts';
import { findUnits } from './unit-view-repository.ts';

const COALESCING_DELAY_MS = 100;
const RETRY_DELAY_MS = SECOND_MS;

export const unitUpdateEvent = defineServerEvent({
  name: 'unit:update',
  payload: z.object({ units: z.array(unitSchema) }).meta({
    description:
      'Units that were added or changed. One with archivedAt was removed.',
  }),
});

/** The ids of the changed units by company id. A company has an entry while its timer runs. */
const getPendingUnitIds = defineSingleton(() => new Map<string, Set<string>>());

async function publishUnits(
  { database, clock, publisher }: AppContext,
  companyId: string,
  unitIds: string[],
): Promise<void> {
  const units = await findUnits(database, companyId, unitIds, clock.now());
  publisher.publish(unitUpdateEvent, [getManagerRoom(companyId)], { units });
  for (const unit of units.filter(({ source }) => source === 'app')) {
    publisher.publish(unitUpdateEvent, [getUnitRoom(unit.id)], {
      units: [unit],
    });
  }
}

async function flushUnitUpdates(
  context: AppContext,
  companyId: string,
): Promise<void> {
  const pendingUnitIds = getPendingUnitIds(context);
  const unitIds = [...(pendingUnitIds.get(companyId) ?? [])];
  pendingUnitIds.delete(companyId);
  if (context.pool.ending) {
    return;
  }
  try {
    await publishUnits(context, companyId, unitIds);
  } catch (error) {
    context.logger.warn({ err: error }, 'unit update failed, retrying');
    setTimeout(() => {
      unitIds.forEach(unitId => scheduleUnitUpdate(context, companyId, unitId));
    }, RETRY_DELAY_MS).unref();
  }
}

/**
 * Sends the unit's current state to the company's managers and to its own
 * employee. Calls within COALESCING_DELAY_MS share one event. Call it after commit.
 */
export function scheduleUnitUpdate(
  context: AppContext,
  companyId: string,
  unitId: string,
): void {
  const pendingUnitIds = getPendingUnitIds(context);
  const unitIds = pendingUnitIds.get(companyId);
  if (unitIds) {
    unitIds.add(unitId);
    return;
  }
  pendingUnitIds.set(companyId, new Set([unitId]));
  trackBackgroundTask(
    context,
    delay(COALESCING_DELAY_MS).then(() => flushUnitUpdates(context, companyId)),
  );
}
