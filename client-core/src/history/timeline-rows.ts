import type { TFunction } from 'i18next';
import type { TrackPosition, TrackStop } from '../api/generated-api';
import { SECOND_MS } from '../format/durations';
import type { Formatters } from '../format/formatters';
import { formatCoordinates, joinDetails } from '../format/text';
import { formatShortAddress } from '../geo/address-text';
import type { Point } from '../geo/points';
import type { DecodedTrack, StopPeriod, TrackPeriod } from './decoded-track';

export interface TimelineRow {
  key: string;
  type: TrackPeriod['type'] | 'start' | 'end';
  /** Where playback moves when the row is selected. */
  startMs: number;
  /** What the map shows when the row is selected. */
  points: Point[];
  title: string;
  subtitle?: string;
  /** A stop's duration, or the times of a gap or a break. */
  detail?: string;
  stopNumber?: number;
  /** Set on the first row of each day, when the track spans several. */
  dayLabel?: string;
}

interface TimelineContext {
  t: TFunction;
  formatters: Formatters;
  /** True while more fixes can follow the last one. */
  isOngoing: boolean;
}

type RowText = Pick<
  TimelineRow,
  'title' | 'subtitle' | 'detail' | 'stopNumber'
>;

export function formatLocation(
  location: TrackPosition | TrackStop,
  t: TFunction,
): string {
  return location.address
    ? formatShortAddress(t, location.address)
    : formatCoordinates(location);
}

/** Adds the day when the period ends on another day than it starts. */
function formatEndTime(
  { startMs, endMs }: TrackPeriod,
  formatters: Formatters,
): string {
  return formatters.isSameDay(startMs, endMs)
    ? formatters.formatTime(endMs)
    : formatters.formatInlineDayAndTime(endMs);
}

function formatStopTimes(
  period: StopPeriod,
  { t, formatters }: TimelineContext,
): string {
  return joinDetails(
    t('history.arrived', { time: formatters.formatTime(period.startMs) }),
    t(period.stop.hasDeparted ? 'history.left' : 'history.lastSeen', {
      time: formatEndTime(period, formatters),
    }),
  );
}

function describePeriod(
  period: TrackPeriod,
  context: TimelineContext,
): RowText {
  const { t, formatters } = context;
  const duration = formatters.formatDuration(
    (period.endMs - period.startMs) / SECOND_MS,
  );
  if (period.type === 'leg') {
    return {
      title: joinDetails(formatters.formatDistance(period.distanceM), duration),
    };
  }
  if (period.type === 'stop') {
    return {
      title: formatLocation(period.stop, t),
      subtitle: formatStopTimes(period, context),
      detail: duration,
      stopNumber: period.stopNumber,
    };
  }
  return {
    title: t(
      `history.interruption.${period.type === 'gap' ? 'gap' : period.reason}`,
      { duration },
    ),
    detail: t('history.period', {
      start: formatters.formatTime(period.startMs),
      end: formatters.formatTime(period.endMs),
    }),
  };
}

function createPeriodRow(
  period: TrackPeriod,
  context: TimelineContext,
): TimelineRow {
  const { type, startMs, points } = period;
  return {
    key: `${type}:${startMs}`,
    type,
    startMs,
    points,
    ...describePeriod(period, context),
  };
}

function createEndpointRow(
  type: 'start' | 'end',
  position: TrackPosition,
  context: TimelineContext,
): TimelineRow {
  const { t, formatters, isOngoing } = context;
  const endName = isOngoing ? 'latest' : 'last';
  return {
    key: type,
    type,
    startMs: Date.parse(position.recordedAt),
    points: [position],
    title: formatLocation(position, t),
    subtitle: t(`history.position.${type === 'start' ? 'first' : endName}`, {
      time: formatters.formatTime(position.recordedAt),
    }),
  };
}

function addDayLabels(
  rows: TimelineRow[],
  formatters: Formatters,
): TimelineRow[] {
  const dayLabels = rows.map(({ startMs }) => formatters.formatDay(startMs));
  if (dayLabels[0] === dayLabels.at(-1)) {
    return rows;
  }
  return rows.map((row, index) =>
    dayLabels[index] === dayLabels[index - 1]
      ? row
      : { ...row, dayLabel: dayLabels[index] },
  );
}

/** Returns one row per period. The first and last position get a row unless a stop holds them. */
export function buildTimelineRows(
  track: DecodedTrack,
  context: TimelineContext,
): TimelineRow[] {
  const { periods, firstPosition, lastPosition } = track;
  const rows = periods.map(period => createPeriodRow(period, context));
  if (periods[0] && periods[0].type !== 'stop') {
    rows.unshift(createEndpointRow('start', firstPosition, context));
  }
  if (periods.at(-1)?.type !== 'stop') {
    rows.push(createEndpointRow('end', lastPosition, context));
  }
  return addDayLabels(rows, context.formatters);
}

/** Returns the index of the last row that starts up to `timeMs`. */
export function findRowIndex(
  rows: readonly TimelineRow[],
  timeMs: number,
): number {
  const nextIndex = rows.findIndex(({ startMs }) => startMs > timeMs);
  return (nextIndex === -1 ? rows.length : nextIndex) - 1;
}
