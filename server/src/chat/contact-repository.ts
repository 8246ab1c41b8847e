import type { Role } from '../auth/caller.ts';
import type { Database } from '../database/connection.ts';
import type { Contact } from './chat-schemas.ts';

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
