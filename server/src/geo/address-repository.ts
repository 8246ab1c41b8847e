import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Coordinates } from '../http/common-schemas.ts';
import type { SearchNames } from './address-matching.ts';
import type { Address } from './geo-schemas.ts';
import { selectPoints } from './map-repository.ts';

const MAX_HOUSE_DISTANCE_M = 75;
const MAX_STREET_DISTANCE_M = 500;
const CANDIDATES_PER_INDEX_SCAN = 30;

export type AddressRow = Omit<Address, 'formattedAddress'>;

/** A street or a settlement. */
interface ToponymRow extends AddressRow, Coordinates, SearchNames {
  id: number;
}

interface HouseRow extends Coordinates {
  toponymId: number;
  name: string;
  searchNumbers: string[];
}

/** Returns, for each point, the nearest house or else the nearest street, or null when both are too far. */
export async function findNearestAddresses(
  database: Database,
  points: readonly Coordinates[],
): Promise<(AddressRow | null)[]> {
  const { rows } = await sql<{ address: AddressRow | null }>`
    SELECT coalesce(
      (
        SELECT json_build_object('precision', 'house', 'name', name, 'settlement', settlement)
        FROM map.houses
        WHERE ST_DWithin(geom, point.geom, ${MAX_HOUSE_DISTANCE_M} * point.units_per_meter)
        ORDER BY geom <-> point.geom
        LIMIT 1
      ),
      (
        SELECT json_build_object('precision', 'street', 'name', name, 'settlement', settlement)
        FROM map.street_segments
        WHERE ST_DWithin(geom, point.geom, ${MAX_STREET_DISTANCE_M} * point.units_per_meter)
        ORDER BY geom <-> point.geom
        LIMIT 1
      )
    ) AS address
    FROM ${selectPoints(points)} AS point
    ORDER BY point.index
  `.execute(database);
  return rows.map(row => row.address);
}

/** Returns the toponyms that share the most trigrams with `text`, as a whole or in part, largest first. */
export async function findSimilarToponyms(
  database: Database,
  text: string,
): Promise<ToponymRow[]> {
  const { rows } = await sql<ToponymRow>`
    SELECT id, precision, name, settlement, search_name, search_settlement, lat, lon
    FROM map.toponyms
    WHERE id IN (
      (
        SELECT id FROM map.toponyms
        ORDER BY search_name <-> ${text}::text
        LIMIT ${CANDIDATES_PER_INDEX_SCAN}
      ) UNION ALL (
        SELECT id FROM map.toponyms
        ORDER BY (search_name || ' ' || search_settlement) <->> ${text}::text
        LIMIT ${CANDIDATES_PER_INDEX_SCAN}
      )
    )
    ORDER BY precision = 'settlement' DESC, house_count DESC, id
  `.execute(database);
  return rows;
}

/** A house numbered "12" precedes one numbered "12-14". */
export async function findHouses(
  database: Database,
  toponymIds: number[],
  houseNumbers: string[],
): Promise<HouseRow[]> {
  const { rows } = await sql<HouseRow>`
    SELECT toponym_id, name, search_numbers, ST_Y(point) AS lat, ST_X(point) AS lon
    FROM map.houses, ST_Transform(geom, 4326) AS point
    WHERE toponym_id = ANY(${toponymIds}::int[])
      AND search_numbers && ${houseNumbers}::text[]
    ORDER BY cardinality(search_numbers), id
  `.execute(database);
  return rows;
}
