import { expressionBuilder, sql, type InferResult } from 'kysely';
import {
  getNextRequestTime,
  POSITION_REQUEST_LIMIT,
} from '../basic-phones/request-limits.ts';
import type { Database, DatabaseConnection } from '../database/connection.ts';
import type { DB } from '../database/generated-tables.ts';
import { selectByKeys } from '../database/key-lookup.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import { isApproximate } from '../fixes/fix-rules.ts';
import type { Fix } from '../fixes/fix-schemas.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { getExpiryCutoff } from '../shifts/shift-rules.ts';
import type { Unit, UnitKey, UnitSharing } from './unit-schemas.ts';
import { getOfflineTime, getUnitStatus } from './unit-status.ts';

const STREAM_CHUNK_ROW_COUNT = 500;

/** With LIMIT the planner looks up the fix by key, and never scans the company's fixes. */
function selectFixAt(timeColumn: 'latest.lastFixAt' | 'latest.lastDrawnFixAt') {
  return expressionBuilder<DB & { latest: DB['latestPositions'] }, 'latest'>()
    .selectFrom('fixes')
    .selectAll('fixes')
    .whereRef('fixes.companyId', '=', 'latest.companyId')
    .whereRef('fixes.unitId', '=', 'latest.unitId')
    .whereRef('fixes.recordedAt', '=', timeColumn)
    .limit(sql.lit(1));
}

/** Joins a unit to everything that the API's Unit shows. */
function selectUnitRows(database: Database, shiftExpiryCutoff: Date) {
  return database
    .selectFrom('units')
    .leftJoin('latestPositions as latest', join =>
      join
        .onRef('latest.companyId', '=', 'units.companyId')
        .onRef('latest.unitId', '=', 'units.id'),
    )
    .leftJoinLateral(selectFixAt('latest.lastFixAt').as('lastFix'), join =>
      join.onTrue(),
    )
    .leftJoinLateral(
      selectFixAt('latest.lastDrawnFixAt').as('drawnFix'),
      join => join.onTrue(),
    )
    .leftJoin('shifts', join =>
      join
        .onRef('shifts.companyId', '=', 'units.companyId')
        .onRef('shifts.unitId', '=', 'units.id')
        .on('shifts.endedAt', 'is', null)
        .on('shifts.startedAt', '>', shiftExpiryCutoff),
    )
    .leftJoin('users', join =>
      join
        .onRef('users.companyId', '=', 'units.companyId')
        .onRef('users.unitId', '=', 'units.id')
        .on('users.deactivatedAt', 'is', null),
    )
    .leftJoin('driverAssignments as assignments', join =>
      join
        .onRef('assignments.companyId', '=', 'units.companyId')
        .onRef('assignments.unitId', '=', 'units.id')
        .on('assignments.endedAt', 'is', null),
    )
    .leftJoin('users as drivers', join =>
      join
        .onRef('drivers.companyId', '=', 'assignments.companyId')
        .onRef('drivers.id', '=', 'assignments.userId'),
    )
    .select(builder => [
      'units.id',
      'units.companyId',
      'units.name',
      'units.kind',
      'units.source',
      'units.deviceId',
      'units.phoneNumber',
      'units.consentState',
      'units.consentRequestedAt',
      'units.positionRequestedAt',
      'units.teamId',
      'units.archivedAt',
      'units.version',
      'latest.version as positionVersion',
      'lastFix.id as lastFixId',
      'lastFix.lat',
      'lastFix.lon',
      'lastFix.accuracyM',
      'lastFix.speedKmh',
      'lastFix.headingDeg',
      'lastFix.batteryPct',
      'lastFix.recordedAt',
      'lastFix.receivedAt',
      'drawnFix.lat as drawnLat',
      'drawnFix.lon as drawnLon',
      'drawnFix.accuracyM as drawnAccuracyM',
      'drawnFix.headingDeg as drawnHeadingDeg',
      'drawnFix.recordedAt as drawnAt',
      'shifts.id as shiftId',
      'shifts.startedAt as shiftStartedAt',
      builder
        .exists(
          builder
            .selectFrom('shiftPauses')
            .select('shiftPauses.shiftId')
            .whereRef('shiftPauses.companyId', '=', 'shifts.companyId')
            .whereRef('shiftPauses.shiftId', '=', 'shifts.id')
            .where('shiftPauses.endedAt', 'is', null),
        )
        .as('isPaused'),
      'users.id as userId',
      'drivers.id as driverId',
      'drivers.displayName as driverName',
    ]);
}

function selectCompanyUnitRows(
  database: Database,
  companyId: string,
  now: Date,
) {
  return selectUnitRows(database, getExpiryCutoff(now)).where(
    'units.companyId',
    '=',
    companyId,
  );
}

type UnitRow = InferResult<ReturnType<typeof selectUnitRows>>[number];

/** A left join makes every column nullable. These are null only when the joined row is missing. */
function hasColumns<Column extends keyof UnitRow>(
  row: UnitRow,
  columns: Column[],
): row is UnitRow & { [Key in Column]: NonNullable<UnitRow[Key]> } {
  return columns.every(column => row[column] !== null);
}

