import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import type { SharingPeriod } from '../shifts/sharing-periods.ts';
import { DrawnFixFilter } from '../tracks/analysis/drawn-fix-filter.ts';
import { authorizeHistoryView } from '../tracks/history-access.ts';
import {
  listAccurateFixes,
  listFixes,
  type StoredFix,
} from './fix-repository.ts';
import type { FixPage, FixPageQuery } from './fix-schemas.ts';

/** An outlier is judged against the last drawn fix, which depends on the fixes before it in turn. */
const PRECEDING_FIX_COUNT = 32;

function getDrawnTimesMs(
  fixes: StoredFix[],
  periods: SharingPeriod[],
): Set<number> {
  const drawnTimesMs = new Set<number>();
  const filter = new DrawnFixFilter(periods, fix =>
    drawnTimesMs.add(fix.timeMs),
  );
  for (const fix of fixes) {
    filter.addFix({ ...fix, timeMs: fix.recordedAt.getTime() });
  }
  filter.flushFixes();
  return drawnTimesMs;
}

export async function listFixPage(
  context: AppContext,
  caller: Caller,
  unitId: string,
  { from, to, cursor, limit }: FixPageQuery,
): Promise<FixPage> {
  const { database } = context;
  const scope = await authorizeHistoryView(context, caller, unitId, {
    from,
    to,
  });
  const pageStart = cursor && cursor > from ? cursor : from;
  const storedFixes = await listFixes(
    database,
    { ...scope, from: pageStart },
    limit + 1,
  );
  const pageFixes = storedFixes.slice(0, limit);
  const nextPageStart = storedFixes[limit]?.recordedAt;

  // The page's neighbours decide whether a fix at its edge is an outlier.
  const [precedingFixes, followingFixes] = await Promise.all([
    listAccurateFixes(
      database,
      { ...scope, to: pageStart },
      'desc',
      PRECEDING_FIX_COUNT,
    ),
    listAccurateFixes(
      database,
      { ...scope, from: nextPageStart ?? to },
      'asc',
      1,
    ),
  ]);
  const drawnTimesMs = getDrawnTimesMs(
    [...precedingFixes.toReversed(), ...pageFixes, ...followingFixes],
    scope.periods,
  );
  return {
    fixes: pageFixes.map(fix => ({
      ...fix,
      isDrawn: drawnTimesMs.has(fix.recordedAt.getTime()),
    })),
    nextCursor: nextPageStart?.toISOString() ?? null,
  };
}
