import { HOUR_MS } from '../../clock.ts';
import {
  isApproximate,
  MAX_PLAUSIBLE_SPEED_KMH,
} from '../../fixes/fix-rules.ts';
import { isWithinDistance } from '../../geometry/distance.ts';
import {
  findSharingPeriod,
  isInPeriod,
  type SharingPeriod,
} from '../../shifts/sharing-periods.ts';
import type { TrackFix } from './track-types.ts';

type DrawnFixListener = (fix: TrackFix, period: SharingPeriod) => void;

function isJump(from: TrackFix, to: TrackFix): boolean {
  const durationH = (to.timeMs - from.timeMs) / HOUR_MS;
  const maxDistanceM = MAX_PLAUSIBLE_SPEED_KMH * durationH * 1_000;
  return !isWithinDistance(from, to, maxDistanceM);
}

function isOutlier(previous: TrackFix, fix: TrackFix, next: TrackFix): boolean {
  return isJump(previous, fix) && isJump(fix, next) && !isJump(previous, next);
}

/** Drops approximate fixes, single outliers and fixes outside the sharing periods. */
export class DrawnFixFilter {
  private readonly periods: SharingPeriod[];
  private readonly onDrawnFix: DrawnFixListener;
  private period: SharingPeriod | undefined;
  private lastDrawnFix: TrackFix | undefined;
  /** Held back until the next fix shows whether it is an outlier. */
  private pendingFix: TrackFix | undefined;

  constructor(periods: SharingPeriod[], onDrawnFix: DrawnFixListener) {
    this.periods = periods;
    this.onDrawnFix = onDrawnFix;
  }

  addFix(fix: TrackFix): void {
    if (isApproximate(fix)) {
      return;
    }
    if (!this.period || !isInPeriod(this.period, fix.timeMs)) {
      this.flushFixes();
      this.period = findSharingPeriod(this.periods, fix.timeMs);
    }
    const { lastDrawnFix, pendingFix } = this;
    if (
      !lastDrawnFix ||
      !pendingFix ||
      !isOutlier(lastDrawnFix, pendingFix, fix)
    ) {
      this.emitPendingFix();
    }
    this.pendingFix = fix;
  }

  flushFixes(): void {
    this.emitPendingFix();
    this.pendingFix = undefined;
    this.lastDrawnFix = undefined;
  }

  private emitPendingFix(): void {
    if (this.pendingFix && this.period) {
      this.lastDrawnFix = this.pendingFix;
      this.onDrawnFix(this.pendingFix, this.period);
    }
  }
}
