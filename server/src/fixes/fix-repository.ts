import type { Database } from '../database/connection.ts';
import type { UnitRange } from '../tracks/time-range.ts';
import { MAX_DRAWN_ACCURACY_M } from './fix-rules.ts';
import type { Fix } from './fix-schemas.ts';

export type StoredFix = Omit<Fix, 'isDrawn'>;

function selectFixes(
  database: Database,
  { companyId, unitId, from, to }: UnitRange,
) {
  return database
    .selectFrom('fixes')
    .select([
      'id',
      'unitId',
      'lat',
      'lon',
      'accuracyM',
      'speedKmh',
      'headingDeg',
      'batteryPct',
      'recordedAt',
      'receivedAt',
      'source',
    ])
    .where('companyId', '=', companyId)
    .where('unitId', '=', unitId)
    .where('recordedAt', '>=', from)
    .where('recordedAt', '<', to);
}

export function listFixes(
  database: Database,
  range: UnitRange,
  limit: number,
): Promise<StoredFix[]> {
  return selectFixes(database, range)
    .orderBy('recordedAt')
    .limit(limit)
    .execute();
}

export function listAccurateFixes(
  database: Database,
  range: UnitRange,
  order: 'asc' | 'desc',
  limit: number,
): Promise<StoredFix[]> {
  return selectFixes(database, range)
    .where('accuracyM', '<=', MAX_DRAWN_ACCURACY_M)
    .orderBy('recordedAt', order)
    .limit(limit)
    .execute();
}
