/** Web Mercator preserves angles, so the nearest geometry in it is also the nearest on the ground. */
const CREATE_PROJECTION_FUNCTIONS_SQL = `
  CREATE FUNCTION project_point(lon float8, lat float8) RETURNS geometry IMMUTABLE
  RETURN ST_Point(6378137 * radians(lon), 6378137 * asinh(tan(radians(least(greatest(lat, -85), 85)))), 3857);

  CREATE FUNCTION get_units_per_meter(lat float8) RETURNS float8 IMMUTABLE
  RETURN 1 / cos(radians(least(abs(lat), 85)));
`;

/** An extract can omit nodes that lie outside its area: they leave gaps in `node_index`. */
const BUILD_WAY_LINES_SQL = `
  CREATE TEMPORARY TABLE relation_members AS
  SELECT osm_relations.id AS relation_id, member.*
  FROM osm_relations, jsonb_to_recordset(members) AS member (type text, ref bigint, role text)
  WHERE attributes IS NOT NULL;
  ANALYZE relation_members;

  CREATE TEMPORARY VIEW way_nodes AS
  SELECT osm_ways.id AS way_id, osm_ways.attributes AS way_attributes, node_index, node_id,
    osm_nodes.attributes AS node_attributes, project_point(osm_nodes.lon, osm_nodes.lat) AS geom
  FROM osm_ways
  CROSS JOIN unnest(node_ids) WITH ORDINALITY AS reference (node_id, node_index)
  JOIN osm_nodes ON osm_nodes.id = node_id;

  CREATE TEMPORARY TABLE way_lines AS
  SELECT id, attributes, ST_MakeLine(ARRAY(
    SELECT (SELECT project_point(lon, lat) FROM osm_nodes WHERE id = node_id)
    FROM unnest(node_ids) WITH ORDINALITY AS reference (node_id, node_index)
    ORDER BY node_index
  )) AS geom
  FROM osm_ways
  WHERE id IN (
    SELECT id FROM osm_ways WHERE attributes IS NOT NULL
    UNION ALL
    SELECT ref FROM relation_members WHERE type = 'way'
  );
  DELETE FROM way_lines WHERE geom IS NULL OR ST_Length(geom) = 0;
  ANALYZE way_lines (id, attributes);
`;

const BUILD_POLYGONS_SQL = `
  CREATE TEMPORARY TABLE polygons AS
  -- Repeating the first point closes a ring whose first node is missing.
  SELECT attributes, ST_MakePolygon(ST_AddPoint(geom, ST_StartPoint(geom))) AS geom
  FROM way_lines
  WHERE attributes ?| '{area, house, landmark}' AND ST_NPoints(geom) >= 3
  UNION ALL
  SELECT osm_relations.attributes, ST_BuildArea(ST_UnaryUnion(ST_Collect(geom)))
  FROM osm_relations
  JOIN relation_members ON relation_id = osm_relations.id AND relation_members.type = 'way'
  JOIN way_lines ON way_lines.id = ref
  WHERE osm_relations.attributes ?| '{area, house, landmark}'
  GROUP BY osm_relations.id, osm_relations.attributes
  -- Without a closed outer ring, the holes would be filled instead.
  HAVING NOT ST_IsEmpty(ST_BuildArea(ST_UnaryUnion(ST_Collect(geom) FILTER (WHERE role <> 'inner'))));

  UPDATE polygons SET geom = ST_CollectionExtract(ST_MakeValid(geom), 3) WHERE NOT ST_IsValid(geom, 0);
  DELETE FROM polygons WHERE geom IS NULL OR ST_IsEmpty(geom);
`;

/** The extent of the nodes with a margin of 0.002°, cut to the declared bounds when the two overlap. */
const BUILD_EXTENT_SQL = `
  CREATE TEMPORARY TABLE map_extent AS
  WITH node_extent AS (
    SELECT ST_MakeEnvelope(
      greatest(min(lon) - 0.002, -180), greatest(min(lat) - 0.002, -85),
      least(max(lon) + 0.002, 180), least(max(lat) + 0.002, 85),
      4326
    ) AS box
    FROM osm_nodes
  ),
  declared_extent AS (
    SELECT ST_MakeEnvelope(west, south, east, north, 4326) AS box
    FROM osm_bounds, jsonb_to_record(attributes) AS (west float8, south float8, east float8, north float8)
    LIMIT 1
  )
  SELECT coalesce(ST_Intersection(node_extent.box, declared_extent.box), node_extent.box) AS box
  FROM node_extent LEFT JOIN declared_extent ON node_extent.box && declared_extent.box;
`;

export const BUILD_GEOMETRIES_SQL = [
  CREATE_PROJECTION_FUNCTIONS_SQL,
  BUILD_WAY_LINES_SQL,
  BUILD_POLYGONS_SQL,
  BUILD_EXTENT_SQL,
].join('');
