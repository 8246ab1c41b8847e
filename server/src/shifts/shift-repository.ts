import { sql, type InferResult } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../database/connection.ts';
import { selectByKeys } from '../database/key-lookup.ts';
import { createNotFoundError } from '../http/api-error.ts';
import type { UnitRange } from '../tracks/time-range.ts';
import type { UnitKey } from '../units/unit-schemas.ts';
import { clipPauses, getExpiryCutoff } from './shift-rules.ts';
import type { Shift, ShiftInput, ShiftPageQuery } from './shift-schemas.ts';

function selectShifts(database: Database) {
  return database
    .selectFrom('shifts')
    .select(builder => [
      'shifts.id',
      'shifts.unitId',
      'shifts.startedAt',
      'shifts.endedAt',
      'shifts.isEndedAutomatically',
      jsonArrayFrom(
        builder
          .selectFrom('shiftPauses')
          .select(['shiftPauses.startedAt', 'shiftPauses.endedAt'])
          .whereRef('shiftPauses.companyId', '=', 'shifts.companyId')
          .whereRef('shiftPauses.shiftId', '=', 'shifts.id')
          .orderBy('shiftPauses.startedAt'),
      ).as('pauses'),
    ]);
}

function selectUnitShifts(
  database: Database,
  companyId: string,
  unitId: string,
) {
  return selectShifts(database)
    .where('companyId', '=', companyId)
    .where('unitId', '=', unitId);
}

type ShiftRow = InferResult<ReturnType<typeof selectShifts>>[number];

function toShift(row: ShiftRow): Shift {
  const pauses = row.pauses.map(({ startedAt, endedAt }) => ({
    startedAt: new Date(startedAt),
    endedAt: endedAt ? new Date(endedAt) : null,
  }));
  return { ...row, pauses: clipPauses(pauses, row.endedAt) };
}

export async function findShift(
  database: Database,
  companyId: string,
  shiftId: string,
): Promise<Shift | undefined> {
  const row = await selectShifts(database)
    .where('companyId', '=', companyId)
    .where('id', '=', shiftId)
    .executeTakeFirst();
  return row && toShift(row);
}

export async function getShift(
  database: Database,
  companyId: string,
  shiftId: string,
): Promise<Shift> {
  const shift = await findShift(database, companyId, shiftId);
  if (!shift) {
    throw createNotFoundError('Shift', shiftId);
  }
  return shift;
}

export async function findOpenShift(
  database: Database,
  companyId: string,
  unitId: string,
): Promise<Shift | undefined> {
  const row = await selectUnitShifts(database, companyId, unitId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  return row && toShift(row);
}

export async function findFirstShiftAfter(
  database: Database,
  companyId: string,
  unitId: string,
  time: Date,
): Promise<Shift | undefined> {
  const row = await selectUnitShifts(database, companyId, unitId)
    .where('startedAt', '>', time)
    .orderBy('startedAt')
    .limit(1)
    .executeTakeFirst();
  return row && toShift(row);
}

/** Returns up to `limit` shifts, newest first, that precede the shift whose id is `cursor`. */
export async function listShifts(
  database: Database,
  companyId: string,
  unitId: string,
  { cursor, limit }: ShiftPageQuery,
): Promise<Shift[]> {
  const rows = await selectUnitShifts(database, companyId, unitId)
    .$if(cursor !== undefined, query =>
      query.where(sql<boolean>`(started_at, id) < (
        SELECT started_at, id FROM shifts WHERE company_id = ${companyId} AND id = ${cursor}
      )`),
    )
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map(toShift);
}

/** Returns the shifts that can overlap each range, each unit's oldest first. `ranges` has at most one range per unit. */
export async function listShiftsInRanges(
  database: Database,
  ranges: UnitRange[],
): Promise<Shift[]> {
  const { rows } = await selectByKeys(
    {
      companyId: sql`${ranges.map(range => range.companyId)}::uuid[]`,
      unitId: sql`${ranges.map(range => range.unitId)}::uuid[]`,
      minStart: sql`${ranges.map(range => getExpiryCutoff(range.from))}::timestamptz[]`,
      maxStart: sql`${ranges.map(range => range.to)}::timestamptz[]`,
    },
    selectShifts(database)
      .where(
        sql<boolean>`shifts.company_id = keys.company_id AND shifts.unit_id = keys.unit_id
          AND shifts.started_at BETWEEN keys.min_start AND keys.max_start`,
      )
      .orderBy('startedAt'),
  ).execute(database);
  return rows.map(toShift);
}

/** Searches every company. */
export function listUnitsWithExpiredShift(
  database: Database,
  now: Date,
): Promise<UnitKey[]> {
  return database
    .selectFrom('shifts')
    .select(['companyId', 'unitId'])
    .where('endedAt', 'is', null)
    .where('startedAt', '<=', getExpiryCutoff(now))
    .execute();
}

/** An existing shift keeps its start. */
export async function upsertShift(
  database: Database,
  companyId: string,
  shift: Omit<Shift, 'pauses'>,
): Promise<void> {
  const { id, unitId, startedAt, endedAt, isEndedAutomatically } = shift;
  await database
    .insertInto('shifts')
    .values({ companyId, id, unitId, startedAt, endedAt, isEndedAutomatically })
    .onConflict(conflict =>
      conflict
        .columns(['companyId', 'id'])
        .doUpdateSet({ endedAt, isEndedAutomatically }),
    )
    .execute();
}

/** Adds new pauses and ends open ones. A pause is identified by its start. */
export async function mergePauses(
  database: Database,
  companyId: string,
  shiftId: string,
  pauses: ShiftInput['pauses'],
): Promise<void> {
  await sql`
    INSERT INTO shift_pauses (company_id, shift_id, started_at, ended_at)
    SELECT ${companyId}, ${shiftId}, started_at, max(ended_at)
    FROM unnest(
      ${pauses.map(pause => pause.startedAt)}::timestamptz[],
      ${pauses.map(pause => pause.endedAt)}::timestamptz[]
    ) AS pauses (started_at, ended_at)
    GROUP BY started_at
    ON CONFLICT (company_id, shift_id, started_at) DO UPDATE
    SET ended_at = excluded.ended_at WHERE shift_pauses.ended_at IS NULL
  `.execute(database);
}
