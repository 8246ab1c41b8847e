import type { AppContext } from '../app-context.ts';
import type { Database } from '../database/connection.ts';
import type { Coordinates } from '../http/common-schemas.ts';
import {
  hasPostcodeFormat,
  listQueryVariants,
  matchNames,
  type NameMatch,
} from './address-matching.ts';
import {
  findClosestHouses,
  findNearestAddresses,
  findSimilarToponyms,
  type AddressRow,
  type HouseRow,
  type ToponymRow,
} from './address-repository.ts';
import { formatCoordinates, parseCoordinates } from './coordinate-text.ts';
import { createMapNotLoadedError } from './geo-errors.ts';
import type {
  Address,
  GeocodeResult,
  ReverseGeocodeResult,
} from './geo-schemas.ts';
import { findQualifiedLandmarks } from './landmark-search.ts';
import { withMap } from './map-repository.ts';
import { normalizeSearchText } from './search-text.ts';

const MAX_RESULT_COUNT = 8;
/** Below one typo, so the street that was typed outranks a similar street that has the number. */
const MISSING_HOUSE_PENALTY = 0.5;
/** Two typos can also be a short name, as in "BP Mill Lane". */
const MIN_INCONCLUSIVE_PENALTY = 2;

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

async function matchToponyms(database: Database, query: string) {
  const text = normalizeSearchText(query);
  const toponyms = await findSimilarToponyms(database, text);
  const matches = matchNames(query, toponyms);
  const isAddress = matches[0] && matches[0].candidate.precision !== 'landmark';
  const settlement = toponyms
    .map(toponym => toponym.searchSettlement)
    .find(name => text.endsWith(` ${name}`));
  if (isAddress || !settlement) {
    return matches;
  }
  // For "Ibis Aachen", the many landmarks with "Aachen" in their name displace some with "Ibis".
  const displacedToponyms = await findSimilarToponyms(
    database,
    text.slice(0, -settlement.length),
  );
  return matchNames(query, [...toponyms, ...displacedToponyms]);
}

/** Returns the matches of the first variant of `query` that has any. */
async function findNameMatches(database: Database, query: string) {
  for (const text of listQueryVariants(query)) {
    const matches = await matchToponyms(database, text);
    if (matches.length > 0) {
      return { matches, isWholeQuery: text === query };
    }
  }
  return { matches: [], isWholeQuery: false };
}

async function findToponymMatches(database: Database, query: string) {
  const { matches, isWholeQuery } = await findNameMatches(database, query);
  const [bestMatch] = matches;
  // The part that a variant omits can be the street, as in "Aldi, Mill Lane".
  const isConclusive =
    bestMatch &&
    bestMatch.penalty < MIN_INCONCLUSIVE_PENALTY &&
    (isWholeQuery || bestMatch.candidate.precision !== 'landmark');
  if (isConclusive) {
    return matches;
  }
  const landmarkMatches = await findQualifiedLandmarks(database, query);
  return landmarkMatches.length > 0 ? landmarkMatches : matches;
}

function resolveMatch(
  { candidate, houseNumber, penalty }: NameMatch<ToponymRow>,
  house: HouseRow | null,
): ToponymRow & { penalty: number; unmappedHouseNumber?: string } {
  if (house?.isExact) {
    return { ...candidate, ...house, precision: 'house', penalty };
  }
  const row = { ...candidate, penalty: penalty + MISSING_HOUSE_PENALTY };
  if (!houseNumber || hasPostcodeFormat(houseNumber)) {
    return row;
  }
  const { lat, lon } = house ?? candidate;
  return { ...row, lat, lon, unmappedHouseNumber: houseNumber };
}

/** Finds the street first and the number second, so that a typo in the name cannot change the number. */
async function searchAddresses(
  database: Database,
  query: string,
): Promise<GeocodeResult[]> {
  const matches = await findToponymMatches(database, query);
  const houses = await findClosestHouses(
    database,
    matches.map(({ candidate, houseNumber }) => ({
      toponymId: candidate.id,
      houseNumber,
    })),
  );

  return matches
    .map((match, index) => resolveMatch(match, houses[index] ?? null))
    .sort((first, second) => first.penalty - second.penalty)
    .filter(
      (row, index, rows) => rows.findIndex(({ id }) => id === row.id) === index,
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(({ lat, lon, unmappedHouseNumber, ...row }) => ({
      ...toAddress(row),
      lat,
      lon,
      unmappedHouseNumber,
    }));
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
