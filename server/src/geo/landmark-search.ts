import type { Database } from '../database/connection.ts';
import { matchNames, type NameMatch } from './address-matching.ts';
import {
  findLandmarksNear,
  findSimilarToponyms,
  type LandmarkRow,
  type ToponymRow,
} from './address-repository.ts';
import { removeGenericWords } from './generic-words.ts';
import { normalizeSearchText } from './search-text.ts';

const MAX_QUERY_WORD_COUNT = 10;
const MAX_LOCATION_COUNT = 4;
/** A text that matches more names than this equally well, such as "Street", is no location. */
const MAX_TIED_NAME_COUNT = 3;
/** Leaves room in the results for the location. */
const MAX_LANDMARK_COUNT = 6;

/** Penalties are in typos. */
const GENERIC_WORD_PENALTY = 0.9;
const NEARBY_PENALTY = 0.6;

type ToponymMatch = NameMatch<ToponymRow>;

/** One way to read a query as a landmark and a location. */
interface LocatedQuery {
  landmarkText: string;
  location: ToponymMatch;
  isLocationFirst: boolean;
}

/** Returns each way to divide `query` into a landmark and a location, in either order. */
function splitQuery(query: string) {
  const words = query.split(/[\s,]+/, MAX_QUERY_WORD_COUNT);
  const splits = [];
  for (let index = 1; index < words.length; index++) {
    splits.push(
      {
        landmarkText: words.slice(0, index).join(' '),
        locationText: words.slice(index).join(' '),
        isLocationFirst: false,
      },
      {
        landmarkText: words.slice(-index).join(' '),
        locationText: words.slice(0, -index).join(' '),
        isLocationFirst: true,
      },
    );
  }
  return splits;
}

function matchLocation(text: string, toponyms: ToponymRow[]): ToponymMatch[] {
  const matches = matchNames(text, toponyms);
  const bestMatches = matches.filter(
    ({ penalty }) => penalty === matches[0]?.penalty,
  );
  const names = new Set(bestMatches.map(match => match.candidate.searchName));
  return names.size > MAX_TIED_NAME_COUNT ? [] : bestMatches;
}

/** Returns the readings of `query` that start or end with one of `toponyms`, best first. */
function listLocatedQueries(
  query: string,
  toponyms: ToponymRow[],
): LocatedQuery[] {
  // Of two landmarks, as in "Starbucks Central Station", the second is the location.
  const nonLandmarks = toponyms.filter(row => row.precision !== 'landmark');
  return splitQuery(query)
    .flatMap(({ locationText, ...split }) =>
      matchLocation(
        locationText,
        split.isLocationFirst ? nonLandmarks : toponyms,
      ).map(location => ({ ...split, location })),
    )
    .sort((first, second) => first.location.penalty - second.location.penalty)
    .slice(0, MAX_LOCATION_COUNT);
}

/** Returns the `rows` that match `text` with the fewest typos, in their given order. */
function matchLandmarks(text: string, rows: LandmarkRow[]) {
  const matches = rows.flatMap(row => matchNames(text, [row]));
  const minTypoCount = Math.floor(
    Math.min(...matches.map(match => match.penalty)),
  );
  return matches.filter(({ penalty }) => penalty < minTypoCount + 1);
}

/** Returns the landmarks at `location`, or else those near it, followed by `location`. */
async function findAtLocation(
  database: Database,
  { landmarkText, location, isLocationFirst }: LocatedQuery,
): Promise<ToponymMatch[]> {
  // In "Hotel on Mill Lane", the category is all that names the landmark.
  const [firstWord = ''] = normalizeSearchText(landmarkText).split(' ');
  const text = removeGenericWords(landmarkText) || firstWord;
  const matches = matchLandmarks(
    text,
    await findLandmarksNear(database, text, location.candidate),
  );
  const [nearestMatch] = matches;
  const isAtLocation = nearestMatch?.candidate.isAtLocation;
  // What follows a street is more often a town outside the map than a landmark on another street.
  if (!nearestMatch || (isLocationFirst && !isAtLocation)) {
    return [];
  }
  const penalty =
    location.penalty +
    nearestMatch.penalty +
    (isAtLocation ? 0 : NEARBY_PENALTY);
  const landmarks = matches
    .filter(({ candidate }) => candidate.isAtLocation === isAtLocation)
    .slice(0, MAX_LANDMARK_COUNT);
  return [...landmarks, location].map(match => ({ ...match, penalty }));
}

async function findByLocation(
  database: Database,
  query: string,
): Promise<ToponymMatch[]> {
  const toponyms = await findSimilarToponyms(
    database,
    normalizeSearchText(query),
  );
  for (const locatedQuery of listLocatedQueries(query, toponyms)) {
    const matches = await findAtLocation(database, locatedQuery);
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}

async function findWithoutGenericWords(
  database: Database,
  query: string,
): Promise<ToponymMatch[]> {
  const text = removeGenericWords(query);
  if (text === normalizeSearchText(query)) {
    return [];
  }
  const toponyms = await findSimilarToponyms(database, text);
  const landmarks = toponyms.filter(row => row.precision === 'landmark');
  return matchNames(text, landmarks).map(match => ({
    ...match,
    penalty: match.penalty + GENERIC_WORD_PENALTY,
  }));
}

/** Returns the list whose first match has the lower penalty, and `first` on a tie. */
function selectBetterMatches(
  first: ToponymMatch[],
  second: ToponymMatch[],
): ToponymMatch[] {
  const getPenalty = ([match]: ToponymMatch[]) => match?.penalty ?? Infinity;
  return getPenalty(second) < getPenalty(first) ? second : first;
}

/** Finds the landmarks for a `query` that has more than their name: "Hotel Ibis", or "Aldi Mill Lane". */
export async function findQualifiedLandmarks(
  database: Database,
  query: string,
): Promise<ToponymMatch[]> {
  return selectBetterMatches(
    await findByLocation(database, query),
    await findWithoutGenericWords(database, query),
  );
}
