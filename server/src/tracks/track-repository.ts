import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { TrackFix } from './analysis/track-types.ts';
import type { UnitRange } from './time-range.ts';

/** Small enough that processing one chunk does not stall the event loop. */
const CHUNK_FIX_COUNT = 5_000;

/** Covers the last minutes of a unit that reports every second. */
const PREFETCHED_FIX_COUNT = 250;

/** A 64-bit time and four doubles, big-endian, in the order of `selectChunk`. */
const PACKED_FIX_SIZE_BYTES = 40;

/** PostgreSQL's binary times count microseconds from this date. */
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0);

const RANGE_COLUMNS = {
  companyId: sql`ranges.company_id`,
  unitId: sql`ranges.unit_id`,
  from: sql`ranges.start_time`,
  to: sql`ranges.end_time`,
};

/**
 * Reads only columns that the primary key includes. It packs a chunk into one
 * value, because parsing rows as text takes longer than analyzing them. The aggregate
 * keeps the order of its subquery, as long as nothing is joined to it.
 */
function selectChunk(
  { companyId, unitId, from, to }: UnitRange | typeof RANGE_COLUMNS,
  maxFixCount: number,
) {
  return sql<Buffer>`(
    SELECT coalesce(string_agg(
      timestamptz_send(recorded_at) || float8send(lat) || float8send(lon)
        || float8send(accuracy_m) || float8send(coalesce(speed_kmh, 'NaN')),
      ''
    ), '')
    FROM (
      SELECT recorded_at, lat, lon, accuracy_m, speed_kmh
      FROM fixes
      WHERE company_id = ${companyId} AND unit_id = ${unitId}
        AND recorded_at >= ${from} AND recorded_at < ${to}
      ORDER BY recorded_at
      LIMIT ${maxFixCount}
    ) AS chunk_fixes)`;
}

function unpackFixes(chunk: Buffer): TrackFix[] {
  const view = new DataView(chunk.buffer, chunk.byteOffset, chunk.length);
  const fixes: TrackFix[] = [];
  for (let offset = 0; offset < chunk.length; offset += PACKED_FIX_SIZE_BYTES) {
    const timeUs = view.getInt32(offset) * 2 ** 32 + view.getUint32(offset + 4);
    const speedKmh = view.getFloat64(offset + 32);
    fixes.push({
      timeMs: POSTGRES_EPOCH_MS + timeUs / 1_000,
      lat: view.getFloat64(offset + 8),
      lon: view.getFloat64(offset + 16),
      accuracyM: view.getFloat64(offset + 24),
      speedKmh: Number.isNaN(speedKmh) ? null : speedKmh,
    });
  }
  return fixes;
}

async function readChunk(
  database: Database,
  range: UnitRange,
): Promise<TrackFix[]> {
  const { chunk } = await database
    .selectNoFrom(selectChunk(range, CHUNK_FIX_COUNT).as('chunk'))
    .executeTakeFirstOrThrow();
  return unpackFixes(chunk);
}

/** Yields a range of any size, oldest first. PostgreSQL reads the next chunk while the caller processes one. */
export async function* readTrackChunks(
  database: Database,
  range: UnitRange,
): AsyncIterable<TrackFix[]> {
  let fixes = await readChunk(database, range);
  let lastFixOfFullChunk = fixes[CHUNK_FIX_COUNT - 1];
  while (lastFixOfFullChunk) {
    const from = new Date(lastFixOfFullChunk.timeMs + 1);
    const nextChunk = readChunk(database, { ...range, from });
    // Lets the query be sent. The race also handles a rejection that precedes the await below.
    await Promise.race([nextChunk, setImmediate()]);
    yield fixes;
    fixes = await nextChunk;
    lastFixOfFullChunk = fixes[CHUNK_FIX_COUNT - 1];
  }
  yield fixes;
}

export async function readTrackFixes(
  database: Database,
  range: UnitRange,
  onFix: (fix: TrackFix) => void,
): Promise<void> {
  for await (const fixes of readTrackChunks(database, range)) {
    fixes.forEach(fix => onFix(fix));
  }
}

/**
 * Fetches the start of many units' ranges in one statement. The returned function
 * streams one of `ranges` like `readTrackFixes`, and queries only for a long one.
 */
export async function prefetchTrackFixes(
  database: Database,
  ranges: UnitRange[],
) {
  const { rows } = await sql<{ unitId: string; chunk: Buffer }>`
    SELECT unit_id, ${selectChunk(RANGE_COLUMNS, PREFETCHED_FIX_COUNT)} AS chunk
    FROM unnest(
      ${ranges.map(range => range.companyId)}::uuid[],
      ${ranges.map(range => range.unitId)}::uuid[],
      ${ranges.map(range => range.from)}::timestamptz[],
      ${ranges.map(range => range.to)}::timestamptz[]
    ) AS ranges (company_id, unit_id, start_time, end_time)`.execute(database);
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
      await readTrackFixes(database, { ...range, from }, onFix);
    }
  };
}
