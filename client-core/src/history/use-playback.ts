import { skipToken } from '@reduxjs/toolkit/query/react';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import { useDebouncedValue } from '../hooks/use-debounced-value';
import { useLoggedQuery } from '../privacy/use-logged-query';
import type { DecodedTrack } from './decoded-track';
import { fixWindowsApi, getWindowIndex, getWindowRange } from './fix-windows';
import {
  advancePlayback,
  getCursor,
  getNextFixTimeMs,
  getPreviousFixTimeMs,
} from './playback-cursor';

export const PLAYBACK_SPEEDS = [1, 4, 16] as const;
export type PlaybackSpeed = (typeof PLAYBACK_SPEEDS)[number];

const STEP_INTERVAL_MS = 200;
/** A drag across a long track requests only the window in which it stops. */
const WINDOW_DEBOUNCE_MS = 120;

type OptionalTrack = DecodedTrack | null | undefined;

function useWindowQuery(
  unitId: string,
  track: OptionalTrack,
  windowIndex: number,
) {
  const range = track && getWindowRange(track, windowIndex);
  return useLoggedQuery(
    fixWindowsApi.endpoints.listWindowFixes,
    range ? { unitId, ...range } : skipToken,
  );
}

/** Returns the fixes around `timeMs`, or undefined until they have loaded. */
function useFixesAround(
  unitId: string,
  track: OptionalTrack,
  timeMs: number,
  isPlaying: boolean,
) {
  const windowIndex = track ? getWindowIndex(track, timeMs) : 0;
  const requestedIndex = useDebouncedValue(windowIndex, WINDOW_DEBOUNCE_MS);
  const { currentData, error, isFetching, refetch } = useWindowQuery(
    unitId,
    track,
    requestedIndex,
  );
  // Prefetches the next window.
  useWindowQuery(unitId, isPlaying ? track : null, requestedIndex + 1);
  return {
    fixes: requestedIndex === windowIndex ? currentData : undefined,
    error: isFetching || currentData ? undefined : error,
    refetch,
  };
}

/** Moves a cursor through the fixes of `track`. Another track resets it; a longer one does not. */
export function usePlayback(unitId: string, track: OptionalTrack) {
  const { startMs = 0, endMs = 0 } = track ?? {};
  const [selectedTimeMs, setSelectedTimeMs] = useState<number | null>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [speed, setSpeed] = useState<PlaybackSpeed>(1);

  const trackKey = `${unitId}:${startMs}`;
  const [previousTrackKey, setPreviousTrackKey] = useState(trackKey);
  if (trackKey !== previousTrackKey) {
    setPreviousTrackKey(trackKey);
    setSelectedTimeMs(null);
    setIsPlaying(false);
  }

  const timeMs = Math.min(Math.max(selectedTimeMs ?? startMs, startMs), endMs);
  const { fixes, error, refetch } = useFixesAround(
    unitId,
    track,
    timeMs,
    isPlaying,
  );
  const hasCursor = selectedTimeMs !== null;
  const cursor = useMemo(
    () => (track && hasCursor ? getCursor(track, fixes ?? [], timeMs) : null),
    [hasCursor, track, fixes, timeMs],
  );

  const playStep = useEffectEvent(() => {
    if (error || timeMs >= endMs) {
      setIsPlaying(false);
    } else if (track && fixes) {
      setSelectedTimeMs(advancePlayback(track, fixes, timeMs, speed));
    }
  });
  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const timer = setInterval(() => playStep(), STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  const seekTo = useCallback((nextTimeMs: number) => {
    setIsPlaying(false);
    setSelectedTimeMs(Math.round(nextTimeMs));
  }, []);

  function seekToFix(getFixTimeMs: typeof getNextFixTimeMs) {
    if (track) {
      seekTo(getFixTimeMs(track, fixes ?? [], timeMs));
    }
  }

  function togglePlaying() {
    if (!isPlaying) {
      setSelectedTimeMs(timeMs < endMs ? timeMs : startMs);
    }
    if (error) {
      void refetch();
    }
    setIsPlaying(!isPlaying);
  }

  return {
    /** The start of the track until the user plays or seeks. */
    timeMs,
    /** Null until the user plays or seeks. */
    cursor,
    isPlaying,
    speed,
    /** Set when the fixes failed to load. Playing tries again. */
    error,
    setSpeed,
    seekTo,
    togglePlaying,
    stepForward: () => seekToFix(getNextFixTimeMs),
    stepBackward: () => seekToFix(getPreviousFixTimeMs),
  };
}

export type Playback = ReturnType<typeof usePlayback>;
