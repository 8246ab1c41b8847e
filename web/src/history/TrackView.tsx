import type { DecodedTrack } from '@crewlight/client-core/history/decoded-track';
import { useTimelineRows } from '@crewlight/client-core/history/use-timeline-rows';
import { getBounds } from '@crewlight/client-core/map/camera';
import { Box } from '@mantine/core';
import { GeofenceLayer } from '../geofences/GeofenceLayer';
import { BaseMap } from '../map/BaseMap';
import { useUrlCamera } from '../map/use-url-camera';
import { HistoryLayout } from './HistoryLayout';
import { CursorMarker } from './playback/CursorMarker';
import { PlaybackBar } from './playback/PlaybackBar';
import { useUrlPlayback } from './playback/use-url-playback';
import { Timeline } from './Timeline';
import { TrackLines } from './TrackLines';
import { TrackMarkers } from './TrackMarkers';
import { TrackTotals } from './TrackTotals';

interface TrackViewProps {
  unitId: string;
  track: DecodedTrack;
  isOngoing: boolean;
}

/** The timeline, the map and the speed chart share one playback position. */
export function TrackView({ unitId, track, isOngoing }: TrackViewProps) {
  const playback = useUrlPlayback(unitId, track);
  const rows = useTimelineRows(track, isOngoing);
  const cameraProps = useUrlCamera();
  const { cursor, seekTo } = playback;

  const map = (
    <>
      <BaseMap
        {...cameraProps}
        getContentBounds={() => getBounds(track.points)}
      >
        <GeofenceLayer />
        <TrackLines track={track} cursor={cursor} />
        <TrackMarkers
          track={track}
          rows={rows}
          isOngoing={isOngoing}
          activePeriod={cursor ? track.periods[cursor.periodIndex] : undefined}
          onSeek={seekTo}
        />
        {cursor && <CursorMarker track={track} cursor={cursor} />}
      </BaseMap>
      {track.endMs > track.startMs && (
        <PlaybackBar track={track} playback={playback} />
      )}
    </>
  );

  return (
    <HistoryLayout map={map}>
      <Box px="lg">
        <TrackTotals summary={track.summary} />
      </Box>
      <Timeline track={track} rows={rows} cursor={cursor} onSeek={seekTo} />
    </HistoryLayout>
  );
}
