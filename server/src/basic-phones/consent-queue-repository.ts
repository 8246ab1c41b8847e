import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { UnitKey } from '../units/unit-schemas.ts';

export async function enqueueConsentRequests(
  database: Database,
  companyId: string,
  unitIds: string[],
  now: Date,
): Promise<void> {
  await sql`
    INSERT INTO queued_consent_requests (company_id, unit_id, next_attempt_at)
    SELECT ${companyId}, unit_id, ${now}
    FROM unnest(${unitIds}::uuid[]) AS unit_id`.execute(database);
}

/**
 * Claims due requests of all active companies by postponing them to `retryAt`.
 * A request that is not deleted by then, as after a crash, is claimed again.
 */
export function claimConsentRequests(
  database: Database,
  { now, retryAt, maxCount }: { now: Date; retryAt: Date; maxCount: number },
): Promise<UnitKey[]> {
  return database
    .with('due', builder =>
      builder
        .selectFrom('queuedConsentRequests as candidate')
        .innerJoin('companies', 'companies.id', 'candidate.companyId')
        .select(['companyId', 'unitId'])
        .where('nextAttemptAt', '<=', now)
        .where('serviceStatus', '=', 'active')
        .orderBy('nextAttemptAt')
        .limit(maxCount)
        .forUpdate('candidate')
        .skipLocked(),
    )
    .updateTable('queuedConsentRequests as request')
    .from('due')
    .set({ nextAttemptAt: retryAt })
    .whereRef('request.companyId', '=', 'due.companyId')
    .whereRef('request.unitId', '=', 'due.unitId')
    .returning(['request.companyId', 'request.unitId'])
    .execute();
}

export async function deleteConsentRequest(
  database: Database,
  companyId: string,
  unitId: string,
): Promise<void> {
  await database
    .deleteFrom('queuedConsentRequests')
    .where('companyId', '=', companyId)
    .where('unitId', '=', unitId)
    .execute();
}
