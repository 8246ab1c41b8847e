import type { Database } from '../database/connection.ts';
import type { DriverAssignment } from './driver-schemas.ts';

const MAX_LISTED_ASSIGNMENT_COUNT = 100;

export type AssignmentParties = Pick<DriverAssignment, 'unitId' | 'userId'>;

function selectAssignments(database: Database, companyId: string) {
  return database
    .selectFrom('driverAssignments as assignment')
    .innerJoin('units', 'units.id', 'assignment.unitId')
    .innerJoin('users', 'users.id', 'assignment.userId')
    .select([
      'assignment.id',
      'assignment.unitId',
      'units.name as vehicleName',
      'assignment.userId',
      'users.displayName as driverName',
      'assignment.startedAt',
      'assignment.endedAt',
    ])
    .where('assignment.companyId', '=', companyId)
    .where('units.companyId', '=', companyId)
    .where('users.companyId', '=', companyId);
}

export function listVehicleAssignments(
  database: Database,
  companyId: string,
  unitId: string,
): Promise<DriverAssignment[]> {
  return selectAssignments(database, companyId)
    .where('assignment.unitId', '=', unitId)
    .orderBy('assignment.startedAt', 'desc')
    .limit(MAX_LISTED_ASSIGNMENT_COUNT)
    .execute();
}

export async function findDriverAssignment(
  database: Database,
  companyId: string,
  userId: string,
): Promise<DriverAssignment | null> {
  const assignment = await selectAssignments(database, companyId)
    .where('assignment.userId', '=', userId)
    .where('assignment.endedAt', 'is', null)
    .executeTakeFirst();
  return assignment ?? null;
}

export async function insertAssignment(
  database: Database,
  companyId: string,
  assignment: AssignmentParties & { startedAt: Date },
): Promise<void> {
  await database
    .insertInto('driverAssignments')
    .values({ companyId, ...assignment })
    .execute();
}

function endAssignments(database: Database, companyId: string, endedAt: Date) {
  return database
    .updateTable('driverAssignments')
    .set({ endedAt })
    .where('companyId', '=', companyId)
    .where('endedAt', 'is', null)
    .returning(['unitId', 'userId']);
}

/** Returns the ended assignment, or undefined when the vehicle had no driver. */
export function endVehicleAssignment(
  database: Database,
  companyId: string,
  unitId: string,
  endedAt: Date,
): Promise<AssignmentParties | undefined> {
  return endAssignments(database, companyId, endedAt)
    .where('unitId', '=', unitId)
    .executeTakeFirst();
}

/** Returns the ended assignment, or undefined when the user had no vehicle. */
export function endDriverAssignment(
  database: Database,
  companyId: string,
  userId: string,
  endedAt: Date,
): Promise<AssignmentParties | undefined> {
  return endAssignments(database, companyId, endedAt)
    .where('userId', '=', userId)
    .executeTakeFirst();
}
