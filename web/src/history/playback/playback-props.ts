import type { DecodedTrack } from '@crewlight/client-core/history/decoded-track';
import type { Playback } from '@crewlight/client-core/history/use-playback';

export interface PlaybackProps {
  track: DecodedTrack;
  playback: Playback;
}
