import { MINUTE_MS } from '../../src/clock.ts';
import { getDistanceM } from '../../src/geometry/distance.ts';
import type { NumberRange, SeededRandom } from '../seeded-random.ts';
import type { DemoUnit } from './demo-units.ts';
import type { ServiceArea } from './service-area.ts';
import type { TrackBuilder } from './track-builder.ts';
import { LIVE_WORKDAY_OFFSET_MS, type Workday } from './workdays.ts';

const MIN_DRIVE_DISTANCE_M = 1_800;
/** With less time left than a drive and a stop take, a unit stays where it is. */
const MIN_REMAINING_TIME_MS = 20 * MINUTE_MS;
const REGULAR_VISIT_MINUTES: NumberRange = [35, 95];
const SHORT_VISIT_MINUTES: NumberRange = [14, 34];
/** Short, so that most driving units are moving at any moment. */
const LIVE_VISIT_MINUTES: NumberRange = [0.5, 6.5];

interface ItineraryContext {
  track: TrackBuilder;
  workday: Workday;
  serviceArea: ServiceArea;
  random: SeededRandom;
}

export function pickDurationMs(
  random: SeededRandom,
  rangeMinutes: NumberRange,
): number {
  return Math.round(random.nextFloat(...rangeMinutes) * MINUTE_MS);
}

function driveToNextCustomer({
  track,
  serviceArea,
  random,
}: ItineraryContext): void {
  const { customerSites } = serviceArea;
  const distantSites = customerSites.filter(
    site => getDistanceM(site, track.site) > MIN_DRIVE_DISTANCE_M,
  );
  track.driveTo(
    random.pickItem(distantSites.length > 0 ? distantSites : customerSites),
  );
}

/** Leaves the unit at a customer at `endMs`. */
function visitCustomersUntil(
  context: ItineraryContext,
  endMs: number,
  visitMinutes: NumberRange,
): void {
  const { track, random } = context;
  while (track.timeMs < endMs) {
    driveToNextCustomer(context);
    const departureMs = track.timeMs + pickDurationMs(random, visitMinutes);
    track.stayUntil(
      endMs - departureMs < MIN_REMAINING_TIME_MS ? endMs : departureMs,
    );
  }
}

export function buildRegularItinerary(context: ItineraryContext): void {
  const { track, workday, serviceArea, random } = context;
  track.stayUntil(track.timeMs + pickDurationMs(random, [8, 20]));
  visitCustomersUntil(
    context,
    workday.endMs - pickDurationMs(random, [30, 70]),
    REGULAR_VISIT_MINUTES,
  );
  track.driveTo(serviceArea.depot);
  track.stayUntil(track.timeMs + pickDurationMs(random, [7, 15]));
}

export function buildLiveItinerary(
  context: ItineraryContext,
  activity: DemoUnit['activity'],
): void {
  const { track, workday, serviceArea, random } = context;
  const visitCustomersUntilMinutesAgo = (ageMinutes: NumberRange) =>
    visitCustomersUntil(
      context,
      workday.startMs +
        LIVE_WORKDAY_OFFSET_MS -
        pickDurationMs(random, ageMinutes),
      SHORT_VISIT_MINUTES,
    );

  switch (activity) {
    case 'driving':
      visitCustomersUntilMinutesAgo([0.3, 2]);
      while (track.timeMs < workday.endMs) {
        driveToNextCustomer(context);
        track.stayUntil(
          track.timeMs + pickDurationMs(random, LIVE_VISIT_MINUTES),
        );
      }
      break;
    case 'atCustomer':
      visitCustomersUntilMinutesAgo([25, 45]);
      driveToNextCustomer(context);
      track.stayUntil(workday.endMs);
      break;
    case 'atDepot':
      visitCustomersUntilMinutesAgo([20, 40]);
      track.driveTo(serviceArea.depot);
      track.stayUntil(workday.endMs);
      break;
    case 'offShift':
      visitCustomersUntilMinutesAgo([12, 40]);
      break;
    case 'neverReported':
      break;
  }
}
