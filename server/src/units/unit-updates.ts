import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';
import { defineSingleton, type AppContext } from '../app-context.ts';
import { trackBackgroundTask } from '../background-tasks.ts';
import { SECOND_MS } from '../clock.ts';
import { groupBy } from '../collections.ts';
import type { UnitChange } from '../realtime/event-publisher.ts';
import { getManagerRoom, getUnitRoom } from '../realtime/rooms.ts';
import { defineServerEvent } from '../realtime/socket-event.ts';
import { unitSchema, type Unit, type UnitKey } from './unit-schemas.ts';
import { findChangedUnits } from './unit-view-repository.ts';

const COALESCING_DELAY_MS = 100;
const RETRY_DELAY_MS = SECOND_MS;

export const unitUpdateEvent = defineServerEvent({
  name: 'unit:update',
  payload: z.object({ units: z.array(unitSchema) }).meta({
    description:
      'Units that were added or changed. One with archivedAt was removed.',
  }),
});

/** The ids of the changed units by company id. It has entries while the flush timer runs. */
const getPendingUnitIds = defineSingleton(() => new Map<string, Set<string>>());

function toUnitKeys(changes: UnitChange[]): UnitKey[] {
  return changes.flatMap(({ companyId, unitIds }) =>
    unitIds.map(unitId => ({ companyId, unitId })),
  );
}

/** Reads only the units that a socket of this process receives. */
async function publishUnits(
  context: AppContext,
  unitKeys: UnitKey[],
): Promise<void> {
  const { clock, publisher } = context;
  const hasEmployeeSocket = (unitId: string) =>
    publisher.hasLocalSocket(getUnitRoom(unitId));
  const subscribedKeys = unitKeys.filter(
    ({ companyId, unitId }) =>
      publisher.hasLocalSocket(getManagerRoom(companyId)) ||
      hasEmployeeSocket(unitId),
  );
  if (subscribedKeys.length === 0) {
    return;
  }
  const units = await findChangedUnits(context, subscribedKeys, clock.now());
  const publishToRoom = (room: string, roomUnits: Unit[]) =>
    publisher.publish(
      unitUpdateEvent,
      [room],
      { units: roomUnits },
      { isLocal: true },
    );
  for (const [companyId, companyUnits] of groupBy(
    units,
    unit => unit.companyId,
  )) {
    publishToRoom(getManagerRoom(companyId), companyUnits);
  }
  for (const unit of units.filter(({ id }) => hasEmployeeSocket(id))) {
    publishToRoom(getUnitRoom(unit.id), [unit]);
  }
}

async function publishUnitsWithRetry(
  context: AppContext,
  changes: UnitChange[],
): Promise<void> {
  if (context.pool.ending) {
    return;
  }
  const unitKeys = toUnitKeys(changes);
  try {
    await publishUnits(context, unitKeys);
  } catch (error) {
    context.logger.warn({ err: error }, 'unit update failed, retrying');
    setTimeout(() => {
      for (const { companyId, unitId } of unitKeys) {
        scheduleUnitUpdate(context, companyId, unitId);
      }
    }, RETRY_DELAY_MS).unref();
  }
}

/** Other processes get only the ids, which costs less than relaying each room's event. */
async function flushUnitUpdates(context: AppContext): Promise<void> {
  const pendingUnitIds = getPendingUnitIds(context);
  const changes = [...pendingUnitIds].map(([companyId, unitIds]) => ({
    companyId,
    unitIds: [...unitIds],
  }));
  pendingUnitIds.clear();
  if (!context.pool.ending) {
    context.publisher.relayUnitChanges(changes);
    await publishUnitsWithRetry(context, changes);
  }
}

/** Sends this process's sockets the units that other processes change. */
export function subscribeToUnitChanges(context: AppContext): void {
  context.publisher.onUnitChanges(
    changes => void publishUnitsWithRetry(context, changes),
  );
}

/**
 * Sends the unit's current state to the company's managers and to its own employee. Calls within
 * COALESCING_DELAY_MS share one query, and one event for each company. Call it after commit.
 */
export function scheduleUnitUpdate(
  context: AppContext,
  companyId: string,
  unitId: string,
): void {
  const pendingUnitIds = getPendingUnitIds(context);
  if (pendingUnitIds.size === 0) {
    trackBackgroundTask(
      context,
      delay(COALESCING_DELAY_MS).then(() => flushUnitUpdates(context)),
    );
  }
  const unitIds = pendingUnitIds.get(companyId) ?? new Set();
  pendingUnitIds.set(companyId, unitIds.add(unitId));
}
