import type { Address } from './geo-schemas.ts';
import {
  getEditDistance,
  normalizeHouseNumber,
  normalizeSearchText,
} from './search-text.ts';

/** Matches "12", "12a", "12 A", "12 bis", "12-14", "12,14" and "12/3". */
const HOUSE_NUMBER_PATTERN =
  /\d+(?: ?(?:bis|ter|\p{Letter}))?(?: ?[-–/,;] ?\d{1,3}\p{Letter}?)*(?![\p{Letter}\d])/giu;
const POSTCODE_PATTERN = /(?<!\d)\d{4,6}(?!\d)/g;
const MAX_NUMBER_COUNT = 3;
const MAX_QUERY_PART_COUNT = 6;

/** Penalties are in typos: a name that is still being typed ranks above a mistyped one. */
const NAME_PREFIX_PENALTY = 0.7;
const LATER_WORD_PENALTY = 0.8;
const WORD_ORDER_PENALTY = 0.9;
const MAX_PENALTY_SPREAD = 1;

/** One way to read a query. A number can be a house number, a postcode or part of a name. */
interface QueryInterpretation {
  text: string;
  houseNumber: string | null;
}

/** The normalized names of a street, settlement or landmark. */
export interface SearchNames extends Pick<Address, 'precision'> {
  searchName: string;
  searchSettlement: string;
}

export interface NameMatch<Candidate> {
  candidate: Candidate;
  houseNumber: string | null;
  /** 0 for an exact match. */
  penalty: number;
}

export function hasPostcodeFormat(number: string): boolean {
  return number.search(POSTCODE_PATTERN) === 0;
}

function hasStreetAndNumber(text: string): boolean {
  const numbers = text.match(HOUSE_NUMBER_PATTERN) ?? [];
  return /\p{Letter}{3}/u.test(text) && !numbers.every(hasPostcodeFormat);
}

/**
 * Returns the texts to search for until one matches. A pasted address can end in a
 * region or country, and can start with the addressee's name, so variants omit those parts.
 */
export function listQueryVariants(query: string): string[] {
  const parts = query.split(', ', MAX_QUERY_PART_COUNT);
  const hasAddressee =
    hasStreetAndNumber(parts[1] ?? '') && !hasStreetAndNumber(parts[0] ?? '');
  const variants = [];
  for (let partCount = parts.length; partCount > 0; partCount--) {
    variants.push(parts.slice(0, partCount).join(', '));
    if (hasAddressee && partCount > 1) {
      variants.push(parts.slice(1, partCount).join(', '));
    }
  }
  return variants;
}

/** Returns the interpretations of `query`, those with a house number first. */
function interpretQuery(query: string): QueryInterpretation[] {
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

/** Normalization turns "ß" into "ss", but mistyping it is still one typo. */
function countTypos(letters: string, target: string): number {
  const allowedTypoCount = getAllowedTypoCount(letters.length);
  return Math.min(
    getEditDistance(letters, target, allowedTypoCount),
    getEditDistance(
      letters.replaceAll('ss', 'ß'),
      target.replaceAll('ss', 'ß'),
      allowedTypoCount,
    ),
  );
}

/** Returns the typo count against the closest of `targets`, or Infinity when it is too high. */
function getTypoPenalty(letters: string, targets: string[]): number {
  return Math.min(...targets.map(target => countTypos(letters, target)));
}

/** True when each word of `text`, apart from the settlement's, starts a word of the name. */
function hasAllWords(text: string, names: SearchNames): boolean {
  const settlementWords = names.searchSettlement.split(' ');
  const words = text.split(' ').filter(word => !settlementWords.includes(word));
  return (
    words.length > 0 &&
    words.every(word => ` ${names.searchName}`.includes(` ${word}`))
  );
}

/** Returns Infinity when `text` does not match. Spaces are ignored, so "Haupt Strasse" equals "Hauptstrasse". */
function getPenalty(text: string, names: SearchNames): number {
  const letters = getLetters(text);
  const name = getLetters(names.searchName);
  const settlement = getLetters(names.searchSettlement);
  const words = names.searchName.split(' ').map(getLetters);
  const [namePrefix = '', ...laterWordPrefixes] = words
    .map((_, wordIndex) => words.slice(wordIndex).join('') + settlement)
    .map(nameFromWord => nameFromWord.slice(0, letters.length));
  return Math.min(
    getTypoPenalty(letters, [name, name + settlement, settlement + name]),
    getTypoPenalty(letters, [namePrefix]) + NAME_PREFIX_PENALTY,
    getTypoPenalty(letters, laterWordPrefixes) + LATER_WORD_PENALTY,
    hasAllWords(text, names) ? WORD_ORDER_PENALTY : Infinity,
  );
}

/** Returns the candidates that match an interpretation of `query`, best first. */
export function matchNames<Candidate extends SearchNames>(
  query: string,
  candidates: Candidate[],
): NameMatch<Candidate>[] {
  const matches = interpretQuery(query)
    .flatMap(({ text, houseNumber }) =>
      candidates
        // A landmark has no house numbers.
        .filter(({ precision }) => precision !== 'landmark' || !houseNumber)
        .map(candidate => ({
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
