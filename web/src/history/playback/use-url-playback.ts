import type { DecodedTrack } from '@crewlight/client-core/history/decoded-track';
import {
  usePlayback,
  type Playback,
} from '@crewlight/client-core/history/use-playback';
import { useEffect, useState } from 'react';
import { useUrlParams } from '../../hooks/use-url-params';

const URL_WRITE_DELAY_MS = 300;

/** Playback whose position is in the `time` query parameter whenever it rests. */
export function useUrlPlayback(unitId: string, track: DecodedTrack): Playback {
  const [params, updateParams] = useUrlParams();
  const [initialTimeMs] = useState(() => Date.parse(params.get('time') ?? ''));
  const playback = usePlayback(unitId, track);
  const { seekTo } = playback;
  const cursorTimeMs = playback.cursor?.timeMs;

  useEffect(() => {
    if (!Number.isNaN(initialTimeMs)) {
      seekTo(initialTimeMs);
    }
  }, [initialTimeMs, seekTo]);

  useEffect(() => {
    if (cursorTimeMs === undefined) {
      return;
    }
    const timer = setTimeout(
      () => updateParams({ time: new Date(cursorTimeMs).toISOString() }),
      URL_WRITE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [cursorTimeMs, updateParams]);

  return playback;
}
