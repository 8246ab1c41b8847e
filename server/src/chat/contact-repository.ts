import { sql } from 'kysely';
import type { Role } from '../auth/caller.ts';
import type { Database } from '../database/connection.ts';
import type { Contact } from './chat-schemas.ts';

export interface UnitRecipient {
  unitId: string;
  /** The unit's employee or the vehicle's driver. Null when it has no active one. */
  userId: string | null;
}

export function listActiveUsers(
  database: Database,
  companyId: string,
  roles: readonly Role[],
): Promise<Contact[]> {
  return database
    .selectFrom('users')
    .select(['id as userId', 'displayName', 'role', 'unitId'])
    .where('companyId', '=', companyId)
    .where('role', 'in', roles)
    .where('deactivatedAt', 'is', null)
    .orderBy('displayName')
    .execute();
}

/** Omits unknown and archived units. */
export async function listUnitRecipients(
  database: Database,
  companyId: string,
  unitIds: string[],
): Promise<UnitRecipient[]> {
  const { rows } = await sql<UnitRecipient>`
    SELECT units.id AS unit_id, coalesce(employee.id, driver.id) AS user_id
    FROM units
    LEFT JOIN users AS employee
      ON employee.company_id = units.company_id AND employee.unit_id = units.id
        AND employee.deactivated_at IS NULL
    LEFT JOIN driver_assignments AS assignment
      ON assignment.company_id = units.company_id AND assignment.unit_id = units.id
        AND assignment.ended_at IS NULL
    LEFT JOIN users AS driver
      ON driver.company_id = units.company_id AND driver.id = assignment.user_id
        AND driver.deactivated_at IS NULL
    WHERE units.company_id = ${companyId} AND units.id = ANY(${unitIds})
      AND units.archived_at IS NULL`.execute(database);
  return rows;
}
