import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { defineSingleton, type AppContext } from '../app-context.ts';
import { createMapNotLoadedError } from './geo-errors.ts';
import type { TileParams } from './geo-schemas.ts';
import { withMap } from './map-repository.ts';
import { renderTile } from './tile-repository.ts';

const MAX_CACHE_SIZE_BYTES = 32 * 1024 * 1024;
const MAX_CACHED_TILE_COUNT = 10_000;

const compressData = promisify(gzip);

interface Tile {
  /** The version of the map that the tile shows. */
  version: string;
  data: Buffer;
  gzipData: Buffer;
}

const getTileCache = defineSingleton(
  () =>
    new LRUCache<string, Tile>({
      max: MAX_CACHED_TILE_COUNT,
      maxSize: MAX_CACHE_SIZE_BYTES,
      sizeCalculation: tile => tile.data.length + tile.gzipData.length,
    }),
);

function getCacheKey({ version, z, x, y }: TileParams): string {
  return `${version}/${z}/${x}/${y}`;
}

/** When `params.version` has been replaced, returns the tile of the current map. */
export async function getTile(
  context: AppContext,
  params: TileParams,
): Promise<Tile> {
  const cache = getTileCache(context);
  const tile = await withMap(context.database, async (transaction, map) => {
    const { version } = map;
    const cacheKey = getCacheKey({ ...params, version });
    const cachedTile = cache.get(cacheKey);
    if (cachedTile) {
      return cachedTile;
    }
    const data = await renderTile(transaction, params);
    // The copy releases zlib's 16 KB output buffer, which a small tile would keep alive.
    const gzipData = Buffer.from(await compressData(data));
    const renderedTile = { version, data, gzipData };
    cache.set(cacheKey, renderedTile);
    return renderedTile;
  });
  if (!tile) {
    throw createMapNotLoadedError();
  }
  return tile;
}
