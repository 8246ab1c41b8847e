import type { UnitStatus } from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import {
  getMarkedStops,
  type DecodedTrack,
  type TrackPeriod,
} from '@crewlight/client-core/history/decoded-track';
import type { PlaybackCursor } from '@crewlight/client-core/history/playback-cursor';
import {
  getGapLines,
  getPlayedLines,
  getSolidLines,
} from '@crewlight/client-core/history/track-lines';
import type { Playback } from '@crewlight/client-core/history/use-playback';
import {
  isInsideBounds,
  type MapViewport,
} from '@crewlight/client-core/map/camera';
import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import { STATUS_COLORS } from '@crewlight/client-core/units/unit-status';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { applyOpacity } from '../../components/map/color-opacity';
import { MapLine, MapMarker } from '../../components/map/MapShapes';
import { roundHeading, StatusBadge } from '../../components/units/StatusBadge';
import { createThemedStyles, useTheme } from '../../themes/theme';
import { EndpointSymbol, StopSymbol } from './TrackSymbols';

const LINE_WIDTH = 4;
/** With more stops in view, their numbers would hide the line, so they are drawn as dots. */
const MAX_NUMBERED_STOP_COUNT = 15;
const CURSOR_STATUSES: Record<TrackPeriod['type'], UnitStatus> = {
  leg: 'moving',
  stop: 'stopped',
  gap: 'offline',
  break: 'offline',
};

interface TrackShapesProps {
  track: DecodedTrack;
  /** Dims the line, so that the played part stands out. */
  isDimmed: boolean;
  hasStopNumbers: boolean;
  onSeek: (timeMs: number) => void;
}

const TrackShapes = memo(function TrackShapes({
  track,
  isDimmed,
  hasStopNumbers,
  onSeek,
}: TrackShapesProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const lineColor = applyOpacity(colors.statusMoving, isDimmed ? 0.45 : 1);
  return (
    <>
      {getGapLines(track.periods).map((points, index) => (
        <MapLine
          key={index}
          points={points}
          color={colors.statusOffline}
          width={2}
          isDashed
        />
      ))}
      {getSolidLines(track.periods).map((points, index) => (
        <MapLine
          key={index}
          points={points}
          color={lineColor}
          width={LINE_WIDTH}
        />
      ))}
      <MapMarker
        point={track.firstPosition}
        appearanceKey="start"
        accessibilityLabel={t('history.position.first', {
          time: formatTime(track.startMs),
        })}
      >
        <EndpointSymbol type="start" />
      </MapMarker>
      <MapMarker
        point={track.lastPosition}
        appearanceKey="end"
        accessibilityLabel={t('history.position.last', {
          time: formatTime(track.endMs),
        })}
      >
        <EndpointSymbol type="end" />
      </MapMarker>
      {getMarkedStops(track).map(({ stop, stopNumber, startMs }) => (
        <MapMarker
          key={stopNumber}
          point={stop}
          appearanceKey={`${stopNumber}:${hasStopNumbers}`}
          accessibilityLabel={t('history.stop', { number: stopNumber })}
          zIndex={1}
          onPress={() => onSeek(startMs)}
        >
          <View style={styles.stopTarget}>
            <View style={styles.stopOutline}>
              {hasStopNumbers ? (
                <StopSymbol stopNumber={stopNumber} />
              ) : (
                <View style={styles.stopDot} />
              )}
            </View>
          </View>
        </MapMarker>
      ))}
    </>
  );
});

function CursorShapes({
  track,
  cursor,
}: {
  track: DecodedTrack;
  cursor: PlaybackCursor;
}) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const status =
    CURSOR_STATUSES[track.periods[cursor.periodIndex]?.type ?? 'stop'];
  const headingDeg = roundHeading(cursor.fix?.headingDeg);
  return (
    <>
      {getPlayedLines(track, cursor).map((points, index) => (
        <MapLine
          key={index}
          points={points}
          color={colors.statusMoving}
          width={LINE_WIDTH}
        />
      ))}
      <MapMarker
        point={cursor.point}
        appearanceKey={`${status}:${headingDeg}`}
        accessibilityLabel={t('history.playback.cursor', {
          time: formatTime(cursor.timeMs),
        })}
        zIndex={2}
      >
        <View
          style={[
            styles.cursorHalo,
            {
              backgroundColor: applyOpacity(
                colors[STATUS_COLORS[status]],
                0.25,
              ),
            },
          ]}
        >
          <StatusBadge
            status={status}
            headingDeg={headingDeg}
            size={32}
            outlineColor="textPrimary"
          />
        </View>
      </MapMarker>
    </>
  );
}

interface TrackLayerProps {
  track: DecodedTrack;
  playback: Playback;
  viewport: MapViewport;
}

export function TrackLayer({ track, playback, viewport }: TrackLayerProps) {
  const { cursor, seekTo } = playback;
  const visibleStops = track.stops.filter(({ stop }) =>
    isInsideBounds(stop, viewport.bounds),
  );
  return (
    <>
      <TrackShapes
        track={track}
        isDimmed={cursor !== null}
        hasStopNumbers={visibleStops.length <= MAX_NUMBERED_STOP_COUNT}
        onSeek={seekTo}
      />
      {cursor && <CursorShapes track={track} cursor={cursor} />}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  stopTarget: { padding: 7 },
  stopOutline: {
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  stopDot: {
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.statusStopped,
  },
  cursorHalo: { padding: spacing.sm, borderRadius: radii.full },
}));
