import type { Pool } from 'pg';
import type { TrackFix } from './analysis/track-types.ts';
import type { UnitRange } from './time-range.ts';

/** Small enough that processing one chunk does not stall the event loop. */
const CHUNK_FIX_COUNT = 5_000;

/** Five big-endian doubles, in the order of SELECT_CHUNK_SQL. */
const PACKED_FIX_SIZE_BYTES = 40;

/**
 * Reads only columns that the primary key includes. It packs a chunk into one
 * value, because parsing rows as text takes longer than analyzing them.
 */
const SELECT_CHUNK_SQL = `
  SELECT string_agg(
    float8send(round(date_part('epoch', recorded_at) * 1000)) || float8send(lat) || float8send(lon)
      || float8send(accuracy_m) || float8send(coalesce(speed_kmh, 'NaN')),
    '' ORDER BY recorded_at
  ) AS chunk
  FROM (
    SELECT recorded_at, lat, lon, accuracy_m, speed_kmh
    FROM fixes
    WHERE company_id = $1 AND unit_id = $2 AND recorded_at >= $3 AND recorded_at < $4
    ORDER BY recorded_at
    LIMIT ${CHUNK_FIX_COUNT}
  ) AS chunk_fixes`;

function unpackFixes(chunk: Buffer): TrackFix[] {
  const view = new DataView(chunk.buffer, chunk.byteOffset, chunk.length);
  const fixes: TrackFix[] = [];
  for (let offset = 0; offset < chunk.length; offset += PACKED_FIX_SIZE_BYTES) {
    const speedKmh = view.getFloat64(offset + 32);
    fixes.push({
      timeMs: view.getFloat64(offset),
      lat: view.getFloat64(offset + 8),
      lon: view.getFloat64(offset + 16),
      accuracyM: view.getFloat64(offset + 24),
      speedKmh: Number.isNaN(speedKmh) ? null : speedKmh,
    });
  }
  return fixes;
}

/** Streams a range of any size to `onFix`, oldest first. */
export async function readTrackFixes(
  pool: Pool,
  { companyId, unitId, from, to }: UnitRange,
  onFix: (fix: TrackFix) => void,
): Promise<void> {
  let chunkStart = from;
  while (chunkStart < to) {
    const { rows } = await pool.query<{ chunk: Buffer | null }>(
      SELECT_CHUNK_SQL,
      [companyId, unitId, chunkStart, to],
    );
    const fixes = unpackFixes(rows[0]?.chunk ?? Buffer.alloc(0));
    fixes.forEach(fix => onFix(fix));
    const lastFixOfFullChunk = fixes[CHUNK_FIX_COUNT - 1];
    chunkStart = lastFixOfFullChunk
      ? new Date(lastFixOfFullChunk.timeMs + 1)
      : to;
  }
}
