/** Distances are in Web Mercator units. Equally named features this close, such as a node and its building, are one landmark. */
const MAX_DUPLICATE_DISTANCE = 300;
const MAX_STREET_DISTANCE = 500;

/**
 * Adds the landmarks to `toponyms`, with one row for each of a landmark's names.
 * The name ends in the address or the nearest street, which tells the branches of a chain apart.
 */
export const INSERT_LANDMARKS_SQL = `
  WITH landmark_features AS (
    SELECT attributes, project_point(lon, lat) AS geom FROM osm_nodes WHERE attributes ? 'landmark'
    UNION ALL
    SELECT attributes, ST_PointOnSurface(geom) FROM polygons WHERE attributes ? 'landmark'
  ),
  clustered_features AS (
    SELECT name, "searchNames" AS search_names, attributes -> 'house' AS house, geom,
      ST_ClusterDBSCAN(geom, ${MAX_DUPLICATE_DISTANCE}, 1) OVER (PARTITION BY name) AS cluster_id
    FROM landmark_features, jsonb_to_record(attributes -> 'landmark') AS landmark (name text, "searchNames" text[])
  ),
  landmarks AS (
    SELECT DISTINCT ON (name, cluster_id) name, search_names, house, geom,
      (SELECT coalesce(max(id), 0) FROM toponyms) + dense_rank() OVER (ORDER BY name, cluster_id) AS id
    FROM clustered_features
    ORDER BY name, cluster_id, cardinality(search_names) DESC, house IS NULL
  )
  INSERT INTO toponyms (id, precision, name, search_name, settlement, search_settlement, house_count, lat, lon)
  SELECT id, 'landmark', concat_ws(', ', landmarks.name, coalesce(house ->> 'name', street.name)), search_name,
    settlement ->> 'name', coalesce(settlement ->> 'searchName', ''), 0, ST_Y(point), ST_X(point)
  FROM landmarks
  LEFT JOIN LATERAL (
    SELECT name FROM street_segments
    WHERE ST_DWithin(geom, landmarks.geom, ${MAX_STREET_DISTANCE})
    ORDER BY geom <-> landmarks.geom LIMIT 1
  ) AS street ON true,
  coalesce(house -> 'settlement', pg_temp.infer_settlement(geom)) AS settlement,
  ST_Transform(geom, 4326) AS point,
  unnest(search_names) AS search_name;
`;
