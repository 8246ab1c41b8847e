import type { SeededRandom } from '../seeded-random.ts';
import { getVertex } from './polygons.ts';
import {
  getDirection,
  getDistance,
  interpolatePoint,
  translatePoint,
  type Vector,
} from './vectors.ts';

export const VERTEX_SPACING_M = 20;
const OUTLINE_CONTROL_POINT_COUNT = 12;

interface CurveEndpoint {
  point: Vector;
  /** Unit vector in the curve's direction. */
  tangent: Vector;
}

/** Returns the vertices of a cubic Bézier curve, without its endpoints. */
export function sampleCurve(
  start: CurveEndpoint,
  end: CurveEndpoint,
): Vector[] {
  const lengthM = getDistance(start.point, end.point);
  const startHandle = translatePoint(start.point, start.tangent, lengthM / 3);
  const endHandle = translatePoint(end.point, end.tangent, -lengthM / 3);
  const segmentCount = Math.ceil(lengthM / VERTEX_SPACING_M);
  return Array.from({ length: segmentCount - 1 }, (_, index) => {
    // De Casteljau's algorithm.
    const t = (index + 1) / segmentCount;
    const first = interpolatePoint(start.point, startHandle, t);
    const second = interpolatePoint(startHandle, endHandle, t);
    const third = interpolatePoint(endHandle, end.point, t);
    return interpolatePoint(
      interpolatePoint(first, second, t),
      interpolatePoint(second, third, t),
      t,
    );
  });
}

/** Returns a smooth line that contains every control point. It is closed if the last equals the first. */
export function sampleSpline(controlPoints: Vector[]): Vector[] {
  const lastIndex = controlPoints.length - 1;
  const isClosed = controlPoints[0] === controlPoints[lastIndex];
  const endpoints = controlPoints.map((point, index) => ({
    point,
    tangent: getDirection(
      controlPoints[index - 1] ??
        (isClosed ? getVertex(controlPoints, -2) : point),
      controlPoints[index + 1] ??
        (isClosed ? getVertex(controlPoints, 1) : point),
    ),
  }));
  return endpoints.flatMap((start, index) => {
    const end = endpoints[index + 1];
    return end ? [start.point, ...sampleCurve(start, end)] : [start.point];
  });
}

/** Returns a smooth, irregular ring of about `radiusM` at most. */
export function generateOutline(
  center: Vector,
  radiusM: number,
  random: SeededRandom,
): Vector[] {
  const controlPoints = Array.from(
    { length: OUTLINE_CONTROL_POINT_COUNT },
    (_, index) => {
      const angle = (2 * Math.PI * index) / OUTLINE_CONTROL_POINT_COUNT;
      const direction = { x: Math.cos(angle), y: Math.sin(angle) };
      return translatePoint(
        center,
        direction,
        radiusM * random.nextFloat(0.5, 1),
      );
    },
  );
  return sampleSpline([...controlPoints, getVertex(controlPoints, 0)]).slice(
    0,
    -1,
  );
}
