import Supercluster, { type PointFeature } from 'supercluster';
import type { Unit } from '../api/generated-api';
import type { Point } from '../geo/points';
import { countStatuses, type StatusCounts } from '../units/unit-status';
import {
  expandBounds,
  getPixelDistance,
  isInsideBounds,
  WORLD_SIZE_PX,
  type MapViewport,
} from './camera';

/** More would cover a desktop map with touching markers. */
export const MAX_MARKER_COUNT = 120;
/** Markers closer than this would overlap. */
const CLUSTER_RADIUS_PX = 48;
const CELL_SIZE_PX = CLUSTER_RADIUS_PX / 2;
/** A press within this distance selects a marker or a unit. */
const PRESS_RADIUS_PX = 32;
/** Markers just outside the viewport are mounted before a pan reveals them. */
const VIEWPORT_MARGIN_RATIO = 0.25;
const MAX_LABELED_MARKER_COUNT = 12;
const LABEL_CLEARANCE_PX = 90;

/** One marker: a single unit, or several that would overlap. */
export interface UnitCluster extends Point {
  /** The first of `unitIds`, which serves as the marker's React key. */
  id: string;
  unitIds: string[];
  statusCounts: StatusCounts;
}

/** The units of one grid cell, at the position of the first. */
type CellFeature = PointFeature<{ units: Unit[] }>;

/** Groups the units in or near `viewport` by grid cell, which bounds the cost of clustering by the screen's size. */
function getCellFeatures(
  units: readonly Unit[],
  viewport: MapViewport,
): CellFeature[] {
  const bounds = expandBounds(viewport.bounds, VIEWPORT_MARGIN_RATIO);
  const centerLat = (bounds.south + bounds.north) / 2;
  const cellWidthDeg =
    (360 * CELL_SIZE_PX) / (WORLD_SIZE_PX * 2 ** viewport.zoom);
  const cellHeightDeg = cellWidthDeg * Math.cos((centerLat * Math.PI) / 180);
  const columnCount = Math.ceil(360 / cellWidthDeg) + 1;

  const featuresByCell = new Map<number, CellFeature>();
  for (const unit of units) {
    const { position } = unit;
    if (!position || !isInsideBounds(position, bounds)) {
      continue;
    }
    const cellIndex =
      Math.floor(position.lat / cellHeightDeg) * columnCount +
      Math.floor(position.lon / cellWidthDeg);
    const feature = featuresByCell.get(cellIndex);
    if (feature) {
      feature.properties.units.push(unit);
    } else {
      featuresByCell.set(cellIndex, {
        type: 'Feature',
        properties: { units: [unit] },
        geometry: { type: 'Point', coordinates: [position.lon, position.lat] },
      });
    }
  }
  return [...featuresByCell.values()];
}

function createCluster(
  units: Unit[],
  [lon = 0, lat = 0]: number[],
): UnitCluster {
  const unitIds = units.map(({ id }) => id);
  return {
    id: unitIds[0] ?? '',
    lat,
    lon,
    unitIds,
    statusCounts: countStatuses(units),
  };
}

function clusterFeatures(
  features: CellFeature[],
  zoom: number,
  radiusPx: number,
): UnitCluster[] {
  // Each update needs a new index, so it holds the one zoom level on screen instead of all.
  const level = Math.max(0, Math.floor(zoom));
  const index = new Supercluster<CellFeature['properties'], object>({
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
    const units =
      'cluster_id' in properties
        ? index
            .getLeaves(properties.cluster_id, Infinity)
            .flatMap(cell => cell.properties.units)
        : properties.units;
    return createCluster(units, geometry.coordinates);
  });
}

/** Returns at most MAX_MARKER_COUNT markers that together hold every unit in or near `viewport`. */
export function clusterUnits(
  units: readonly Unit[],
  viewport: MapViewport,
): UnitCluster[] {
  return clusterFeatures(
    getCellFeatures(units, viewport),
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

/** Returns the units whose marker is LABEL_CLEARANCE_PX from every other, and none above MAX_LABELED_MARKER_COUNT markers. */
export function findLabeledUnitIds(
  clusters: readonly UnitCluster[],
  zoom: number,
): string[] {
  if (clusters.length > MAX_LABELED_MARKER_COUNT) {
    return [];
  }
  const hasClearance = (cluster: UnitCluster) =>
    clusters.every(
      other =>
        other === cluster ||
        getPixelDistance(cluster, other, zoom) > LABEL_CLEARANCE_PX,
    );
  return clusters
    .filter(cluster => cluster.unitIds.length === 1 && hasClearance(cluster))
    .map(({ id }) => id);
}
