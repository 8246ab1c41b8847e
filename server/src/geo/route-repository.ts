import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Coordinates } from '../http/common-schemas.ts';
import { selectPoints } from './map-repository.ts';

export const MAX_SNAP_DISTANCE_M = 1_000;
/** pgRouting treats a point at fraction 0 or 1 as the edge's vertex and loses its id. */
const MIN_FRACTION = 1e-6;
/** pgRouting adds a restriction's cost to a path instead of excluding the path. */
const RESTRICTION_COST = 1e7;

/** A point on the road graph. */
export interface RoadPosition {
  edgeId: number;
  /** 0 at the edge's source vertex, 1 at its target vertex. */
  fraction: number;
  /** True when the edge is part of a turn restriction. */
  isRestricted: boolean;
}

/** The part of one edge that a path covers, in driving direction. */
export interface PathSegment {
  edgeId: number;
  startFraction: number;
  endFraction: number;
}

export interface Path {
  distanceM: number;
  durationS: number;
  segments: PathSegment[];
}

/** Returns the nearest road position of each point, or null beyond MAX_SNAP_DISTANCE_M. */
export async function snapToRoads(
  database: Database,
  points: readonly Coordinates[],
): Promise<(RoadPosition | null)[]> {
  const { rows } = await sql<{ position: RoadPosition | null }>`
    SELECT (
      SELECT json_build_object(
        'edgeId', id,
        'isRestricted', is_restricted,
        'fraction', least(greatest(ST_LineLocatePoint(geom, point.geom), ${MIN_FRACTION}), ${1 - MIN_FRACTION})
      )
      FROM (
        SELECT id, is_restricted, geom FROM map.edges
        WHERE NOT is_tunnel
        ORDER BY geom <-> point.geom
        LIMIT 1
      ) AS nearest_edge
      WHERE ST_DWithin(geom, point.geom, ${MAX_SNAP_DISTANCE_M} * point.units_per_meter)
    ) AS position
    FROM ${selectPoints(points)} AS point
    ORDER BY point.index
  `.execute(database);
  return rows.map(row => row.position);
}

/**
 * Returns the quickest path to `destination` from each origin, if it has one.
 * All positions must be distinct.
 *
 * pgRouting loads its edges on every call, so the search covers main roads in a
 * box around the positions, and other roads only within `radius` (Web Mercator
 * units) of a position. It runs from the destination on the reversed graph,
 * which serves every origin in one pass.
 */
export async function findPaths(
  database: Database,
  origins: RoadPosition[],
  destination: RoadPosition,
  radius: number,
): Promise<(Path | undefined)[]> {
  if (origins.length === 0) {
    return [];
  }
  const positions = [...origins, destination];
  const { rows } = await sql<Path & { originIndex: number }>`
    WITH points AS (
      SELECT point.id::int, point.edge_id, point.fraction,
        ST_Expand(edges.geom, ${radius}::float8) AS area
      FROM unnest(
        ${positions.map(position => position.edgeId)}::int[],
        ${positions.map(position => position.fraction)}::float8[]
      ) WITH ORDINALITY AS point (edge_id, fraction, id)
      JOIN map.edges ON edges.id = point.edge_id
    ),
    search AS (
      SELECT
        array_agg(id) AS point_ids,
        array_agg(edge_id) AS edge_ids,
        array_agg(fraction) AS fractions,
        array_agg(area) AS local_areas,
        ST_Expand(ST_Collect(area), ST_Length(ST_BoundingDiagonal(ST_Collect(area))) / 3) AS main_area
      FROM points
    ),
    steps AS (
      SELECT step.*, lead(step.node) OVER (PARTITION BY step.end_vid ORDER BY step.seq) AS next_node
      FROM search, pgr_trsp_withPoints(
        format(
          'SELECT id, source, target, backward_cost AS cost, forward_cost AS reverse_cost
           FROM map.edges WHERE geom && %L::geometry AND (is_main OR geom && ANY(%L::geometry[]))',
          main_area, local_areas
        ),
        format(
          'SELECT reversed_edge_ids AS path, %s::float8 AS cost
           FROM map.turn_restrictions WHERE geom && %L::geometry',
          ${RESTRICTION_COST}::float8, main_area
        ),
        format(
          'SELECT * FROM unnest(%L::int[], %L::int[], %L::float8[]) AS point (pid, edge_id, fraction)',
          point_ids, edge_ids, fractions
        ),
        ${-positions.length}::bigint,
        ${origins.map((_, index) => -(index + 1))}::bigint[],
        directed => true,
        details => true
      ) AS step
    ),
    segments AS (
      SELECT steps.end_vid, steps.seq, steps.cost, edges.id, edges.length_m, edges.duration_s,
        coalesce(start_point.fraction, (steps.next_node = edges.target)::int) AS start_fraction,
        coalesce(end_point.fraction, (steps.node = edges.target)::int) AS end_fraction
      FROM steps
      JOIN map.edges ON edges.id = steps.edge
      LEFT JOIN points AS start_point ON start_point.id = -steps.next_node
      LEFT JOIN points AS end_point ON end_point.id = -steps.node
    )
    SELECT
      -end_vid::int - 1 AS origin_index,
      sum(length_m * abs(end_fraction - start_fraction)) AS distance_m,
      sum(duration_s * abs(end_fraction - start_fraction)) AS duration_s,
      json_agg(
        json_build_object('edgeId', id, 'startFraction', start_fraction, 'endFraction', end_fraction)
        ORDER BY seq DESC
      ) AS segments
    FROM segments
    GROUP BY end_vid
    HAVING sum(cost) < ${RESTRICTION_COST}
  `.execute(database);
  const pathsByIndex = new Map(rows.map(row => [row.originIndex, row]));
  return origins.map((_, index) => pathsByIndex.get(index));
}

export async function encodePathLine(
  database: Database,
  segments: PathSegment[],
): Promise<string> {
  const { rows } = await sql<{ polyline: string }>`
    SELECT ST_AsEncodedPolyline(ST_Transform(ST_MakeLine(
      CASE WHEN start_fraction <= end_fraction
        THEN ST_LineSubstring(geom, start_fraction, end_fraction)
        ELSE ST_Reverse(ST_LineSubstring(geom, end_fraction, start_fraction))
      END
      ORDER BY ordinality
    ), 4326)) AS polyline
    FROM unnest(
      ${segments.map(segment => segment.edgeId)}::int[],
      ${segments.map(segment => segment.startFraction)}::float8[],
      ${segments.map(segment => segment.endFraction)}::float8[]
    ) WITH ORDINALITY AS segment (edge_id, start_fraction, end_fraction)
    JOIN map.edges ON edges.id = segment.edge_id
  `.execute(database);
  return rows[0]?.polyline ?? '';
}
