import { sql, type Updateable } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Users } from '../database/generated-tables.ts';
import { createNotFoundError } from '../http/api-error.ts';
import type { User } from './user-schemas.ts';

function selectUsers(database: Database, companyId: string) {
  return database
    .selectFrom('users')
    .select([
      'id',
      'companyId',
      'login',
      'role',
      'displayName',
      'unitId',
      sql<User['state']>`CASE
        WHEN deactivated_at IS NOT NULL THEN 'deactivated'
        WHEN password_hash IS NULL THEN 'invited'
        ELSE 'active'
      END`.as('state'),
    ])
    .where('companyId', '=', companyId);
}

export function listUsers(
  database: Database,
  companyId: string,
): Promise<User[]> {
  return selectUsers(database, companyId).orderBy('displayName').execute();
}

export function getUser(
  database: Database,
  companyId: string,
  userId: string,
): Promise<User> {
  return selectUsers(database, companyId)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('User', userId));
}

export function findUserByUnit(
  database: Database,
  companyId: string,
  unitId: string,
): Promise<User | undefined> {
  return selectUsers(database, companyId)
    .where('unitId', '=', unitId)
    .executeTakeFirst();
}

/** Counts the admins who can sign in, which excludes the invited ones. */
export async function countActiveAdmins(
  database: Database,
  companyId: string,
): Promise<number> {
  const admins = await selectUsers(database, companyId)
    .where('role', '=', 'admin')
    .execute();
  return admins.filter(admin => admin.state === 'active').length;
}

/** Skips a user whose login is taken. Returns the ids of the inserted ones. */
export async function insertUsers(
  database: Database,
  companyId: string,
  users: User[],
): Promise<Set<string>> {
  const insertedUsers = await database
    .insertInto('users')
    .values(
      users.map(({ id, login, displayName, role, unitId }) => ({
        companyId,
        id,
        login,
        displayName,
        role,
        unitId,
      })),
    )
    .onConflict(conflict => conflict.column('login').doNothing())
    .returning('id')
    .execute();
  return new Set(insertedUsers.map(({ id }) => id));
}

export async function updateUser(
  database: Database,
  companyId: string,
  userId: string,
  changes: Updateable<Users>,
): Promise<void> {
  await database
    .updateTable('users')
    .set(changes)
    .where('companyId', '=', companyId)
    .where('id', '=', userId)
    .execute();
}
