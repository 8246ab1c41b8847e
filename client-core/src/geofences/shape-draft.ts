import type { GeofenceShape } from '../api/generated-api';
import { constraints } from '../api/generated-constraints';
import type { Point } from '../geo/points';
import { unwrapLon } from '../map/camera';

export const RADIUS_LIMITS_M = constraints.GeofenceCircleInput.radiusM;
const DEFAULT_RADIUS_M = 100;
const MIN_VERTEX_COUNT = 3;
const MAX_VERTEX_COUNT = constraints.GeofencePolygonInput.points.maxItems;

/** A shape while it is drawn. It holds both types, so that switching between them loses nothing. */
export interface ShapeDraft {
  type: GeofenceShape['type'];
  center: Point | null;
  radiusM: number;
  points: Point[];
}

export function createDraft(shape?: GeofenceShape): ShapeDraft {
  return {
    type: 'circle',
    center: null,
    radiusM: DEFAULT_RADIUS_M,
    points: [],
    ...shape,
  };
}

export function clampRadiusM(radiusM: number): number {
  const { minimum, maximum } = RADIUS_LIMITS_M;
  return Math.min(maximum, Math.max(minimum, radiusM));
}

/** Returns null for a draft that is incomplete. */
export function toShape({
  type,
  center,
  radiusM,
  points,
}: ShapeDraft): GeofenceShape | null {
  if (type === 'circle') {
    return center && { type, center, radiusM: clampRadiusM(radiusM) };
  }
  return points.length >= MIN_VERTEX_COUNT ? { type, points } : null;
}

/** Does nothing once the polygon has the maximum number of vertices. */
export function insertVertex(
  draft: ShapeDraft,
  index: number,
  point: Point,
): ShapeDraft {
  const { points } = draft;
  return points.length < MAX_VERTEX_COUNT
    ? {
        ...draft,
        points: [...points.slice(0, index), point, ...points.slice(index)],
      }
    : draft;
}

export function moveVertex(
  draft: ShapeDraft,
  index: number,
  point: Point,
): ShapeDraft {
  const points = draft.points.map((vertex, vertexIndex) =>
    vertexIndex === index ? point : vertex,
  );
  return { ...draft, points };
}

export function removeVertex(draft: ShapeDraft, index: number): ShapeDraft {
  const points = draft.points.filter((_, vertexIndex) => vertexIndex !== index);
  return { ...draft, points };
}

/** Moves a circle to `point`, or appends `point` to a polygon. */
export function addPoint(draft: ShapeDraft, point: Point): ShapeDraft {
  return draft.type === 'circle'
    ? { ...draft, center: point }
    : insertVertex(draft, draft.points.length, point);
}

/** Returns the middle of the edge that follows each vertex. */
export function getEdgeMidpoints(points: Point[]): Point[] {
  return points.map((start, index) => {
    const end = points[(index + 1) % points.length] ?? start;
    const lon = (start.lon + unwrapLon(end.lon, start.lon)) / 2;
    return { lat: (start.lat + end.lat) / 2, lon: unwrapLon(lon, 0) };
  });
}
