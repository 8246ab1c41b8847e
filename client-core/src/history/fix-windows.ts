import { api, type Fix, type FixPage } from '../api/generated-api';
import { HOUR_MS, MINUTE_MS } from '../format/durations';
import type { DecodedTrack } from './decoded-track';
import type { HistoryRange } from './history-range';

const WINDOW_DURATION_MS = 4 * HOUR_MS;
/** Fixes of a leg are at most this far apart, so a window holds both neighbors of any time in it. */
const WINDOW_OVERLAP_MS = 10 * MINUTE_MS;
const PAGE_SIZE = 5_000;

export interface PlaybackFix extends Pick<
  Fix,
  'lat' | 'lon' | 'accuracyM' | 'speedKmh' | 'headingDeg' | 'batteryPct'
> {
  timeMs: number;
}

/** Playback loads a track's fixes one window at a time: 31 days can hold millions. */
export function getWindowIndex(track: DecodedTrack, timeMs: number): number {
  return Math.floor((timeMs - track.startMs) / WINDOW_DURATION_MS);
}

/** Returns null for a window after the end of `track`. */
export function getWindowRange(
  track: DecodedTrack,
  windowIndex: number,
): HistoryRange | null {
  const startMs = track.startMs + windowIndex * WINDOW_DURATION_MS;
  if (startMs > track.endMs) {
    return null;
  }
  const fromMs = Math.max(startMs - WINDOW_OVERLAP_MS, track.startMs);
  const lastMs = Math.min(
    startMs + WINDOW_DURATION_MS + WINDOW_OVERLAP_MS,
    track.endMs,
  );
  return {
    from: new Date(fromMs).toISOString(),
    to: new Date(lastMs + 1).toISOString(),
  };
}

function toPlaybackFix({
  lat,
  lon,
  accuracyM,
  speedKmh,
  headingDeg,
  batteryPct,
  recordedAt,
}: Fix): PlaybackFix {
  return {
    lat,
    lon,
    accuracyM,
    speedKmh,
    headingDeg,
    batteryPct,
    timeMs: Date.parse(recordedAt),
  };
}

export const fixWindowsApi = api.injectEndpoints({
  endpoints: build => ({
    /** Reads every page of `listFixes` in the range, and keeps the drawn fixes. */
    listWindowFixes: build.query<
      PlaybackFix[],
      HistoryRange & { unitId: string }
    >({
      async queryFn({ unitId, from, to }, _queryApi, _extraOptions, sendQuery) {
        const fixes: PlaybackFix[] = [];
        let cursor: string | undefined;
        do {
          const { data, error } = await sendQuery({
            url: `/units/${encodeURIComponent(unitId)}/fixes`,
            params: { from, to, cursor, limit: PAGE_SIZE },
          });
          if (error) {
            return { error };
          }
          const page = data as FixPage;
          fixes.push(
            ...page.fixes.filter(({ isDrawn }) => isDrawn).map(toPlaybackFix),
          );
          cursor = page.nextCursor ?? undefined;
        } while (cursor);
        return { data: fixes };
      },
      providesTags: ['Tracks'],
      keepUnusedDataFor: 60,
    }),
  }),
});
