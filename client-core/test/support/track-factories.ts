import { encode } from '@googlemaps/polyline-codec';
import type { Track } from '../../src/api/generated-api';
import { MINUTE_MS } from '../../src/format/durations';
import { buildFix, getOffsetPoint } from './unit-factories';

const START_MS = Date.parse('2026-01-12T08:00:00Z');

/** Minutes after 08:00 UTC, and meters north of ORIGIN, of the sample track's fixes. */
const SAMPLE_OFFSETS = [
  [0, 0],
  [1, 500],
  [2, 1_000],
  [22, 1_000],
  [42, 3_000],
  [43, 3_500],
];

export const getTimeMs = (minuteOffset: number) =>
  START_MS + minuteOffset * MINUTE_MS;

const getTime = (minuteOffset: number) =>
  new Date(getTimeMs(minuteOffset)).toISOString();

export function buildPeriod(startMinute: number, endMinute: number) {
  return {
    startedAt: getTime(startMinute),
    endedAt: getTime(endMinute),
    durationS: (endMinute - startMinute) * 60,
  };
}

export function buildPosition(minuteOffset: number, northM: number) {
  return {
    ...getOffsetPoint(northM),
    address: null,
    recordedAt: getTime(minuteOffset),
  };
}

function buildAddress(name: string) {
  return {
    name,
    settlement: 'Veldmark',
    formattedAddress: `${name}, Veldmark`,
    precision: 'house' as const,
  };
}

export function buildLine(startM: number, endM: number) {
  const points = [getOffsetPoint(startM), getOffsetPoint(endM)];
  return {
    distanceM: endM - startM,
    encodedLine: encode(points.map(({ lat, lon }) => [lat, lon])),
  };
}

/** A leg from 08:00, a stop from 08:02, a gap from 08:22, and a leg from 08:42 to 08:43. */
export function buildSampleTrack(overrides: Partial<Track> = {}): Track {
  return {
    summary: { distanceM: 3_500, movingTimeS: 180, stopCount: 1 },
    stops: [
      {
        ...buildPeriod(2, 22),
        ...getOffsetPoint(1_000),
        address: buildAddress('Markt 5'),
        hasDeparted: false,
      },
    ],
    timeline: [
      {
        type: 'leg',
        ...buildPeriod(0, 2),
        ...buildLine(0, 1_000),
        speedsKmh: [30],
      },
      { type: 'stop', stopIndex: 0 },
      { type: 'gap', ...buildPeriod(22, 42), ...buildLine(1_000, 3_000) },
      {
        type: 'leg',
        ...buildPeriod(42, 43),
        ...buildLine(3_000, 3_500),
        speedsKmh: [30],
      },
    ],
    firstPosition: buildPosition(0, 0),
    lastPosition: buildPosition(43, 3_500),
    ...overrides,
  };
}

export function buildSampleFixes() {
  return SAMPLE_OFFSETS.map(([minuteOffset, northM]) =>
    buildFix({
      ...getOffsetPoint(northM),
      recordedAt: getTime(minuteOffset),
      speedKmh: 30,
    }),
  );
}
