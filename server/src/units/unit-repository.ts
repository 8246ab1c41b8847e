import type { NotNull, Selectable, Updateable } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Units } from '../database/generated-tables.ts';
import { createNotFoundError } from '../http/api-error.ts';
import type { ArchivedUnit, UnitInput, UnitKey } from './unit-schemas.ts';

export type StoredUnit = Selectable<Units>;
export type NewUnit = UnitInput & { id: string; teamId?: string };

/**
 * Waits for the unit's running ingest, and blocks further ingest until `transaction` ends.
 * To avoid deadlocks, lock rows in this order: company, unit, task, conversation.
 */
export function lockUnit(
  transaction: Database,
  companyId: string,
  unitId: string,
): Promise<StoredUnit> {
  return transaction
    .selectFrom('units')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('id', '=', unitId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Unit', unitId));
}

/** Waits for `lockUnit` and blocks it until `transaction` ends. Ingest continues. */
export async function lockUnitsForShare(
  transaction: Database,
  companyId: string,
  unitIds: string[],
): Promise<void> {
  await transaction
    .selectFrom('units')
    .select('id')
    .where('companyId', '=', companyId)
    .where('id', '=', builder => builder.fn.any(builder.val(unitIds)))
    .orderBy('id')
    .forKeyShare()
    .execute();
}

/** Skips a unit whose device id or phone number is taken. Returns the ids of the inserted ones. */
export async function insertUnits(
  database: Database,
  companyId: string,
  units: NewUnit[],
): Promise<Set<string>> {
  const insertedUnits = await database
    .insertInto('units')
    .values(
      units.map(unit => ({
        companyId,
        id: unit.id,
        name: unit.name,
        kind: unit.kind,
        source: unit.source,
        teamId: unit.teamId,
        ...(unit.source === 'tracker'
          ? { deviceId: unit.deviceId }
          : {
              phoneNumber: unit.phoneNumber,
              consentState: 'pending' as const,
            }),
      })),
    )
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .execute();
  return new Set(insertedUnits.map(({ id }) => id));
}

export async function insertEmployeeUnits(
  database: Database,
  companyId: string,
  units: { id: string; name: string; teamId?: string }[],
): Promise<void> {
  if (units.length > 0) {
    await database
      .insertInto('units')
      .values(
        units.map(unit => ({
          companyId,
          kind: 'employee',
          source: 'app',
          ...unit,
        })),
      )
      .execute();
  }
}

/** Also increments the version. */
export async function updateUnit(
  database: Database,
  companyId: string,
  unitId: string,
  changes: Updateable<Units>,
): Promise<void> {
  await database
    .updateTable('units')
    .set(builder => ({ ...changes, version: builder('version', '+', 1) }))
    .where('companyId', '=', companyId)
    .where('id', '=', unitId)
    .execute();
}

/** For a change in another table that the API's Unit shows, such as its shift or driver. */
export async function incrementUnitVersion(
  database: Database,
  companyId: string,
  unitId: string,
  increment = 1,
): Promise<void> {
  await database
    .updateTable('units')
    .set('version', builder => builder('version', '+', increment))
    .where('companyId', '=', companyId)
    .where('id', '=', unitId)
    .execute();
}

/** Moves the row's version to the unit, so that the sum of the two still increases. */
export async function deleteLatestPosition(
  transaction: Database,
  companyId: string,
  unitId: string,
): Promise<void> {
  const position = await transaction
    .deleteFrom('latestPositions')
    .where('companyId', '=', companyId)
    .where('unitId', '=', unitId)
    .returning('version')
    .executeTakeFirst();
  const increment = (position?.version ?? 0) + 1;
  await incrementUnitVersion(transaction, companyId, unitId, increment);
}

/** The most recently archived unit is first. */
export function listArchivedUnits(
  database: Database,
  companyId: string,
): Promise<ArchivedUnit[]> {
  return database
    .selectFrom('units')
    .select([
      'id',
      'name',
      'kind',
      'source',
      'deviceId',
      'phoneNumber',
      'archivedAt',
    ])
    .where('companyId', '=', companyId)
    .where('archivedAt', 'is not', null)
    .$narrowType<{ archivedAt: NotNull }>()
    .orderBy('archivedAt', 'desc')
    .orderBy('id')
    .execute();
}

/** Frees those of `deviceIds` that the company's own archived trackers reserve. */
export async function releaseOwnDeviceIds(
  database: Database,
  companyId: string,
  deviceIds: string[],
): Promise<void> {
  await database
    .updateTable('units')
    .set(builder => ({ deviceId: null, version: builder('version', '+', 1) }))
    .where('companyId', '=', companyId)
    .where('deviceId', '=', builder => builder.fn.any(builder.val(deviceIds)))
    .where('archivedAt', 'is not', null)
    .execute();
}

/** Searches every company, because device ids are unique across them. */
export function findArchivedTracker(
  database: Database,
  deviceId: string,
): Promise<UnitKey | undefined> {
  return database
    .selectFrom('units')
    .select(['companyId', 'id as unitId'])
    .where('deviceId', '=', deviceId)
    .where('archivedAt', 'is not', null)
    .executeTakeFirst();
}

export async function findBasicPhoneId(
  database: Database,
  companyId: string,
  phoneNumber: string,
): Promise<string | undefined> {
  const unit = await database
    .selectFrom('units')
    .select('id')
    .where('companyId', '=', companyId)
    .where('phoneNumber', '=', phoneNumber)
    .where('archivedAt', 'is', null)
    .executeTakeFirst();
  return unit?.id;
}
