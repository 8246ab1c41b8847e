import type { Pool } from 'pg';
import type { TrackFix } from './analysis/track-types.ts';
import type { UnitRange } from './time-range.ts';

/** Small enough that processing one chunk does not stall the event loop. */
const CHUNK_FIX_COUNT = 5_000;

/** Covers the last minutes of a unit that reports every second. */
const PREFETCHED_FIX_COUNT = 250;

/** Five big-endian doubles, in the order of PACKED_FIXES_SQL. */
const PACKED_FIX_SIZE_BYTES = 40;

/**
 * Reads only columns that the primary key includes. It packs a chunk into one
 * value, because parsing rows as text takes longer than analyzing them.
 */
const PACKED_FIXES_SQL = `string_agg(
  float8send(round(date_part('epoch', recorded_at) * 1000)) || float8send(lat) || float8send(lon)
    || float8send(accuracy_m) || float8send(coalesce(speed_kmh, 'NaN')),
  '' ORDER BY recorded_at
)`;

const SELECT_CHUNK_SQL = `
  SELECT ${PACKED_FIXES_SQL} AS chunk
  FROM (
    SELECT recorded_at, lat, lon, accuracy_m, speed_kmh
    FROM fixes
    WHERE company_id = $1 AND unit_id = $2 AND recorded_at >= $3 AND recorded_at < $4
    ORDER BY recorded_at
    LIMIT ${CHUNK_FIX_COUNT}
  ) AS chunk_fixes`;

const SELECT_FIRST_CHUNKS_SQL = `
  SELECT ranges.unit_id AS "unitId", (
    SELECT ${PACKED_FIXES_SQL}
    FROM (
      SELECT recorded_at, lat, lon, accuracy_m, speed_kmh
      FROM fixes
      WHERE company_id = ranges.company_id AND unit_id = ranges.unit_id
        AND recorded_at >= start_time AND recorded_at < end_time
      ORDER BY recorded_at
      LIMIT ${PREFETCHED_FIX_COUNT}
    ) AS chunk_fixes
  ) AS chunk
  FROM unnest($1::uuid[], $2::uuid[], $3::timestamptz[], $4::timestamptz[])
    AS ranges (company_id, unit_id, start_time, end_time)`;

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

/**
 * Fetches the start of many units' ranges in one statement. The returned function
 * streams one of `ranges` like `readTrackFixes`, and queries only for a long one.
 */
export async function prefetchTrackFixes(pool: Pool, ranges: UnitRange[]) {
  const { rows } = await pool.query<{ unitId: string; chunk: Buffer | null }>(
    SELECT_FIRST_CHUNKS_SQL,
    [
      ranges.map(range => range.companyId),
      ranges.map(range => range.unitId),
      ranges.map(range => range.from),
      ranges.map(range => range.to),
    ],
  );
  const chunksByUnitId = new Map(rows.map(row => [row.unitId, row.chunk]));
  return async (
    range: UnitRange,
    onFix: (fix: TrackFix) => void,
  ): Promise<void> => {
    const fixes = unpackFixes(
      chunksByUnitId.get(range.unitId) ?? Buffer.alloc(0),
    );
    fixes.forEach(fix => onFix(fix));
    const lastFixOfFullChunk = fixes[PREFETCHED_FIX_COUNT - 1];
    if (lastFixOfFullChunk) {
      const from = new Date(lastFixOfFullChunk.timeMs + 1);
      await readTrackFixes(pool, { ...range, from }, onFix);
    }
  };
}
