import { MINUTE_MS } from '../../clock.ts';
import { isWithinDistance } from '../../geometry/distance.ts';
import { StopBuilder } from './stop-builder.ts';
import type { TrackFix } from './track-types.ts';

export const STOP_RADIUS_M = 100;
const MIN_STOP_DURATION_MS = 5 * MINUTE_MS;

export interface StopListener {
  addStop(stop: StopBuilder): void;
  addMovingFix(fix: TrackFix): void;
}

function isInRadius(firstFix: TrackFix, fix: TrackFix): boolean {
  return isWithinDistance(firstFix, fix, STOP_RADIUS_M);
}

/** Splits fixes into moving fixes and stops: sequences within STOP_RADIUS_M of their first fix that span MIN_STOP_DURATION_MS. */
export class StopDetector {
  private readonly listener: StopListener;
  /** The current sequence, until it is long enough to become `stop`. */
  private readonly sequence: TrackFix[] = [];
  private stop: { firstFix: TrackFix; builder: StopBuilder } | undefined;

  constructor(listener: StopListener) {
    this.listener = listener;
  }

  addFix(fix: TrackFix): void {
    if (this.stop && isInRadius(this.stop.firstFix, fix)) {
      this.stop.builder.addFix(fix);
      return;
    }
    this.flushStop();
    const firstFix = this.extendSequence(fix);
    if (fix.timeMs - firstFix.timeMs >= MIN_STOP_DURATION_MS) {
      this.stop = {
        firstFix,
        builder: new StopBuilder(this.sequence.splice(0)),
      };
    }
  }

  flushFixes(): void {
    this.flushStop();
    for (const fix of this.sequence.splice(0)) {
      this.listener.addMovingFix(fix);
    }
  }

  private flushStop(): void {
    if (this.stop) {
      this.listener.addStop(this.stop.builder);
      this.stop = undefined;
    }
  }

  /** Retries from the second fix until all are in the radius of the first, which it returns. */
  private extendSequence(fix: TrackFix): TrackFix {
    const { sequence } = this;
    sequence.push(fix);
    let firstFix = sequence[0] ?? fix;
    let areAllInRadius = isInRadius(firstFix, fix);
    while (!areAllInRadius) {
      sequence.shift();
      this.listener.addMovingFix(firstFix);
      firstFix = sequence[0] ?? fix;
      areAllInRadius = this.isSequenceInRadius(firstFix);
    }
    return firstFix;
  }

  /** Searches from the newest fix, which is the likeliest to be outside. */
  private isSequenceInRadius(firstFix: TrackFix): boolean {
    return !this.sequence.findLast(fix => !isInRadius(firstFix, fix));
  }
}
