import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Coordinates } from '../http/common-schemas.ts';
import type { SearchNames } from './address-matching.ts';
import type { Address } from './geo-schemas.ts';
import { selectPoints } from './map-repository.ts';

const MAX_HOUSE_DISTANCE_M = 75;
const MAX_STREET_DISTANCE_M = 500;
const MAX_LANDMARK_DISTANCE_M = 2_000;
const CANDIDATES_PER_INDEX_SCAN = 30;

export type AddressRow = Omit<Address, 'formattedAddress'>;

/** A street, a settlement, or one name of a landmark. */
export interface ToponymRow extends AddressRow, Coordinates, SearchNames {
  id: number;
}

export interface LandmarkRow extends ToponymRow {
  /** True when the landmark's address has the requested street or settlement. */
  isAtLocation: boolean;
}

export interface HouseRow extends Coordinates {
  name: string;
  /** False for a house with another number than the requested one. */
  isExact: boolean;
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

/**
 * Returns the toponyms that share the most trigrams with `text`, as a whole or in part, largest first.
 * Landmarks have their own scan, so that those named after a street cannot displace it.
 */
export async function findSimilarToponyms(
  database: Database,
  text: string,
): Promise<ToponymRow[]> {
  const { rows } = await sql<ToponymRow>`
    SELECT id, precision, name, settlement, search_name, search_settlement, lat, lon
    FROM map.toponyms
    WHERE id = ANY(ARRAY(
      (
        SELECT id FROM map.toponyms WHERE precision <> 'landmark'
        ORDER BY search_name <-> ${text}::text
        LIMIT ${CANDIDATES_PER_INDEX_SCAN}
      ) UNION ALL (
        SELECT id FROM map.toponyms WHERE precision <> 'landmark'
        ORDER BY (search_name || ' ' || search_settlement) <->> ${text}::text
        LIMIT ${CANDIDATES_PER_INDEX_SCAN}
      ) UNION ALL (
        SELECT id FROM map.toponyms WHERE precision = 'landmark'
        ORDER BY search_name <-> ${text}::text
        LIMIT ${CANDIDATES_PER_INDEX_SCAN}
      )
    ))
    ORDER BY precision = 'settlement' DESC, house_count DESC, id
  `.execute(database);
  return rows;
}

/** Returns the landmarks with `text` in a name: first those whose address has `location`, then others near it, each nearest first. */
export async function findLandmarksNear(
  database: Database,
  text: string,
  location: ToponymRow,
): Promise<LandmarkRow[]> {
  const isAtLocation =
    location.precision === 'settlement'
      ? sql`settlement = ${location.name}`
      : sql`strpos(name, ' ' || ${location.name}) > 0 AND search_settlement = ${location.searchSettlement}`;
  const { rows } = await sql<LandmarkRow>`
    SELECT id, precision, name, settlement, search_name, search_settlement, lat, lon, is_at_location
    FROM map.toponyms, ${selectPoints([location])} AS point,
    LATERAL (
      SELECT (${isAtLocation}) IS TRUE AS is_at_location,
        ST_Distance(map.project_point(lon, lat), point.geom) / point.units_per_meter AS distance_m
    ) AS proximity
    WHERE precision = 'landmark' AND search_name %> ${text}::text
      AND (is_at_location OR distance_m <= ${MAX_LANDMARK_DISTANCE_M})
    ORDER BY is_at_location DESC, distance_m
    LIMIT ${CANDIDATES_PER_INDEX_SCAN}
  `.execute(database);
  return rows;
}

/**
 * Returns, for each request, the house with that number ("12" before "12-14"), or else the one
 * with the closest number. Returns null without a number, or when the toponym has no houses.
 */
export async function findClosestHouses(
  database: Database,
  requests: { toponymId: number; houseNumber: string | null }[],
): Promise<(HouseRow | null)[]> {
  const { rows } = await sql<{ house: HouseRow | null }>`
    SELECT (
      SELECT json_build_object('name', name, 'isExact', is_exact, 'lat', ST_Y(point), 'lon', ST_X(point))
      FROM (
        SELECT name, geom, house_number = ANY(search_numbers) AS is_exact
        FROM map.houses
        WHERE toponym_id = request.toponym_id AND house_number IS NOT NULL
        ORDER BY is_exact DESC,
          abs(substring(search_numbers[1], '^[0-9]+')::numeric - substring(house_number, '^[0-9]+')::numeric),
          cardinality(search_numbers), id
        LIMIT 1
      ) AS closest_house, ST_Transform(geom, 4326) AS point
    ) AS house
    FROM unnest(
      ${requests.map(request => request.toponymId)}::int[],
      ${requests.map(request => request.houseNumber)}::text[]
    ) WITH ORDINALITY AS request (toponym_id, house_number)
    ORDER BY ordinality
  `.execute(database);
  return rows.map(row => row.house);
}
