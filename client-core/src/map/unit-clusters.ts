import Supercluster, { type PointFeature } from 'supercluster';
import type { Unit } from '../api/generated-api';
import type { Point } from '../geo/points';
import {
  expandBounds,
  getPixelDistance,
  isInsideBounds,
  WORLD_SIZE_PX,
  type MapViewport,
} from './camera';

export const MAX_MARKER_COUNT = 300;
/** Markers closer than this would overlap. */
const CLUSTER_RADIUS_PX = 48;
/** A press this close to a marker or a unit is about it. */
const PRESS_RADIUS_PX = 32;
/** Markers just outside the viewport are mounted before a pan reveals them. */
const VIEWPORT_MARGIN_RATIO = 0.25;
const MAX_LABELED_MARKER_COUNT = 12;
const LABEL_CLEARANCE_PX = 90;

/** One marker: a single unit, or several that would overlap. */
export interface UnitCluster extends Point {
  /** The lowest of `unitIds`, which serves as the marker's React key. */
  id: string;
  unitIds: string[];
}

type UnitFeature = PointFeature<{ unitId: string }>;

function getVisibleFeatures(
  units: readonly Unit[],
  viewport: MapViewport,
): UnitFeature[] {
  const bounds = expandBounds(viewport.bounds, VIEWPORT_MARGIN_RATIO);
  const features: UnitFeature[] = [];
  for (const { id, position } of units) {
    if (position && isInsideBounds(position, bounds)) {
      features.push({
        type: 'Feature',
        properties: { unitId: id },
        geometry: { type: 'Point', coordinates: [position.lon, position.lat] },
      });
    }
  }
  return features;
}

function clusterFeatures(
  features: UnitFeature[],
  zoom: number,
  radiusPx: number,
): UnitCluster[] {
  // Each update needs a new index, so it holds the one zoom level on screen instead of all.
  const level = Math.max(0, Math.floor(zoom));
  const index = new Supercluster<UnitFeature['properties'], object>({
    minZoom: level,
    maxZoom: level,
    extent: WORLD_SIZE_PX,
    radius: radiusPx / 2 ** (zoom - level),
  }).load(features);
  const markerFeatures = index.getClusters([-180, -90, 180, 90], level);
  if (markerFeatures.length > MAX_MARKER_COUNT) {
    return clusterFeatures(features, zoom, radiusPx * 1.5);
  }
  return markerFeatures.map(({ geometry, properties }) => {
    const [lon = 0, lat = 0] = geometry.coordinates;
    const unitIds =
      'cluster_id' in properties
        ? index
            .getLeaves(properties.cluster_id, Infinity)
            .map(leaf => leaf.properties.unitId)
        : [properties.unitId];
    return {
      id: unitIds.reduce((lowestId, id) => (id < lowestId ? id : lowestId)),
      lat,
      lon,
      unitIds,
    };
  });
}

/** Returns at most MAX_MARKER_COUNT markers that together hold every unit in or near `viewport`. */
export function clusterUnits(
  units: readonly Unit[],
  viewport: MapViewport,
): UnitCluster[] {
  return clusterFeatures(
    getVisibleFeatures(units, viewport),
    viewport.zoom,
    CLUSTER_RADIUS_PX,
  );
}

/** Returns the units at a pressed `point`, those hidden in a cluster included, in the order of `units`. */
export function findUnitIdsNear(
  units: readonly Unit[],
  point: Point,
  viewport: MapViewport,
): string[] {
  const isNear = (otherPoint: Point) =>
    getPixelDistance(point, otherPoint, viewport.zoom) <= PRESS_RADIUS_PX;
  const clusteredIds = new Set(
    clusterUnits(units, viewport)
      .filter(isNear)
      .flatMap(({ unitIds }) => unitIds),
  );
  return units
    .filter(
      ({ id, position }) =>
        clusteredIds.has(id) || (position && isNear(position)),
    )
    .map(({ id }) => id);
}

/** Returns the drawn positions of `units`, for fitting the camera to them. */
export function getUnitPoints(units: readonly Unit[]): Point[] {
  return units
    .map(({ position }) => position)
    .filter(position => position !== null);
}

/** Returns the units that have room for a name under their marker. A crowded map has no names. */
export function findLabeledUnitIds(
  clusters: readonly UnitCluster[],
  zoom: number,
): string[] {
  if (clusters.length > MAX_LABELED_MARKER_COUNT) {
    return [];
  }
  const hasRoom = (cluster: UnitCluster) =>
    clusters.every(
      other =>
        other === cluster ||
        getPixelDistance(cluster, other, zoom) > LABEL_CLEARANCE_PX,
    );
  return clusters
    .filter(cluster => cluster.unitIds.length === 1 && hasRoom(cluster))
    .map(({ id }) => id);
}
