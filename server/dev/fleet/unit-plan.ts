import { MINUTE_MS, SECOND_MS } from '../../src/clock.ts';
import { offsetCoordinates } from '../offset-coordinates.ts';
import {
  createSeededRandom,
  type NumberRange,
  type SeededRandom,
} from '../seeded-random.ts';
import { DEMO_UNITS, type DemoUnit } from './demo-units.ts';
import {
  buildLiveItinerary,
  buildRegularItinerary,
  pickDurationMs,
} from './itineraries.ts';
import type { ServiceArea } from './service-area.ts';
import {
  TrackBuilder,
  type SamplingIntervals,
  type TrackSample,
  type Visit,
} from './track-builder.ts';
import {
  containsTime,
  LIVE_WORKDAY_OFFSET_MS,
  type Period,
  type Workday,
} from './workdays.ts';

const ACCURACY_RANGES_M: Record<DemoUnit['source'], NumberRange> = {
  app: [5, 16],
  tracker: [4, 10],
  network: [180, 320],
};
const APPROXIMATE_ACCURACY_M = 800;
/** The position error on each axis, as a fraction of the accuracy. */
const MAX_ERROR_FRACTION = 0.2;
const SIGNAL_LOSS_PROBABILITY = 0.3;
const LUNCH_DURATION_MS = 30 * MINUTE_MS;

export interface PlannedFix extends TrackSample {
  accuracyM: number;
}

/** Everything that a unit reports on one workday. The period is its shift. */
export interface UnitPlan extends Period {
  unit: DemoUnit;
  workday: Workday;
  pauses: Period[];
  fixes: PlannedFix[];
  visits: Visit[];
}

interface Condition extends Period {
  kind: NonNullable<DemoUnit['condition']>['kind'];
}

/** Live units report often, so that their markers move smoothly. */
function getSamplingIntervals(
  { source }: DemoUnit,
  { isLive }: Workday,
): SamplingIntervals {
  if (source === 'network') {
    return { drivingMs: 8 * MINUTE_MS, stationaryMs: 8 * MINUTE_MS };
  }
  return {
    drivingMs: (isLive ? 4 : 8) * SECOND_MS,
    stationaryMs: (source === 'app' ? 1 : 3) * MINUTE_MS,
  };
}

function getLiveConditions(
  { condition }: DemoUnit,
  { startMs, endMs }: Workday,
): Condition[] {
  if (!condition) {
    return [];
  }
  const offsetMs = LIVE_WORKDAY_OFFSET_MS - condition.ageMinutes * MINUTE_MS;
  return [{ kind: condition.kind, startMs: startMs + offsetMs, endMs }];
}

/** A phone pauses for lunch, and on some days loses its signal around a departure. */
function pickRegularConditions(
  unit: DemoUnit,
  visits: Visit[],
  random: SeededRandom,
): Condition[] {
  const lunchIndex = Math.floor(visits.length / 2);
  const [previousVisit, lunchVisit] = visits.slice(lunchIndex - 1);
  if (unit.source !== 'app' || !previousVisit || !lunchVisit) {
    return [];
  }
  const lunchEndMs = lunchVisit.departureMs - MINUTE_MS;
  const lunch: Condition = {
    kind: 'paused',
    startMs: lunchEndMs - LUNCH_DURATION_MS,
    endMs: lunchEndMs,
  };
  const signalLoss: Condition = {
    kind: 'signalLost',
    startMs: previousVisit.departureMs - 10 * MINUTE_MS,
    endMs: previousVisit.departureMs + 2 * MINUTE_MS,
  };
  return random.nextBoolean(SIGNAL_LOSS_PROBABILITY)
    ? [lunch, signalLoss]
    : [lunch];
}

function buildTrack(
  unit: DemoUnit,
  workday: Workday,
  serviceArea: ServiceArea,
): TrackBuilder {
  const driverName = unit.source === 'tracker' ? unit.driverName : undefined;
  const random = createSeededRandom(
    `route ${driverName ?? unit.name} ${workday.startMs}`,
  );
  const startMs = workday.startMs + pickDurationMs(random, [0, 15]);
  const track = new TrackBuilder(
    serviceArea.depot,
    startMs,
    getSamplingIntervals(unit, workday),
  );
  const context = { track, workday, serviceArea, random };
  if (workday.isLive) {
    buildLiveItinerary(context, unit.activity);
  } else {
    buildRegularItinerary(context);
  }
  return track;
}

function addPositionError(
  sample: TrackSample,
  accuracyM: number,
  random: SeededRandom,
): PlannedFix {
  const maxErrorM = accuracyM * MAX_ERROR_FRACTION;
  const { lat, lon } = offsetCoordinates(sample, {
    eastM: random.nextFloat(-maxErrorM, maxErrorM),
    northM: random.nextFloat(-maxErrorM, maxErrorM),
  });
  const { timeMs, speedKmh, headingDeg } = sample;
  return { lat, lon, accuracyM, timeMs, speedKmh, headingDeg };
}

function planUnit(
  unit: DemoUnit,
  workday: Workday,
  serviceArea: ServiceArea,
): UnitPlan {
  const random = createSeededRandom(`device ${unit.name} ${workday.startMs}`);
  const { samples, visits, startMs, timeMs } = buildTrack(
    unit,
    workday,
    serviceArea,
  );
  const shift = { startMs, endMs: Math.min(timeMs, workday.endMs) };
  const conditions = workday.isLive
    ? getLiveConditions(unit, workday)
    : pickRegularConditions(unit, visits, random);

  const fixes = samples.flatMap(sample => {
    const kind = conditions.find(condition =>
      containsTime(condition, sample.timeMs),
    )?.kind;
    if (
      !containsTime(shift, sample.timeMs) ||
      kind === 'paused' ||
      kind === 'signalLost'
    ) {
      return [];
    }
    const accuracyM =
      kind === 'approximate'
        ? APPROXIMATE_ACCURACY_M
        : Math.round(random.nextFloat(...ACCURACY_RANGES_M[unit.source]));
    return addPositionError(sample, accuracyM, random);
  });
  const pauses = conditions.filter(
    condition =>
      condition.kind === 'paused' && containsTime(shift, condition.startMs),
  );
  return { ...shift, unit, workday, pauses, fixes, visits };
}

/** Deterministic, so a restarted server continues the same plans. An earlier `workday.endMs` only truncates them. */
export function planWorkday(
  workday: Workday,
  serviceArea: ServiceArea,
): UnitPlan[] {
  return DEMO_UNITS.filter(unit => unit.activity !== 'neverReported')
    .map(unit => planUnit(unit, workday, serviceArea))
    .filter(plan => plan.startMs < plan.endMs);
}
