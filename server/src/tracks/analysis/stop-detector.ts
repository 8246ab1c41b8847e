import { MINUTE_MS } from '../../clock.ts';
import { getDistanceM } from '../../geometry/distance.ts';
import type { TrackFix } from './track-types.ts';

export const STOP_RADIUS_M = 100;
const MIN_STOP_DURATION_MS = 5 * MINUTE_MS;

export interface StopListener {
  addStopFixes(fixes: TrackFix[]): void;
  addMovingFix(fix: TrackFix): void;
}

/** Splits fixes into moving fixes and stops: sequences within STOP_RADIUS_M of their first fix that span MIN_STOP_DURATION_MS. */
export class StopDetector {
  private readonly listener: StopListener;
  private readonly pendingFixes: TrackFix[] = [];
  /** How many of `pendingFixes` are known to be within the radius of the first. */
  private sequenceLength = 1;

  constructor(listener: StopListener) {
    this.listener = listener;
  }

  addFix(fix: TrackFix): void {
    this.pendingFixes.push(fix);
    while (this.sequenceLength < this.pendingFixes.length) {
      if (this.isNextFixInRadius()) {
        this.sequenceLength += 1;
      } else {
        this.endSequence();
      }
    }
  }

  flushFixes(): void {
    while (this.pendingFixes.length > 0) {
      this.endSequence();
    }
  }

  private isNextFixInRadius(): boolean {
    const firstFix = this.pendingFixes[0];
    const nextFix = this.pendingFixes[this.sequenceLength];
    return (
      firstFix !== undefined &&
      nextFix !== undefined &&
      getDistanceM(firstFix, nextFix) <= STOP_RADIUS_M
    );
  }

  /** Resumes after a stop's last fix, or retries from the second fix of a shorter sequence. */
  private endSequence(): void {
    const firstFix = this.pendingFixes[0];
    const lastFix = this.pendingFixes[this.sequenceLength - 1];
    if (!firstFix || !lastFix) {
      return;
    }
    if (lastFix.timeMs - firstFix.timeMs >= MIN_STOP_DURATION_MS) {
      this.listener.addStopFixes(
        this.pendingFixes.splice(0, this.sequenceLength),
      );
    } else {
      this.pendingFixes.shift();
      this.listener.addMovingFix(firstFix);
    }
    this.sequenceLength = 1;
  }
}
