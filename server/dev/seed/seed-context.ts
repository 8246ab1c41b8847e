import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../src/app-context.ts';
import type { Caller } from '../../src/auth/caller.ts';
import { listUnits } from '../../src/units/unit-view-repository.ts';
import { ADMIN_NAME, getDemoLogin } from '../demo-accounts.ts';
import type { ServiceArea } from '../fleet/service-area.ts';

export interface SeedContext {
  appContext: AppContext;
  serviceArea: ServiceArea;
  /** When the server first started on this database. Seeded times are relative to it. */
  seedTimeMs: number;
  historyDayCount: number;
}

/** A user's action in the past. `run` receives a context whose clock stands at `timeMs`. */
export interface SeedEvent {
  timeMs: number;
  run(context: AppContext): Promise<unknown>;
}

/** Services that receive the result stamp their rows with `timeMs`. */
export function backdateContext(
  context: AppContext,
  timeMs: number,
): AppContext {
  return { ...context, clock: { now: () => new Date(timeMs) } };
}

export async function replayEvents(
  context: AppContext,
  events: SeedEvent[],
): Promise<void> {
  for (const event of events.toSorted(
    (first, second) => first.timeMs - second.timeMs,
  )) {
    await event.run(backdateContext(context, event.timeMs));
  }
}

export async function getDemoCaller(
  { database }: AppContext,
  displayName: string,
): Promise<Caller> {
  const user = await database
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .leftJoin('units', 'units.id', 'users.unitId')
    .select([
      'users.companyId',
      'users.id as userId',
      'role',
      'unitId',
      'units.version as unitVersion',
      'timeZone',
    ])
    .where('login', '=', getDemoLogin(displayName))
    .executeTakeFirst();
  assert(user, `Demo user ${displayName} is missing`);
  return { ...user, sessionId: randomUUID() };
}

export async function listDemoUnits(context: AppContext) {
  const { companyId } = await getDemoCaller(context, ADMIN_NAME);
  return listUnits(context.database, companyId, context.clock.now());
}

export async function getDemoUnitId(
  context: AppContext,
  name: string,
): Promise<string> {
  const units = await listDemoUnits(context);
  const unit = units.find(candidate => candidate.name === name);
  assert(unit, `Demo unit ${name} is missing or renamed`);
  return unit.id;
}
