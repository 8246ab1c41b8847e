/** A component this large is kept beside the largest one, as the road network of an island. */
const MIN_COMPONENT_VERTEX_COUNT = 200;

/** A way is split where it meets a way or a barrier, and where the extract omits its nodes. */
const BUILD_ROAD_NODES_SQL = `
  CREATE TEMPORARY TABLE road_nodes AS
  WITH occurrences AS (
    SELECT way_id, node_index, node_id, geom,
      row_number() OVER (ORDER BY way_id, node_index) AS id,
      node_attributes ? 'barrier' AS is_barrier,
      node_index > min(node_index) OVER (PARTITION BY node_id, way_id) AS closes_loop
    FROM way_nodes
    WHERE way_attributes ? 'driving'
  )
  SELECT way_id, node_index, node_id, geom,
    lead(node_index) OVER way IS DISTINCT FROM node_index + 1 AS is_last,
    lag(node_index) OVER way IS DISTINCT FROM node_index - 1
      OR count(*) OVER node > 1
      OR is_barrier
      -- An edge from a vertex to itself would have no direction in a path.
      OR lead(closes_loop, 1, false) OVER way AS is_vertex,
    -- Edges share a vertex id at a node, except at a barrier, where each has its own.
    CASE WHEN is_barrier THEN 2 * id ELSE 2 * min(id) OVER node END AS departure_vertex_id,
    CASE WHEN is_barrier THEN 2 * id + 1 ELSE 2 * min(id) OVER node END AS arrival_vertex_id
  FROM occurrences
  WINDOW way AS (PARTITION BY way_id ORDER BY node_index), node AS (PARTITION BY node_id);
  CREATE INDEX ON road_nodes (way_id, node_index);
  ANALYZE road_nodes (way_id, node_index, is_vertex, is_last);
`;

/** A cost of -1 closes that direction. */
const BUILD_EDGES_SQL = `
  CREATE TEMPORARY TABLE all_edges AS
  WITH spans AS (
    SELECT way_id, is_last,
      node_index AS start_index, lead(node_index) OVER way AS end_index,
      node_id AS source_node_id, lead(node_id) OVER way AS target_node_id,
      departure_vertex_id AS source, lead(arrival_vertex_id) OVER way AS target
    FROM road_nodes
    WHERE is_vertex OR is_last
    WINDOW way AS (PARTITION BY way_id ORDER BY node_index)
  ),
  lines AS MATERIALIZED (
    SELECT spans.*, geom, greatest(ST_Length(ST_Transform(geom, 4326)::geography), 0.01) AS length_m
    FROM spans, LATERAL (
      SELECT ST_MakeLine(geom ORDER BY node_index) AS geom
      FROM road_nodes
      WHERE way_id = spans.way_id AND node_index BETWEEN start_index AND end_index
    ) AS line
    WHERE NOT is_last
  )
  SELECT (row_number() OVER (ORDER BY way_id, start_index))::int AS id,
    way_id, source_node_id, target_node_id, source, target, geom, length_m, duration_s,
    CASE WHEN "allowsForward" THEN duration_s * "costFactor" ELSE -1 END AS forward_cost,
    CASE WHEN "allowsBackward" THEN duration_s * "costFactor" ELSE -1 END AS backward_cost,
    "isMain" AS is_main,
    attributes @> '{"line": {"layer": "tunnels"}}' AS is_tunnel
  FROM lines
  JOIN osm_ways ON osm_ways.id = way_id,
  jsonb_to_record(attributes -> 'driving') AS driving (
    "speedKmh" float8, "costFactor" float8, "allowsForward" boolean, "allowsBackward" boolean, "isMain" boolean
  ),
  LATERAL (SELECT length_m * 3.6 / "speedKmh" AS duration_s) AS travel;
`;

/**
 * pgRouting takes a restriction as a forbidden sequence of edges. Each relation
 * is followed from its `from` way, through its `via` node or ways, to the
 * vertex where its `to` way leaves.
 */
