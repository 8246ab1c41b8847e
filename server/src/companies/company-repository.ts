import type { Updateable } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Companies } from '../database/generated-tables.ts';
import { createNotFoundError } from '../http/api-error.ts';
import type { Company, CompanySettings } from './company-schemas.ts';

const COMPANY_COLUMNS = [
  'id',
  'name',
  'serviceStatus',
  'timeZone',
  'createdAt',
] as const;

export function getCompany(
  database: Database,
  companyId: string,
): Promise<Company> {
  return database
    .selectFrom('companies')
    .select(COMPANY_COLUMNS)
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Company', companyId));
}

/** For the jobs and commands that span companies. */
export function listActiveCompanies(database: Database): Promise<Company[]> {
  return database
    .selectFrom('companies')
    .select(COMPANY_COLUMNS)
    .where('serviceStatus', '=', 'active')
    .execute();
}

export function getCompanySettings(
  database: Database,
  companyId: string,
): Promise<CompanySettings> {
  return database
    .selectFrom('companies')
    .select(['timeZone', 'noticeText', 'noticeVersion', 'retentionDays'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
}

/** Serializes the transactions that check a company-wide invariant. */
export async function lockCompany(
  transaction: Database,
  companyId: string,
): Promise<void> {
  await transaction
    .selectFrom('companies')
    .select('id')
    .where('id', '=', companyId)
    .forNoKeyUpdate()
    .execute();
}

export function insertCompany(
  database: Database,
  company: Pick<Company, 'name' | 'timeZone'>,
): Promise<Company> {
  return database
    .insertInto('companies')
    .values(company)
    .returning(COMPANY_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updateCompany(
  database: Database,
  companyId: string,
  changes: Updateable<Companies>,
): Promise<Company> {
  return database
    .updateTable('companies')
    .set(changes)
    .where('id', '=', companyId)
    .returning(COMPANY_COLUMNS)
    .executeTakeFirstOrThrow(() => createNotFoundError('Company', companyId));
}
