import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';
import { defineSingleton, type AppContext } from '../app-context.ts';
import { trackBackgroundTask } from '../background-tasks.ts';
import { SECOND_MS } from '../clock.ts';
import type { UnitChange } from '../realtime/event-publisher.ts';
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

/** Reads only the units that a socket of this process receives. */
async function publishUnits(
  { database, clock, publisher }: AppContext,
  { companyId, unitIds }: UnitChange,
): Promise<void> {
  const managerRoom = getManagerRoom(companyId);
  const hasEmployeeSocket = (unitId: string) =>
    publisher.hasLocalSocket(getUnitRoom(unitId));
  const subscribedIds = publisher.hasLocalSocket(managerRoom)
    ? unitIds
    : unitIds.filter(hasEmployeeSocket);
  if (subscribedIds.length === 0) {
    return;
  }
  const units = await findUnits(
    database,
    companyId,
    subscribedIds,
    clock.now(),
  );
  const options = { isLocal: true };
  publisher.publish(unitUpdateEvent, [managerRoom], { units }, options);
  for (const unit of units.filter(({ id }) => hasEmployeeSocket(id))) {
    publisher.publish(
      unitUpdateEvent,
      [getUnitRoom(unit.id)],
      { units: [unit] },
      options,
    );
  }
}

async function publishUnitsWithRetry(
  context: AppContext,
  change: UnitChange,
): Promise<void> {
  if (context.pool.ending) {
    return;
  }
  try {
    await publishUnits(context, change);
  } catch (error) {
    context.logger.warn({ err: error }, 'unit update failed, retrying');
    const { companyId, unitIds } = change;
    setTimeout(() => {
      unitIds.forEach(unitId => scheduleUnitUpdate(context, companyId, unitId));
    }, RETRY_DELAY_MS).unref();
  }
}

/** Other processes get only the ids, which costs less than relaying each room's event. */
async function flushUnitUpdates(
  context: AppContext,
  companyId: string,
): Promise<void> {
  const pendingUnitIds = getPendingUnitIds(context);
  const change = {
    companyId,
    unitIds: [...(pendingUnitIds.get(companyId) ?? [])],
  };
  pendingUnitIds.delete(companyId);
  if (!context.pool.ending) {
    context.publisher.relayUnitChange(change);
    await publishUnitsWithRetry(context, change);
  }
}

/** Sends this process's sockets the units that other processes change. */
export function subscribeToUnitChanges(context: AppContext): void {
  context.publisher.onUnitChange(
    change => void publishUnitsWithRetry(context, change),
  );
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
