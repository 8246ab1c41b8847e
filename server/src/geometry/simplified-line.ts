import polylineCodec from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';
import type { Coordinates } from '../http/common-schemas.ts';
import { toRadians, unwrapLongitude } from './angles.ts';
import { METERS_PER_DEGREE } from './distance.ts';

/** Simplifying in chunks bounds both memory and the time of one call. */
const CHUNK_POINT_COUNT = 500;

/** `x` and `y` are metres in a local planar projection. */
interface ProjectedPoint extends Coordinates {
  x: number;
  y: number;
}

/** A line that is simplified as points are added. It takes the short way across the antimeridian. */
export class SimplifiedLine {
  private readonly toleranceM: number;
  private readonly simplifiedPoints: ProjectedPoint[] = [];
  private pendingPoints: ProjectedPoint[];
  private lastPoint: ProjectedPoint;

  constructor({ lat, lon }: Coordinates, toleranceM: number) {
    this.toleranceM = toleranceM;
    this.lastPoint = { lat, lon, x: 0, y: 0 };
    this.pendingPoints = [this.lastPoint];
  }

  addPoint({ lat, lon: wrappedLon }: Coordinates): void {
    const previous = this.lastPoint;
    const lon = unwrapLongitude(wrappedLon, previous.lon);
    const eastM =
      (lon - previous.lon) * METERS_PER_DEGREE * Math.cos(toRadians(lat));
    const northM = (lat - previous.lat) * METERS_PER_DEGREE;
    this.lastPoint = {
      lat,
      lon,
      x: previous.x + eastM,
      y: previous.y + northM,
    };
    this.pendingPoints.push(this.lastPoint);
    if (this.pendingPoints.length === CHUNK_POINT_COUNT) {
      this.simplifiedPoints.push(...this.simplifyPendingPoints().slice(0, -1));
      this.pendingPoints = [this.lastPoint];
    }
  }

  encodePolyline(): string {
    const points = this.simplifiedPoints.concat(this.simplifyPendingPoints());
    return polylineCodec.encode(points.map(({ lat, lon }) => [lat, lon]));
  }

  private simplifyPendingPoints(): ProjectedPoint[] {
    // simplify returns a subset of its input, which its types do not express.
    return simplify(this.pendingPoints, this.toleranceM) as ProjectedPoint[];
  }
}
