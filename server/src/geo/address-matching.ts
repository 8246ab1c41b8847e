import {
  getEditDistance,
  normalizeHouseNumber,
  normalizeSearchText,
} from './search-text.ts';

/** Matches "12", "12a", "12 A", "12 bis", "12-14" and "12/3". */
const HOUSE_NUMBER_PATTERN =
  /\d+(?: ?(?:bis|ter|\p{Letter}))?(?: ?[-–/] ?\d+\p{Letter}?)?(?![\p{Letter}\d])/giu;
const POSTCODE_PATTERN = /(?<!\d)\d{4,6}(?!\d)/g;
const MAX_NUMBER_COUNT = 3;

/** Penalties are in typos: a name that is still being typed ranks above a mistyped one. */
const PARTIAL_NAME_PENALTY = 0.75;
const MAX_PENALTY_SPREAD = 1;

/** One way to read a query. A number can be a house number, a postcode or part of a name. */
export interface QueryInterpretation {
  text: string;
  houseNumber: string | null;
}

/** The normalized names of a street or a settlement. */
export interface SearchNames {
  searchName: string;
  searchSettlement: string;
}

export interface NameMatch<Candidate> {
  candidate: Candidate;
  houseNumber: string | null;
  /** 0 for an exact match. */
  penalty: number;
}

/** Returns the interpretations of `query`, those with a house number first. */
export function interpretQuery(query: string): QueryInterpretation[] {
  const createInterpretation = (text: string, houseNumber: string | null) => ({
    text: normalizeSearchText(text.replaceAll(POSTCODE_PATTERN, ' ')),
    houseNumber,
  });
  const interpretations = [...query.matchAll(HOUSE_NUMBER_PATTERN)]
    .slice(0, MAX_NUMBER_COUNT)
    .map(({ 0: number, index }) =>
      createInterpretation(
        `${query.slice(0, index)} ${query.slice(index + number.length)}`,
        normalizeHouseNumber(number),
      ),
    );
  return [...interpretations, createInterpretation(query, null)].filter(
    ({ text }) => text !== '',
  );
}

function getAllowedTypoCount(letterCount: number): number {
  if (letterCount < 4) {
    return 0;
  }
  return letterCount < 14 ? 1 : 2;
}

/** Drops a year from a name, as in "Rue du 8 Mai 1945", because interpretQuery takes it for a postcode. */
function getLetters(text: string): string {
  return text.replaceAll(POSTCODE_PATTERN, '').replaceAll(' ', '');
}

/** Returns Infinity when `text` does not match. Spaces are ignored, so "Haupt Strasse" equals "Hauptstrasse". */
function getPenalty(text: string, names: SearchNames): number {
  const letters = getLetters(text);
  const countTypos = (targets: string[]) => {
    const typoCount = Math.min(
      ...targets.map(target => getEditDistance(letters, target)),
    );
    return typoCount <= getAllowedTypoCount(letters.length)
      ? typoCount
      : Infinity;
  };
  const name = getLetters(names.searchName);
  const settlement = getLetters(names.searchSettlement);
  const words = names.searchName.split(' ').map(getLetters);
  const partialNames = words
    .map((_, wordIndex) => words.slice(wordIndex).join('') + settlement)
    .map(nameFromWord => nameFromWord.slice(0, letters.length));
  return Math.min(
    countTypos([name, name + settlement, settlement + name]),
    countTypos(partialNames) + PARTIAL_NAME_PENALTY,
  );
}

/** Returns the candidates that match an interpretation, best first. */
export function matchNames<Candidate extends SearchNames>(
  interpretations: QueryInterpretation[],
  candidates: Candidate[],
): NameMatch<Candidate>[] {
  const matches = interpretations
    .flatMap(({ text, houseNumber }) =>
      candidates.map(candidate => ({
        candidate,
        houseNumber,
        penalty: getPenalty(text, candidate),
      })),
    )
    .filter(match => Number.isFinite(match.penalty))
    .sort((first, second) => first.penalty - second.penalty);
  const maxPenalty = (matches[0]?.penalty ?? 0) + MAX_PENALTY_SPREAD;
  return matches.filter(match => match.penalty <= maxPenalty);
}
