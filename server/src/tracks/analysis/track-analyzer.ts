import { MINUTE_MS, SECOND_MS } from '../../clock.ts';
import { MAX_PLAUSIBLE_SPEED_KMH } from '../../fixes/fix-rules.ts';
import { getDistanceM, getSpeedKmh } from '../../geometry/distance.ts';
import type { SharingPeriod } from '../../shifts/sharing-periods.ts';
import type { TimelineBreak, TrackSummary } from '../track-schemas.ts';
import { DrawnFixFilter } from './drawn-fix-filter.ts';
import { StopDetector } from './stop-detector.ts';
import { StopMerger } from './stop-merger.ts';
import type {
  Segment,
  TrackFix,
  TrackListener,
  Waypoint,
} from './track-types.ts';

const GAP_THRESHOLD_MS = 10 * MINUTE_MS;

export interface TrackAnalysis {
  summary: TrackSummary;
  firstWaypoint: Waypoint | undefined;
  lastWaypoint: Waypoint | undefined;
}

function measureSegment(from: Waypoint, to: Waypoint): Segment {
  const distanceM = getDistanceM(from, to);
  const durationMs = to.startMs - from.endMs;
  const isCounted =
    getSpeedKmh(distanceM, durationMs) <= MAX_PLAUSIBLE_SPEED_KMH;
  const isGap = durationMs > GAP_THRESHOLD_MS;
  return {
    type: isGap ? 'gap' : 'movement',
    from,
    to,
    distanceM: isCounted ? distanceM : 0,
    movingTimeMs: isCounted && !isGap ? durationMs : 0,
  };
}

/**
 * The one history algorithm (docs/tracking-rules.md), with no I/O. Fixes stream
 * through it in time order: DrawnFixFilter → StopDetector → StopMerger → segments.
 */
export class TrackAnalyzer {
  private readonly listener: TrackListener | undefined;
  private readonly filter: DrawnFixFilter;
  private readonly merger = new StopMerger(waypoint =>
    this.addWaypoint(waypoint),
  );
  private readonly detector = new StopDetector(this.merger);
  private period: SharingPeriod | undefined;
  /** Set when sharing was off since `lastWaypoint`. */
  private breakReason: TimelineBreak['reason'] | undefined;
  private firstWaypoint: Waypoint | undefined;
  private lastWaypoint: Waypoint | undefined;
  private distanceM = 0;
  private movingTimeMs = 0;
  private stopCount = 0;

  constructor(periods: SharingPeriod[], listener?: TrackListener) {
    this.listener = listener;
    this.filter = new DrawnFixFilter(periods, (fix, period) =>
      this.addDrawnFix(fix, period),
    );
  }

  addFix(fix: TrackFix): void {
    this.filter.addFix(fix);
  }

  finishAnalysis(): TrackAnalysis {
    this.filter.flushFixes();
    this.finishPeriod();
    return {
      summary: {
        distanceM: Math.round(this.distanceM),
        movingTimeS: Math.round(this.movingTimeMs / SECOND_MS),
        stopCount: this.stopCount,
      },
      firstWaypoint: this.firstWaypoint,
      lastWaypoint: this.lastWaypoint,
    };
  }

  private addDrawnFix(fix: TrackFix, period: SharingPeriod): void {
    if (this.period && this.period !== period) {
      this.finishPeriod();
      this.breakReason =
        this.period.shiftId === period.shiftId ? 'paused' : 'offShift';
    }
    this.period = period;
    this.detector.addFix(fix);
  }

  private finishPeriod(): void {
    this.detector.flushFixes();
    this.merger.flushWaypoints();
  }

  private addWaypoint(waypoint: Waypoint): void {
    if (this.lastWaypoint) {
      this.addSegment(this.lastWaypoint, waypoint);
    }
    if (waypoint.isStop) {
      this.stopCount += 1;
      this.listener?.addStop(waypoint);
    }
    this.firstWaypoint ??= waypoint;
    this.lastWaypoint = waypoint;
  }

  private addSegment(from: Waypoint, to: Waypoint): void {
    const segment = this.breakReason
      ? { type: this.breakReason, from, to, distanceM: 0, movingTimeMs: 0 }
      : measureSegment(from, to);
    this.breakReason = undefined;
    this.distanceM += segment.distanceM;
    this.movingTimeMs += segment.movingTimeMs;
    this.listener?.addSegment(segment);
  }
}
