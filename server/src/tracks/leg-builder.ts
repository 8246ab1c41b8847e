import { MINUTE_MS } from '../clock.ts';
import { getSpeedKmh } from '../geometry/distance.ts';
import { SimplifiedLine } from '../geometry/simplified-line.ts';
import { STOP_RADIUS_M } from './analysis/stop-detector.ts';
import type { Segment, Waypoint } from './analysis/track-types.ts';
import { toPeriod } from './time-range.ts';
import type { TimelineLeg } from './track-schemas.ts';

/** Returns the rounded maximum of each of `groupCount` consecutive groups of `values`. */
function getGroupMaxima(values: number[], groupCount: number): number[] {
  const maxima: number[] = [];
  values.forEach((value, index) => {
    const groupIndex = Math.floor((index * groupCount) / values.length);
    maxima[groupIndex] = Math.max(maxima[groupIndex] ?? 0, Math.round(value));
  });
  return maxima;
}

/**
 * A stop starts at its first fix, up to STOP_RADIUS_M short of its position, so the
 * derived speed into it is too high. The previous speed applies where that margin allows it.
 */
function getSegmentSpeedKmh({ from, to, distanceM }: Segment): number {
  const durationMs = to.startMs - from.endMs;
  const derivedSpeedKmh = getSpeedKmh(distanceM, durationMs);
  if (!to.isStop || from.speedKmh === null) {
    return to.speedKmh ?? derivedSpeedKmh;
  }
  const minSpeedKmh = getSpeedKmh(distanceM - STOP_RADIUS_M, durationMs);
  return Math.min(Math.max(from.speedKmh, minSpeedKmh), derivedSpeedKmh);
}

/** Collects consecutive movement segments into one timeline leg. */
export class LegBuilder {
  private readonly line: SimplifiedLine;
  private readonly peakSpeedsByMinute: number[] = [];
  private readonly startMs: number;
  private endMs: number;
  private distanceM = 0;

  constructor(start: Waypoint, lineToleranceM: number) {
    this.line = new SimplifiedLine(start, lineToleranceM);
    this.startMs = start.endMs;
    this.endMs = start.endMs;
  }

  addSegment(segment: Segment): void {
    const { from, to, distanceM } = segment;
    const speedKmh = getSegmentSpeedKmh(segment);
    const firstMinute = Math.floor((from.endMs - this.startMs) / MINUTE_MS);
    const minuteCount = Math.ceil((to.startMs - this.startMs) / MINUTE_MS);
    for (let minute = firstMinute; minute < minuteCount; minute += 1) {
      this.peakSpeedsByMinute[minute] = Math.max(
        this.peakSpeedsByMinute[minute] ?? 0,
        speedKmh,
      );
    }
    this.line.addPoint(to);
    this.distanceM += distanceM;
    this.endMs = to.startMs;
  }

  /** The speed samples are about `speedIntervalMs` apart, and at least about a minute. */
  buildLeg(speedIntervalMs: number): TimelineLeg {
    const sampleCount = Math.ceil(
      (this.endMs - this.startMs) / Math.max(speedIntervalMs, MINUTE_MS),
    );
    return {
      type: 'leg',
      ...toPeriod(this.startMs, this.endMs),
      distanceM: Math.round(this.distanceM),
      encodedLine: this.line.encodePolyline(),
      speedsKmh: getGroupMaxima(this.peakSpeedsByMinute, sampleCount),
    };
  }
}
