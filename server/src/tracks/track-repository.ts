import type { Pool } from 'pg';
import Cursor from 'pg-cursor';
import type { TrackFix } from './analysis/track-types.ts';
import type { UnitRange } from './time-range.ts';

/** Small enough that processing one chunk does not stall the event loop. */
const CHUNK_ROW_COUNT = 5_000;

type TrackRow = [
  timeMs: number,
  lat: number,
  lon: number,
  accuracyM: number,
  speedKmh: number | null,
];

/** Reads only columns that the primary key includes. */
const SELECT_TRACK_ROWS_SQL = `
  SELECT round(date_part('epoch', recorded_at) * 1000), lat, lon, accuracy_m, speed_kmh
  FROM fixes
  WHERE company_id = $1 AND unit_id = $2 AND recorded_at >= $3 AND recorded_at < $4
  ORDER BY recorded_at`;

/** Streams a range of any size to `onFix`, oldest first. */
export async function readTrackFixes(
  pool: Pool,
  { companyId, unitId, from, to }: UnitRange,
  onFix: (fix: TrackFix) => void,
): Promise<void> {
  const client = await pool.connect();
  let isComplete = false;
  try {
    const cursor = client.query(
      new Cursor<TrackRow>(
        SELECT_TRACK_ROWS_SQL,
        [companyId, unitId, from, to],
        { rowMode: 'array' },
      ),
    );
    while (!isComplete) {
      const rows = await cursor.read(CHUNK_ROW_COUNT);
      for (const [timeMs, lat, lon, accuracyM, speedKmh] of rows) {
        onFix({ timeMs, lat, lon, accuracyM, speedKmh });
      }
      isComplete = rows.length < CHUNK_ROW_COUNT;
    }
  } finally {
    // A connection with an unfinished cursor cannot be reused.
    client.release(!isComplete);
  }
}