const BUILD_TURN_RESTRICTIONS_SQL = `
  CREATE TEMPORARY TABLE arcs AS
  SELECT id AS edge_id, way_id, source, target, source_node_id FROM all_edges WHERE forward_cost > 0
  UNION ALL
  SELECT id, way_id, target, source, target_node_id FROM all_edges WHERE backward_cost > 0;
  CREATE INDEX ON arcs (source);
  ANALYZE arcs;

  CREATE TABLE turn_restrictions AS
  WITH RECURSIVE restrictions AS (
    SELECT id, attributes ->> 'restriction' AS kind,
      array_agg(ref) FILTER (WHERE role = 'to') AS to_way_ids,
      min(ref) FILTER (WHERE role = 'via' AND relation_members.type = 'node') AS via_node_id,
      array_agg(ref) FILTER (WHERE role = 'via' AND relation_members.type = 'way') AS via_way_ids
    FROM osm_relations JOIN relation_members ON relation_id = id
    WHERE attributes ? 'restriction'
    GROUP BY id, kind
  ),
  approaches AS (
    SELECT restrictions.*, arcs.target AS vertex_id, ARRAY[edge_id] AS reversed_edge_ids, ARRAY[way_id] AS way_ids
    FROM restrictions
    JOIN relation_members ON relation_id = id AND role = 'from'
    JOIN arcs ON way_id = ref
    UNION ALL
    SELECT id, kind, to_way_ids, via_node_id, via_way_ids,
      arcs.target, edge_id || reversed_edge_ids, way_id || way_ids
    FROM approaches
    JOIN arcs ON arcs.source = vertex_id AND way_id = ANY(via_way_ids) AND edge_id <> ALL(reversed_edge_ids)
  ),
  turns AS (
    SELECT id, kind, reversed_edge_ids, edge_id AS exit_edge_id,
      -- A relation from a way to itself describes a U-turn, not driving on along that way.
      way_id = ANY(to_way_ids) AND (way_id <> way_ids[1] OR edge_id = reversed_edge_ids[1]) AS is_named_turn
    FROM approaches
    JOIN arcs ON arcs.source = vertex_id
    WHERE source_node_id = via_node_id OR way_ids @> via_way_ids
  )
  SELECT exit_edge_id || reversed_edge_ids AS reversed_edge_ids, all_edges.geom
  FROM (
    SELECT *, bool_or(is_named_turn) OVER (PARTITION BY id, reversed_edge_ids) AS has_named_turn FROM turns
  ) AS turn
  JOIN all_edges ON all_edges.id = exit_edge_id
  WHERE exit_edge_id <> reversed_edge_ids[1]
    AND CASE kind WHEN 'no' THEN is_named_turn ELSE has_named_turn AND NOT is_named_turn END;
  CREATE INDEX ON turn_restrictions USING gist (geom);
`;

/** Drops the edges that a car cannot both reach and leave, so that no point snaps to one. */
const KEEP_CONNECTED_EDGES_SQL = `
  CREATE TEMPORARY TABLE connected_vertices AS
  WITH vertices AS (
    SELECT node AS id, count(*) OVER (PARTITION BY component) AS vertex_count
    FROM pgr_strongComponents(
      'SELECT id, source, target, forward_cost AS cost, backward_cost AS reverse_cost FROM all_edges'
    )
  )
  SELECT id FROM vertices
  WHERE vertex_count >= (SELECT least(max(vertex_count), ${MIN_COMPONENT_VERTEX_COUNT}) FROM vertices);
  ANALYZE connected_vertices, all_edges (source, target);

  CREATE TABLE edges AS
  SELECT all_edges.id, source, target, forward_cost, backward_cost, length_m, duration_s, is_main, is_tunnel,
    all_edges.id IN (SELECT unnest(reversed_edge_ids) FROM turn_restrictions) AS is_restricted, geom
  FROM all_edges
  JOIN connected_vertices AS source_vertex ON source_vertex.id = source
  JOIN connected_vertices AS target_vertex ON target_vertex.id = target
  ORDER BY geom;
  ALTER TABLE edges ADD PRIMARY KEY (id);
  CREATE INDEX ON edges USING gist (geom);
  CREATE INDEX ON edges USING gist (geom) WHERE is_main;
  ANALYZE edges, turn_restrictions;
`;

export const BUILD_ROAD_GRAPH_SQL = [
  BUILD_ROAD_NODES_SQL,
  BUILD_EDGES_SQL,
  BUILD_TURN_RESTRICTIONS_SQL,
  KEEP_CONNECTED_EDGES_SQL,
].join('');
