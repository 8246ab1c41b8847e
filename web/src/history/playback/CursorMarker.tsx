import { useFormatters } from '@crewlight/client-core/format/formatters';
import type { DecodedTrack } from '@crewlight/client-core/history/decoded-track';
import {
  formatCursorLabel,
  type PlaybackCursor,
} from '@crewlight/client-core/history/playback-cursor';
import { CameraTarget } from '../../map/CameraTarget';
import { MapLabel } from '../../map/MapLabel';
import { MapMarker } from '../../map/MapMarker';
import { StatusBadge } from '../../units/StatusBadge';
import classes from '../TrackMarkers.module.css';

interface CursorMarkerProps {
  track: DecodedTrack;
  cursor: PlaybackCursor;
}

/** Marks the playback position and keeps it in view. During a stop, the stop's own marker is highlighted instead. */
export function CursorMarker({ track, cursor }: CursorMarkerProps) {
  const formatters = useFormatters();
  const periodType = track.periods[cursor.periodIndex]?.type;
  return (
    <>
      <CameraTarget point={cursor.point} />
      {periodType !== 'stop' && (
        <MapMarker point={cursor.point} zIndex={3}>
          <span className={classes.cursor}>
            <StatusBadge
              status={periodType === 'leg' ? 'moving' : 'offline'}
              headingDeg={cursor.fix?.headingDeg}
              size={24}
            />
          </span>
          <MapLabel side="top" tone="inverse">
            {formatCursorLabel(cursor, formatters)}
          </MapLabel>
        </MapMarker>
      )}
    </>
  );
}
