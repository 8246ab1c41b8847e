import type { DecodedTrack } from '@crewlight/client-core/history/decoded-track';
import type { PlaybackCursor } from '@crewlight/client-core/history/playback-cursor';
import {
  getGapLines,
  getPlayedLines,
  getSolidLines,
} from '@crewlight/client-core/history/track-lines';
import { useMemo } from 'react';
import { MapLines } from '../map/MapLines';

interface TrackLinesProps {
  track: DecodedTrack;
  cursor: PlaybackCursor | null;
}

export function TrackLines({ track, cursor }: TrackLinesProps) {
  const solidLines = useMemo(() => getSolidLines(track.periods), [track]);
  const gapLines = useMemo(() => getGapLines(track.periods), [track]);
  const playedLines = useMemo(
    () => (cursor ? getPlayedLines(track, cursor) : []),
    [track, cursor],
  );
  return (
    <>
      <MapLines paths={gapLines} colorName="warning" isDashed />
      <MapLines paths={solidLines} opacity={cursor ? 0.45 : 1} />
      <MapLines paths={playedLines} />
    </>
  );
}
