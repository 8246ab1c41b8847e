import { MINUTE_MS } from '@crewlight/client-core/format/durations';
import {
  METERS_PER_MILE,
  type DistanceUnit,
} from '@crewlight/client-core/format/quantity-formatters';
import type {
  DecodedTrack,
  LegPeriod,
} from '@crewlight/client-core/history/decoded-track';
import moment from 'moment-timezone';

/** 20 km/h or 20 mph, so that the axis has round labels. */
const SPEED_AXIS_STEPS_KMH: Record<DistanceUnit, number> = {
  kilometers: 20,
  miles: (20 * METERS_PER_MILE) / 1_000,
};
const DAY_MINUTES = 24 * 60;
const MAX_TICK_STEP_MINUTES = 14 * DAY_MINUTES;
const TICK_STEPS_MINUTES = [
  1,
  2,
  5,
  10,
  15,
  30,
  60,
  120,
  180,
  360,
  720,
  ...[1, 2, 4, 7].map(dayCount => dayCount * DAY_MINUTES),
];

interface TimeTick {
  timeMs: number;
  isMidnight: boolean;
}

/** Returns the position of `timeMs` on the time axis, from 0 to 100. */
export function getTimePct(
  { startMs, endMs }: DecodedTrack,
  timeMs: number,
): number {
  return (100 * (timeMs - startMs)) / (endMs - startMs);
}

function getLegs(track: DecodedTrack): LegPeriod[] {
  return track.periods.filter(period => period.type === 'leg');
}

export function getSpeedAxisMaxKmh(
  track: DecodedTrack,
  distanceUnit: DistanceUnit,
): number {
  const stepKmh = SPEED_AXIS_STEPS_KMH[distanceUnit];
  const peakKmh = getLegs(track)
    .flatMap(leg => leg.speedsKmh)
    .reduce((first, second) => Math.max(first, second), 1);
  return Math.ceil(peakKmh / stepKmh) * stepKmh;
}

/** Returns an SVG path in a 100 by 100 box, with one subpath per leg that starts and ends at speed 0. */
export function getSpeedPath(track: DecodedTrack, maxSpeedKmh: number): string {
  const formatVertex = (timeMs: number, speedKmh: number) =>
    `${getTimePct(track, timeMs).toFixed(3)} ${(100 - (100 * speedKmh) / maxSpeedKmh).toFixed(1)}`;
  return getLegs(track)
    .map(({ startMs, endMs, speedsKmh }) => {
      const intervalMs = (endMs - startMs) / speedsKmh.length;
      const vertices = speedsKmh.map((speedKmh, index) =>
        formatVertex(startMs + (index + 0.5) * intervalMs, speedKmh),
      );
      return `M${[formatVertex(startMs, 0), ...vertices, formatVertex(endMs, 0)].join('L')}`;
    })
    .join('');
}

/** Returns about `maxTickCount` or fewer round times of `timeZone` within `track`. */
export function getTimeTicks(
  { startMs, endMs }: DecodedTrack,
  maxTickCount: number,
  timeZone: string,
): TimeTick[] {
  const minStepMinutes = (endMs - startMs) / MINUTE_MS / maxTickCount;
  const stepMinutes =
    TICK_STEPS_MINUTES.find(step => step >= minStepMinutes) ??
    MAX_TICK_STEP_MINUTES;
  // Adding days keeps the ticks at midnight across a clock change.
  const step =
    stepMinutes >= DAY_MINUTES
      ? { days: stepMinutes / DAY_MINUTES }
      : { minutes: stepMinutes };

  const ticks: TimeTick[] = [];
  const time = moment.tz(startMs, timeZone).startOf('day');
  while (time.valueOf() <= endMs) {
    ticks.push({
      timeMs: time.valueOf(),
      isMidnight: time.hour() === 0 && time.minute() === 0,
    });
    time.add(step);
  }
  return ticks.filter(({ timeMs }) => timeMs >= startMs);
}