function toLastFix(row: UnitRow): Fix | null {
  if (
    !hasColumns(row, [
      'lastFixId',
      'lat',
      'lon',
      'accuracyM',
      'recordedAt',
      'receivedAt',
    ])
  ) {
    return null;
  }
  return {
    id: row.lastFixId,
    unitId: row.id,
    lat: row.lat,
    lon: row.lon,
    accuracyM: row.accuracyM,
    speedKmh: row.speedKmh,
    headingDeg: row.headingDeg,
    batteryPct: row.batteryPct,
    recordedAt: row.recordedAt,
    receivedAt: row.receivedAt,
    source: row.source,
    isDrawn: !isApproximate(row),
  };
}

function toPosition(row: UnitRow): Unit['position'] {
  if (!hasColumns(row, ['drawnLat', 'drawnLon', 'drawnAccuracyM', 'drawnAt'])) {
    return null;
  }
  return {
    lat: row.drawnLat,
    lon: row.drawnLon,
    accuracyM: row.drawnAccuracyM,
    headingDeg: row.drawnHeadingDeg,
    recordedAt: row.drawnAt,
  };
}

function toSharing({
  shiftId,
  shiftStartedAt,
  isPaused,
}: UnitRow): UnitSharing {
  const shiftState = isPaused ? 'paused' : 'onShift';
  return { state: shiftId ? shiftState : 'offShift', shiftId, shiftStartedAt };
}

function toUnit(row: UnitRow, now: Date): Unit {
  const lastFix = toLastFix(row);
  return {
    id: row.id,
    companyId: row.companyId,
    name: row.name,
    kind: row.kind,
    source: row.source,
    deviceId: row.deviceId,
    phoneNumber: row.phoneNumber,
    status: getUnitStatus(lastFix, now),
    offlineAt: lastFix && getOfflineTime(lastFix),
    lastFixId: row.lastFixId,
    lastFix,
    position: toPosition(row),
    sharing: row.source === 'app' ? toSharing(row) : null,
    consentState: row.consentState,
    consentRequestedAt: row.consentRequestedAt,
    nextPositionRequestAt: getNextRequestTime(POSITION_REQUEST_LIMIT, row),
    userId: row.userId,
    driver: hasColumns(row, ['driverId', 'driverName'])
      ? { userId: row.driverId, displayName: row.driverName }
      : null,
    teamId: row.teamId,
    archivedAt: row.archivedAt,
    version: row.version + (row.positionVersion ?? 0),
  };
}

function selectActiveUnitRows(
  database: Database,
  companyId: string,
  now: Date,
) {
  return selectCompanyUnitRows(database, companyId, now)
    .where('units.archivedAt', 'is', null)
    .orderBy('units.name')
    .orderBy('units.id');
}

/** Returns the units that are not archived, by name. */
export async function listUnits(
  database: Database,
  companyId: string,
  now: Date,
): Promise<Unit[]> {
  const rows = await selectActiveUnitRows(database, companyId, now).execute();
  return rows.map(row => toUnit(row, now));
}

/** Yields the units of `listUnits` without holding them all in memory. */
export async function* streamUnits(
  database: Database,
  companyId: string,
  now: Date,
): AsyncIterable<Unit> {
  const rows = selectActiveUnitRows(database, companyId, now).stream(
    STREAM_CHUNK_ROW_COUNT,
  );
  for await (const row of rows) {
    yield toUnit(row, now);
  }
}

/** Includes archived units. */
export async function findUnits(
  database: Database,
  companyId: string,
  unitIds: string[],
  now: Date,
): Promise<Unit[]> {
  const rows = await selectCompanyUnitRows(database, companyId, now)
    .where('units.id', '=', builder => builder.fn.any(builder.val(unitIds)))
    .execute();
  return rows.map(row => toUnit(row, now));
}

export async function getUnit(
  database: Database,
  companyId: string,
  unitId: string,
  now: Date,
): Promise<Unit> {
  const [unit] = await findUnits(database, companyId, [unitId], now);
  if (!unit) {
    throw createNotFoundError('Unit', unitId);
  }
  return unit;
}

const queryUnitRowsByKey = definePreparedQuery(
  'find-units-by-key',
  (
    database,
    [companyIds, unitIds, shiftExpiryCutoff]: [string[], string[], Date],
  ) =>
    selectByKeys(
      {
        companyId: sql`${companyIds}::uuid[]`,
        unitId: sql`${unitIds}::uuid[]`,
      },
      selectUnitRows(database, shiftExpiryCutoff).where(
        sql<boolean>`units.company_id = keys.company_id AND units.id = keys.unit_id`,
      ),
    ),
);

/** `findUnits` for any companies, as a prepared statement, because it runs for every live update. */
export async function findChangedUnits(
  connection: DatabaseConnection,
  unitKeys: UnitKey[],
  now: Date,
): Promise<Unit[]> {
  const rows = await queryUnitRowsByKey(connection, [
    unitKeys.map(key => key.companyId),
    unitKeys.map(key => key.unitId),
    getExpiryCutoff(now),
  ]);
  return rows.map(row => toUnit(row, now));
}
