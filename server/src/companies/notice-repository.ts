import type { Database } from '../database/connection.ts';
import type { TrackingNotice } from './company-schemas.ts';

export async function getTrackingNotice(
  database: Database,
  companyId: string,
  userId: string,
): Promise<TrackingNotice> {
  const { acknowledgedAt, ...notice } = await database
    .selectFrom('companies')
    .leftJoin('noticeAcknowledgements', join =>
      join
        .onRef('companyId', '=', 'companies.id')
        .onRef('version', '=', 'noticeVersion')
        .on('userId', '=', userId),
    )
    .select([
      'noticeText as text',
      'noticeVersion as version',
      'acknowledgedAt',
    ])
    .where('companies.id', '=', companyId)
    .executeTakeFirstOrThrow();
  return { ...notice, isAcknowledged: acknowledgedAt !== null };
}

export async function insertNoticeAcknowledgement(
  database: Database,
  companyId: string,
  acknowledgement: { userId: string; version: number; acknowledgedAt: Date },
): Promise<void> {
  await database
    .insertInto('noticeAcknowledgements')
    .values({ companyId, ...acknowledgement })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
