import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { TileParams } from './geo-schemas.ts';

const TILE_EXTENT = 4096;
/** In tile coordinates. Keeps wide lines unbroken across tile edges. */
const TILE_BUFFER = 64;

/** Returns a Mapbox Vector Tile, which has no bytes where the map has no features. */
export async function renderTile(
  database: Database,
  { z, x, y }: Omit<TileParams, 'version'>,
): Promise<Buffer> {
  const { rows } = await sql<{ data: Buffer }>`
    SELECT ST_AsMVT(feature, features.layer, ${TILE_EXTENT}, 'geom') AS data
    FROM map.features, LATERAL (
      SELECT
        features.class,
        features.name,
        ST_AsMVTGeom(
          features.geom, ST_TileEnvelope(${z}, ${x}, ${y}), ${TILE_EXTENT}, ${TILE_BUFFER}
        ) AS geom
    ) AS feature
    WHERE features.min_zoom <= ${z}
      AND features.geom && ST_TileEnvelope(${z}, ${x}, ${y}, margin => ${TILE_BUFFER / TILE_EXTENT})
    GROUP BY features.layer
  `.execute(database);
  return Buffer.concat(rows.map(layer => layer.data));
}
