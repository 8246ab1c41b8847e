import { MAX_TILE_ZOOM } from '../geo-schemas.ts';

/** Web Mercator units per pixel of a 512-pixel tile at zoom level 0. */
const BASE_PIXEL_SIZE = 78_272;
/** An area enters the tiles at the zoom level where it covers a square of this many pixels a side. */
const MIN_AREA_SIDE_PX = 3;
/** In Web Mercator units. Limits the extent of a merged line. */
const MERGE_CELL_SIZE = 10_000;

/**
 * The sea has no polygon in OpenStreetMap, only coastline ways with the water
 * on their right. They cut the map's extent into faces, and a face is sea when
 * more of its coast has it on the right than on the left.
 */
const BUILD_SEA_SQL = `
  CREATE TEMPORARY TABLE extent AS SELECT ST_Transform(box, 3857) AS box FROM map_extent;

  -- A point 0.1 units to the right (side 1) and to the left (side -1) of each coastline segment.
  CREATE TEMPORARY TABLE coast_samples AS
  SELECT side, ST_Translate(midpoint, 0.1 * side * cos(azimuth), -0.1 * side * sin(azimuth)) AS geom
  FROM extent,
  (
    SELECT geom AS start_point, lead(geom) OVER (PARTITION BY way_id ORDER BY node_index) AS end_point
    FROM way_nodes WHERE way_attributes ? 'coastline'
  ) AS segment,
  ST_Centroid(ST_ClipByBox2D(ST_MakeLine(start_point, end_point), box)) AS midpoint,
  ST_Azimuth(start_point, end_point) AS azimuth,
  unnest(ARRAY[1, -1]) AS side;
  CREATE INDEX ON coast_samples USING gist (geom);

  CREATE TEMPORARY TABLE sea AS
  WITH coastlines AS (SELECT geom FROM way_lines WHERE attributes ? 'coastline'),
  open_ends AS (
    SELECT point
    FROM coastlines, unnest(ARRAY[ST_StartPoint(geom), ST_EndPoint(geom)]) AS point
    GROUP BY point HAVING count(*) = 1
  ),
  borders AS (
    SELECT geom FROM coastlines
    UNION ALL
    SELECT ST_Boundary(box) FROM extent
    UNION ALL
    -- A coastline that ends inside the extent continues across its nearest side.
    SELECT ST_ShortestLine(point, ST_Boundary(ST_Expand(box, 1)))
    FROM open_ends JOIN extent ON ST_Intersects(box, point)
  ),
  faces AS (
    SELECT face.path, face.geom
    FROM (SELECT ST_Polygonize(ARRAY[ST_Union(geom)]) AS geom FROM borders) AS collection,
    ST_Dump(collection.geom) AS face
  )
  SELECT ST_CollectionExtract(ST_Intersection(faces.geom, box), 3) AS geom
  FROM faces, extent
  WHERE (SELECT sum(side) FROM coast_samples WHERE ST_Intersects(faces.geom, coast_samples.geom)) > 0;
`;

/** Ways of one name and class are merged, because a label needs a line as long as its text. */
const BUILD_FEATURES_SQL = `
  CREATE TABLE features AS
  SELECT layer, class, name, "minZoom" AS min_zoom, (ST_Dump(ST_LineMerge(ST_Collect(geom)))).geom
  FROM way_lines,
  jsonb_to_record(attributes -> 'line') AS line (layer text, class text, name text, "minZoom" int)
  WHERE attributes ? 'line'
  GROUP BY layer, class, name, "minZoom", ST_SnapToGrid(ST_StartPoint(geom), ${MERGE_CELL_SIZE})
  UNION ALL
  SELECT layer, class, NULL, least(greatest("minZoom", visible_zoom), ${MAX_TILE_ZOOM}), geom
  FROM polygons,
  jsonb_to_record(attributes -> 'area') AS area (layer text, class text, "minZoom" int),
  LATERAL (
    SELECT ceil(ln(${BASE_PIXEL_SIZE * MIN_AREA_SIDE_PX} / sqrt(ST_Area(geom) + 1)) / ln(2))::int AS visible_zoom
  ) AS visibility
  WHERE attributes ? 'area'
  UNION ALL
  SELECT 'water', 'sea', NULL, 0, ST_Subdivide(geom, 2048) FROM sea
  UNION ALL
  SELECT 'settlements', class, names ->> 'name', "minZoom", geom FROM settlements
  UNION ALL
  (
    SELECT DISTINCT ON (toponym_id, house ->> 'number')
      'house_numbers', 'house', house ->> 'number', ${MAX_TILE_ZOOM}, geom
    FROM numbered_parts WHERE house IS NOT NULL
  )
  ORDER BY min_zoom, geom;

  CREATE INDEX ON features USING gist (geom);
  CREATE INDEX ON features USING gist (geom) WHERE min_zoom <= 13;
  CREATE INDEX ON features USING gist (geom) WHERE min_zoom <= 10;
  ANALYZE features;
`;

export const BUILD_TILE_FEATURES_SQL = [BUILD_SEA_SQL, BUILD_FEATURES_SQL].join(
  '',
);
