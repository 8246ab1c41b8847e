/** Metres east (`x`) and north (`y`) of the town centre, or a displacement in metres. */
export interface Vector {
  x: number;
  y: number;
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y };
}

export function getDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y;
}

export function getCrossProduct(a: Vector, b: Vector): number {
  return a.x * b.y - a.y * b.x;
}

export function getDistance(a: Vector, b: Vector): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

/** Returns the unit vector that points from `from` to `to`. */
export function getDirection(from: Vector, to: Vector): Vector {
  const distance = getDistance(from, to);
  return { x: (to.x - from.x) / distance, y: (to.y - from.y) / distance };
}

export function rotateLeft({ x, y }: Vector): Vector {
  return { x: -y, y: x };
}

export function translatePoint(
  point: Vector,
  direction: Vector,
  factor: number,
): Vector {
  return {
    x: point.x + direction.x * factor,
    y: point.y + direction.y * factor,
  };
}

export function interpolatePoint(
  from: Vector,
  to: Vector,
  fraction: number,
): Vector {
  return translatePoint(from, subtractVectors(to, from), fraction);
}

export function isNearAny(
  point: Vector,
  others: Vector[],
  distanceM: number,
): boolean {
  return others.some(other => getDistance(point, other) < distanceM);
}
