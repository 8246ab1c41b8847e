import { useFormatters } from '@crewlight/client-core/format/formatters';
import type { Point } from '@crewlight/client-core/geo/points';
import type {
  DecodedTrack,
  StopPeriod,
  TrackPeriod,
} from '@crewlight/client-core/history/decoded-track';
import type { TimelineRow } from '@crewlight/client-core/history/timeline-rows';
import { useIsMultiDay } from '@crewlight/client-core/history/use-is-multi-day';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMap } from 'react-map-gl/maplibre';
import { getLabelSides, type LabelSide } from '../map/label-layout';
import { MapLabel } from '../map/MapLabel';
import { MapMarker } from '../map/MapMarker';
import { useViewport } from '../map/use-viewport';
import classes from './TrackMarkers.module.css';
import { EndpointRing, StopNumber } from './TrackSymbols';
import { getVisibleStops } from './visible-stops';

const MARKER_SIZE_PX = 30;
/** With more markers, labels would hide the track. */
const MAX_LABELED_MARKER_COUNT = 16;

interface TrackMarker {
  /** The accessible name, which is unique in a track. */
  name: string;
  label: string;
  point: Point;
  timeMs: number;
  symbol: ReactNode;
  isActive?: boolean;
}

interface TrackMarkersProps {
  track: DecodedTrack;
  rows: TimelineRow[];
  isOngoing: boolean;
  activePeriod: TrackPeriod | undefined;
  onSeek: (timeMs: number) => void;
}

function useTrackMarkers({
  track,
  rows,
  isOngoing,
  activePeriod,
}: TrackMarkersProps): TrackMarker[] {
  const { t } = useTranslation();
  const { formatTime, formatShortDate, formatDateAndTime } = useFormatters();
  const isMultiDay = useIsMultiDay(track);
  const viewport = useViewport();

  function createStopMarker(period: StopPeriod): TrackMarker {
    const { stop, stopNumber, startMs, endMs } = period;
    return {
      name: t('history.stop', { number: stopNumber }),
      label: isMultiDay
        ? formatDateAndTime(startMs)
        : t('history.period', {
            start: formatTime(startMs),
            end: formatTime(endMs),
          }),
      point: stop,
      timeMs: startMs,
      symbol: <StopNumber stopNumber={stopNumber} />,
      isActive: period === activePeriod,
    };
  }

  function createEndpointMarker(
    kind: 'first' | 'last' | 'latest',
  ): TrackMarker {
    const point = kind === 'first' ? track.firstPosition : track.lastPosition;
    const timeMs = Date.parse(point.recordedAt);
    const label = t(`webConsole.history.endpoint.${kind}`, {
      time: isMultiDay ? formatShortDate(timeMs) : formatTime(timeMs),
    });
    return {
      name: label,
      label,
      point,
      timeMs,
      symbol: <EndpointRing type={kind === 'first' ? 'start' : 'end'} />,
    };
  }

  if (!viewport) {
    return [];
  }
  // The active stop goes first, so that no other stop covers it.
  const stops =
    activePeriod?.type === 'stop'
      ? [activePeriod, ...track.stops]
      : track.stops;
  const markers = getVisibleStops(stops, viewport).map(createStopMarker);
  if (rows[0]?.type === 'start') {
    markers.push(createEndpointMarker('first'));
  }
  if (rows.at(-1)?.type === 'end') {
    markers.push(createEndpointMarker(isOngoing ? 'latest' : 'last'));
  }
  return markers;
}

export const TrackMarkers = memo(function TrackMarkers(
  props: TrackMarkersProps,
) {
  const { current: map } = useMap();
  const markers = useTrackMarkers(props);
  // A label that points away from the center covers less of the track.
  const centerLon = map?.getCenter().lng ?? 0;
  const getSides = ({ lon }: Point): LabelSide[] =>
    lon < centerLon ? ['left', 'right'] : ['right', 'left'];
  const labeledMarkers =
    markers.length > MAX_LABELED_MARKER_COUNT ? [] : markers;
  const labelSides = getLabelSides(
    map,
    labeledMarkers,
    MARKER_SIZE_PX,
    getSides,
  );

  return markers.map(
    ({ name, label, point, timeMs, symbol, isActive }, index) => (
      <MapMarker key={name} point={point} zIndex={isActive ? 2 : 0}>
        {/* Not a tab stop: the timeline offers the same selection. */}
        <button
          type="button"
          tabIndex={-1}
          className={classes.marker}
          aria-label={name}
          data-active={isActive}
          onClick={() => props.onSeek(timeMs)}
        >
          {symbol}
        </button>
        {(isActive || labelSides[index]) && (
          <MapLabel
            side={labelSides[index]}
            tone={isActive ? 'inverse' : 'neutral'}
          >
            {label}
          </MapLabel>
        )}
      </MapMarker>
    ),
  );
});
