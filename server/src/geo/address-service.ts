import type { AppContext } from '../app-context.ts';
import type { Database } from '../database/connection.ts';
import type { Coordinates } from '../http/common-schemas.ts';
import { matchNames } from './address-matching.ts';
import {
  findHouses,
  findNearestAddresses,
  findSimilarToponyms,
  type AddressRow,
} from './address-repository.ts';
import { formatCoordinates, parseCoordinates } from './coordinate-text.ts';
import { createMapNotLoadedError } from './geo-errors.ts';
import type {
  Address,
  GeocodeResult,
  ReverseGeocodeResult,
} from './geo-schemas.ts';
import { withMap } from './map-repository.ts';
import { normalizeSearchText } from './search-text.ts';

const MAX_RESULT_COUNT = 8;
const MAX_QUERY_PART_COUNT = 6;
/** Below one typo, so the street that was typed outranks a similar street that has the number. */
const MISSING_HOUSE_PENALTY = 0.5;

type Context = Pick<AppContext, 'database'>;

function toAddress({ precision, name, settlement }: AddressRow): Address {
  const formattedAddress = settlement ? `${name}, ${settlement}` : name;
  return { formattedAddress, precision, name, settlement };
}

function toNearestAddress(row: AddressRow): Address {
  const address = toAddress(row);
  return row.precision === 'street'
    ? { ...address, formattedAddress: `near ${address.formattedAddress}` }
    : address;
}

function toCoordinateAddress(point: Coordinates): Address {
  return toAddress({
    precision: 'coordinates',
    name: formatCoordinates(point),
    settlement: null,
  });
}

/** Returns the address of each point: null when no map is loaded or nothing named is near. */
export async function findAddresses(
  { database }: Context,
  points: readonly Coordinates[],
): Promise<(Address | null)[]> {
  if (points.length === 0) {
    return [];
  }
  const rows = await withMap(database, transaction =>
    findNearestAddresses(transaction, points),
  );
  return points.map((_, index) => {
    const row = rows?.[index];
    return row ? toNearestAddress(row) : null;
  });
}

export async function reverseGeocode(
  { database }: Context,
  point: Coordinates,
): Promise<ReverseGeocodeResult> {
  const rows = await withMap(database, transaction =>
    findNearestAddresses(transaction, [point]),
  );
  const row = rows?.[0];
  return {
    ...(row ? toNearestAddress(row) : toCoordinateAddress(point)),
    isMapLoaded: rows !== null,
  };
}

/** A pasted address can end in a region or country, so without a match its last part is dropped. */
async function findToponymMatches(database: Database, query: string) {
  const parts = query.split(', ', MAX_QUERY_PART_COUNT);
  for (let partCount = parts.length; partCount > 0; partCount--) {
    const text = parts.slice(0, partCount).join(', ');
    const toponyms = await findSimilarToponyms(
      database,
      normalizeSearchText(text),
    );
    const matches = matchNames(text, toponyms);
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}

/** Finds the street first and the number second, so that a typo in the name cannot change the number. */
async function searchAddresses(
  database: Database,
  query: string,
): Promise<GeocodeResult[]> {
  const matches = await findToponymMatches(database, query);
  const houses = await findHouses(
    database,
    matches.map(match => match.candidate.id),
    matches.flatMap(match => match.houseNumber ?? []),
  );

  return matches
    .map(({ candidate, houseNumber, penalty }) => {
      const house = houses.find(
        ({ toponymId, searchNumbers }) =>
          toponymId === candidate.id &&
          searchNumbers.some(number => number === houseNumber),
      );
      return house
        ? { ...candidate, ...house, precision: 'house' as const, penalty }
        : { ...candidate, penalty: penalty + MISSING_HOUSE_PENALTY };
    })
    .sort((first, second) => first.penalty - second.penalty)
    .filter(
      (row, index, rows) => rows.findIndex(({ id }) => id === row.id) === index,
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(row => ({ ...toAddress(row), lat: row.lat, lon: row.lon }));
}

/** Pasted coordinates need no map. */
export async function geocode(
  { database }: Context,
  query: string,
): Promise<GeocodeResult[]> {
  const point = parseCoordinates(query);
  if (point) {
    return [{ ...toCoordinateAddress(point), ...point }];
  }
  const results = await withMap(database, transaction =>
    searchAddresses(transaction, query),
  );
  if (!results) {
    throw createMapNotLoadedError();
  }
  return results;
}
