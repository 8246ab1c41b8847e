import { normalizeLongitude, unwrapLongitude } from '../../geometry/angles.ts';
import { getMedian } from '../../geometry/median.ts';
import type { Coordinates } from '../../http/common-schemas.ts';
import type { TrackFix, Waypoint } from './track-types.ts';

/** Recomputing the median after every merge would be quadratic for a parked unit with frequent stray fixes. */
const POSITION_REFRESH_GROWTH_FACTOR = 1.05;

/** Collects the fixes of one stop. */
export class StopBuilder {
  private readonly latitudes: number[] = [];
  private readonly longitudes: number[] = [];
  private startMs = Infinity;
  private endMs = -Infinity;
  private estimate: { position: Coordinates; fixCount: number } | undefined;

  constructor(fixes: TrackFix[]) {
    fixes.forEach(fix => this.addFix(fix));
  }

  addFix({ lat, lon, timeMs }: TrackFix): void {
    this.addPosition(lat, lon);
    this.startMs = Math.min(this.startMs, timeMs);
    this.endMs = timeMs;
  }

  appendStop({ latitudes, longitudes, endMs }: StopBuilder): void {
    latitudes.forEach((lat, index) =>
      this.addPosition(lat, longitudes[index] ?? NaN),
    );
    this.endMs = endMs;
  }

  /** Returns the median position of at least 95% of the fixes. */
  estimatePosition(): Coordinates {
    const fixCount = this.latitudes.length;
    if (
      !this.estimate ||
      fixCount > this.estimate.fixCount * POSITION_REFRESH_GROWTH_FACTOR
    ) {
      this.estimate = { position: this.getMedianPosition(), fixCount };
    }
    return this.estimate.position;
  }

  buildWaypoint(): Waypoint {
    const { lat, lon } = this.getMedianPosition();
    const { startMs, endMs } = this;
    return { isStop: true, lat, lon, startMs, endMs, speedKmh: null };
  }

  private addPosition(lat: number, lon: number): void {
    this.latitudes.push(lat);
    this.longitudes.push(unwrapLongitude(lon, this.longitudes[0] ?? lon));
  }

  private getMedianPosition(): Coordinates {
    return {
      lat: getMedian(this.latitudes),
      lon: normalizeLongitude(getMedian(this.longitudes)),
    };
  }
}
