import { sumBy } from '../../src/collections.ts';
import {
  getCrossProduct,
  getDirection,
  interpolatePoint,
  rotateLeft,
  type Vector,
} from './vectors.ts';

/** Returns the vertex at `index`, which wraps around in both directions. */
export function getVertex<Vertex>(
  ring: readonly Vertex[],
  index: number,
): Vertex {
  const vertex = ring.at(index % ring.length);
  if (vertex === undefined) {
    throw new RangeError('ring must not be empty');
  }
  return vertex;
}

/** Positive for a counterclockwise ring, negative for a clockwise one. */
export function getSignedArea(ring: Vector[]): number {
  return ring.reduce(
    (area, vertex, index) =>
      area + getCrossProduct(vertex, getVertex(ring, index + 1)) / 2,
    0,
  );
}

export function getMeanPoint(points: Vector[]): Vector {
  return {
    x: sumBy(points, point => point.x) / points.length,
    y: sumBy(points, point => point.y) / points.length,
  };
}

/** `ring` must be counterclockwise. */
export function getInwardNormal(ring: Vector[], index: number): Vector {
  return rotateLeft(
    getDirection(getVertex(ring, index - 1), getVertex(ring, index + 1)),
  );
}

/** Counts the edges that a ray from `point` to the east crosses. */
export function containsPoint(ring: Vector[], point: Vector): boolean {
  let crossingCount = 0;
  let start = getVertex(ring, -1);
  for (const end of ring) {
    if (start.y > point.y !== end.y > point.y) {
      const fraction = (point.y - start.y) / (end.y - start.y);
      crossingCount += Number(
        interpolatePoint(start, end, fraction).x > point.x,
      );
    }
    start = end;
  }
  return crossingCount % 2 === 1;
}

/** Returns the vertices from `startIndex` forward to `endIndex`, both exclusive. */
export function sliceRing<Vertex>(
  ring: Vertex[],
  startIndex: number,
  endIndex: number,
): Vertex[] {
  return startIndex < endIndex
    ? ring.slice(startIndex + 1, endIndex)
    : [...ring.slice(startIndex + 1), ...ring.slice(0, endIndex)];
}
