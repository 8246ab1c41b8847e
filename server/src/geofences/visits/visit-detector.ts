import { MINUTE_MS } from '../../clock.ts';
import { isApproximate, isInFuture } from '../../fixes/fix-rules.ts';
import {
  findSharingPeriod,
  type SharingPeriod,
} from '../../shifts/sharing-periods.ts';
import type { TrackFix } from '../../tracks/analysis/track-types.ts';
import type { GeofenceIndex } from '../geofence-index.ts';

/** A shorter stay is a unit that passes through. */
const MIN_VISIT_DURATION_MS = MINUTE_MS;
/** A unit that has entered is present up to this distance, plus the fix's accuracy, beyond the edge. */
const EXIT_MARGIN_M = 30;
/** A fix beyond the margin ends a visit only this long after the unit was last present. */
const EXIT_DELAY_MS = 2 * MINUTE_MS;

/**
 * A stay that is still too short to be stored began less than this long before
 * the last fix, so replaying this period restores the detector's whole state.
 */
export const REPLAY_PERIOD_MS = MIN_VISIT_DURATION_MS + EXIT_DELAY_MS;

export interface Stay {
  geofenceId: string;
  arrivedMs: number;
  lastSeenMs: number;
}

export interface DetectedVisit extends Stay {
  /** `interrupted`: sharing ended, or the geofence was archived, while the unit was present. */
  state: 'open' | 'left' | 'interrupted';
}

interface OpenStay extends Stay {
  period: SharingPeriod | undefined;
}

/** A phone's clock can be ahead, so an end that it reported can be slightly after `now`. */
function hasEnded(period: SharingPeriod | undefined, now: Date): boolean {
  return (
    !period ||
    (Number.isFinite(period.endMs) && !isInFuture(new Date(period.endMs), now))
  );
}

/** The visit algorithm (docs/sites-and-alerts.md), with no I/O. One unit's fixes stream through it in time order. */
export class VisitDetector {
  private readonly index: GeofenceIndex;
  private readonly periods: SharingPeriod[];
  private readonly openStaysByGeofenceId = new Map<string, OpenStay>();
  private readonly visits: DetectedVisit[] = [];

  /** `initialStays` are the stays that began before the first fix. */
  constructor(
    index: GeofenceIndex,
    periods: SharingPeriod[],
    initialStays: Stay[] = [],
  ) {
    this.index = index;
    this.periods = periods;
    for (const stay of initialStays) {
      const period = findSharingPeriod(periods, stay.lastSeenMs);
      this.openStaysByGeofenceId.set(stay.geofenceId, { ...stay, period });
    }
  }

  addFix(fix: TrackFix): void {
    const { timeMs } = fix;
    const period = findSharingPeriod(this.periods, timeMs);
    if (!period || isApproximate(fix)) {
      return;
    }
    for (const stay of this.openStaysByGeofenceId.values()) {
      this.advanceStay(stay, fix, period);
    }
    for (const geofenceId of this.index.findContainingIds(fix)) {
      if (!this.openStaysByGeofenceId.has(geofenceId)) {
        this.openStaysByGeofenceId.set(geofenceId, {
          geofenceId,
          arrivedMs: timeMs,
          lastSeenMs: timeMs,
          period,
        });
      }
    }
  }

  /** Returns the visits. Those of one geofence are in time order. */
  finishDetection(now: Date): DetectedVisit[] {
    for (const stay of this.openStaysByGeofenceId.values()) {
      const isInterrupted =
        hasEnded(stay.period, now) ||
        !this.index.findCurrentBoundary(stay.geofenceId);
      this.finishStay(stay, isInterrupted ? 'interrupted' : 'open');
    }
    return this.visits;
  }

  private advanceStay(
    stay: OpenStay,
    fix: TrackFix,
    period: SharingPeriod,
  ): void {
    const marginM = EXIT_MARGIN_M + fix.accuracyM;
    if (stay.period !== period) {
      this.finishStay(stay, 'interrupted');
    } else if (this.index.isWithinMargin(stay.geofenceId, fix, marginM)) {
      stay.lastSeenMs = fix.timeMs;
    } else if (fix.timeMs - stay.lastSeenMs >= EXIT_DELAY_MS) {
      this.finishStay(stay, 'left');
    }
  }

  private finishStay(
    { geofenceId, arrivedMs, lastSeenMs }: Stay,
    state: DetectedVisit['state'],
  ): void {
    this.openStaysByGeofenceId.delete(geofenceId);
    if (lastSeenMs - arrivedMs >= MIN_VISIT_DURATION_MS) {
      this.visits.push({ geofenceId, arrivedMs, lastSeenMs, state });
    }
  }
}
