import type { DB } from '../database/generated-tables.ts';

interface LocationTable {
  table: keyof DB;
  /** Retention deletes a row once this time is older than the period. */
  timeColumn: string;
}

/**
 * The tables that hold a unit's location history, keyed by companyId and unitId.
 * Deletion and retention cover each table listed here, and its cascades.
 */
export const LOCATION_TABLES = [
  { table: 'fixes', timeColumn: 'recordedAt' },
  { table: 'shifts', timeColumn: 'endedAt' },
  { table: 'visits', timeColumn: 'lastSeenAt' },
  { table: 'alerts', timeColumn: 'occurredAt' },
  // By its start, so that a day is dropped as soon as any of its fixes can be.
  { table: 'dailyTotals', timeColumn: 'startedAt' },
] as const satisfies LocationTable[];
