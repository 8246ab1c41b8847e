import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { IdentifierColumn } from './import-schemas.ts';

/**
 * Returns those of `identifiers` that `companyId` cannot use. It searches every
 * company, because logins, device ids and phone numbers are unique across them.
 */
export async function findTakenIdentifiers(
  database: Database,
  companyId: string,
  identifiers: string[],
): Promise<Record<IdentifierColumn, Set<string | null>>> {
  const users = await database
    .selectFrom('users')
    .select('login')
    .where('login', '=', builder => builder.fn.any(builder.val(identifiers)))
    .execute();
  const trackers = await database
    .selectFrom('units')
    .select('deviceId')
    .where('deviceId', '=', builder => builder.fn.any(builder.val(identifiers)))
    .where(builder =>
      builder('archivedAt', 'is', null).or('companyId', '!=', companyId),
    )
    .execute();
  const basicPhones = await database
    .selectFrom('units')
    .select('phoneNumber')
    .where('phoneNumber', '=', builder =>
      builder.fn.any(builder.val(identifiers)),
    )
    .where('archivedAt', 'is', null)
    .execute();
  return {
    login: new Set(users.map(({ login }) => login)),
    deviceId: new Set(trackers.map(({ deviceId }) => deviceId)),
    phoneNumber: new Set(basicPhones.map(({ phoneNumber }) => phoneNumber)),
  };
}

/** Lists the company's users who have an unused activation code among `codeHashes`, by team and name. */
export function listCodeOwners(
  database: Database,
  companyId: string,
  codeHashes: string[],
) {
  return database
    .selectFrom('activationCodes as codes')
    .innerJoin('users', join =>
      join
        .onRef('users.companyId', '=', 'codes.companyId')
        .onRef('users.id', '=', 'codes.userId'),
    )
    .leftJoin('units', join =>
      join
        .onRef('units.companyId', '=', 'users.companyId')
        .onRef('units.id', '=', 'users.unitId'),
    )
    .leftJoin('teams', join =>
      join
        .onRef('teams.companyId', '=', 'units.companyId')
        .onRef('teams.id', '=', 'units.teamId'),
    )
    .select([
      'users.displayName',
      'users.login',
      'teams.name as teamName',
      'codes.codeHash',
      'codes.expiresAt',
    ])
    .where('codes.companyId', '=', companyId)
    .where('codes.codeHash', '=', builder =>
      builder.fn.any(builder.val(codeHashes)),
    )
    .orderBy('teams.name')
    .orderBy('users.displayName')
    .execute();
}

/** While its statistics show a company as empty, PostgreSQL joins the company's rows in quadratic time. */
export async function updateTableStatistics(database: Database): Promise<void> {
  await sql`
    ANALYZE units (company_id), users (company_id), teams (company_id), activation_codes (company_id)
  `.execute(database);
}
