import { INSERT_LANDMARKS_SQL } from './landmark-sql.ts';

/** Distances are in Web Mercator units. Equally named parts farther apart than this are separate streets. */
const MAX_STREET_GAP = 1_500;
const MAX_SETTLEMENT_TAG_DISTANCE = 1_500;
const MAX_SETTLEMENT_DISTANCE_IN_RADII = 4;

/** The houses and ways that carry a street name. `street` and `settlement` are {name, searchName}. */
const BUILD_STREET_PARTS_SQL = `
  CREATE TEMPORARY TABLE street_parts AS
  WITH parts AS (
    SELECT house, house -> 'street' AS street, geom
    FROM (
      SELECT attributes -> 'house' AS house, project_point(lon, lat) AS geom
      FROM osm_nodes WHERE attributes ? 'house'
      UNION ALL
      SELECT attributes -> 'house', ST_PointOnSurface(geom) FROM polygons WHERE attributes ? 'house'
    ) AS houses
    UNION ALL
    SELECT NULL, attributes -> 'street', geom FROM way_lines WHERE attributes ? 'street'
  )
  SELECT house, geom, street ->> 'name' AS name, street ->> 'searchName' AS search_name,
    house -> 'settlement' AS settlement,
    ST_ClusterDBSCAN(geom, ${MAX_STREET_GAP}, 1) OVER (PARTITION BY street ->> 'searchName') AS cluster_id
  FROM parts;
`;

/** Many addresses lack addr:city. They take it from the nearest one that has it, or else from a settlement node. */
const ASSIGN_SETTLEMENTS_SQL = `
  CREATE TEMPORARY TABLE settlements AS
  SELECT settlement.*, project_point(lon, lat) AS geom
  FROM osm_nodes,
  jsonb_to_record(attributes -> 'settlement') AS settlement (names jsonb, class text, "minZoom" int, "radiusM" int)
  WHERE attributes ? 'settlement';
  CREATE INDEX ON settlements USING gist (geom);

  CREATE FUNCTION pg_temp.find_settlement(location geometry) RETURNS jsonb STABLE LANGUAGE sql AS $$
    SELECT names
    FROM (
      SELECT names, ST_Distance(geom, location) / "radiusM" AS distance_in_radii
      FROM settlements WHERE "radiusM" IS NOT NULL
      ORDER BY geom <-> location LIMIT 10
    ) AS nearest_settlements
    WHERE distance_in_radii < ${MAX_SETTLEMENT_DISTANCE_IN_RADII}
    ORDER BY distance_in_radii LIMIT 1
  $$;

  CREATE TEMPORARY TABLE settlement_tags AS
  SELECT DISTINCT settlement, ST_SnapToGrid(geom, 100) AS geom FROM street_parts WHERE settlement IS NOT NULL;
  CREATE INDEX ON settlement_tags USING gist (geom);
  ANALYZE settlements, settlement_tags;

  CREATE FUNCTION pg_temp.infer_settlement(location geometry) RETURNS jsonb STABLE LANGUAGE sql AS $$
    SELECT coalesce(
      (
        SELECT CASE WHEN ST_DWithin(geom, location, ${MAX_SETTLEMENT_TAG_DISTANCE}) THEN settlement END
        FROM settlement_tags
        ORDER BY geom <-> location LIMIT 1
      ),
      pg_temp.find_settlement(location)
    )
  $$;

  UPDATE street_parts SET settlement = pg_temp.infer_settlement(geom) WHERE settlement IS NULL;
`;

const BUILD_ADDRESS_TABLES_SQL = `
  CREATE TEMPORARY TABLE numbered_parts AS
  SELECT house, geom, name, search_name, settlement ->> 'name' AS settlement,
    settlement ->> 'searchName' AS search_settlement,
    (dense_rank() OVER (ORDER BY search_name, cluster_id, settlement ->> 'searchName'))::int AS toponym_id
  FROM street_parts;

  CREATE TABLE houses AS
  SELECT row_number() OVER () AS id, toponym_id, house ->> 'name' AS name, settlement,
    ARRAY(SELECT jsonb_array_elements_text(house -> 'searchNumbers')) AS search_numbers, geom
  FROM numbered_parts WHERE house IS NOT NULL;
  CREATE INDEX ON houses (toponym_id);
  CREATE INDEX ON houses USING gist (geom);

  CREATE TABLE street_segments AS
  SELECT name, settlement, geom FROM numbered_parts WHERE house IS NULL;
  CREATE INDEX ON street_segments USING gist (geom);
`;

/** The names that address search finds. Settlements have negative ids. */
const BUILD_TOPONYMS_SQL = `
  CREATE TABLE toponyms AS
  SELECT id, precision, name, search_name, settlement, coalesce(search_settlement, '') AS search_settlement,
    house_count, ST_Y(point) AS lat, ST_X(point) AS lon
  FROM (
    SELECT toponym_id AS id, 'street' AS precision,
      mode() WITHIN GROUP (ORDER BY name) AS name, search_name,
      mode() WITHIN GROUP (ORDER BY settlement) AS settlement, search_settlement,
      count(house) AS house_count,
      ST_ClosestPoint(
        coalesce(ST_Collect(geom) FILTER (WHERE house IS NULL), ST_Collect(geom)),
        ST_Centroid(ST_Collect(geom))
      ) AS geom
    FROM numbered_parts
    GROUP BY toponym_id, search_name, search_settlement
    UNION ALL
    SELECT -(row_number() OVER ())::int, 'settlement', names ->> 'name', names ->> 'searchName',
      parent ->> 'name', parent ->> 'searchName', 0, geom
    FROM settlements,
    LATERAL (SELECT CASE WHEN "radiusM" IS NULL THEN pg_temp.find_settlement(geom) END AS parent) AS district
  ) AS toponym, ST_Transform(geom, 4326) AS point;
`;

/** Landmarks have their own partial indexes, because findSimilarToponyms scans them separately. */
const INDEX_TOPONYMS_SQL = `
  CREATE UNIQUE INDEX ON toponyms (id, search_name);
  CREATE INDEX ON toponyms USING gist (search_name gist_trgm_ops (siglen = 256))
    WHERE precision <> 'landmark';
  CREATE INDEX ON toponyms USING gist ((search_name || ' ' || search_settlement) gist_trgm_ops (siglen = 256))
    WHERE precision <> 'landmark';
  CREATE INDEX ON toponyms USING gist (search_name gist_trgm_ops (siglen = 256))
    WHERE precision = 'landmark';
  ANALYZE houses, street_segments, toponyms;
`;

export const BUILD_ADDRESSES_SQL = [
  BUILD_STREET_PARTS_SQL,
  ASSIGN_SETTLEMENTS_SQL,
  BUILD_ADDRESS_TABLES_SQL,
  BUILD_TOPONYMS_SQL,
  INSERT_LANDMARKS_SQL,
  INDEX_TOPONYMS_SQL,
].join('');
