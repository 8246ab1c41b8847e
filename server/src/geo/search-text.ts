/** Letters that Unicode decomposition does not reduce to a base letter. */
const LETTER_REPLACEMENTS = new Map(
  Object.entries({
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ı: 'i',
  }),
);

const ABBREVIATIONS = new Map(
  Object.entries({
    av: 'avenue',
    ave: 'avenue',
    avda: 'avenida',
    bd: 'boulevard',
    blvd: 'boulevard',
    hbf: 'hauptbahnhof',
    ln: 'lane',
    rd: 'road',
    sq: 'square',
    ул: 'улица',
    пер: 'переулок',
    просп: 'проспект',
  }),
);

function expandAbbreviation(word: string): string {
  return ABBREVIATIONS.get(word) ?? word.replace(/str$/, 'strasse');
}

/** Reduces `text` to lowercase words without accents, punctuation or common abbreviations. */
export function normalizeSearchText(text: string): string {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/\p{Mark}/gu, '')
    .replaceAll(
      /\P{ASCII}/gu,
      letter => LETTER_REPLACEMENTS.get(letter) ?? letter,
    )
    .match(/[\p{Letter}\p{Number}]+/gu);
  return (words ?? []).map(expandAbbreviation).join(' ');
}

export function normalizeHouseNumber(houseNumber: string): string {
  return houseNumber.toLowerCase().replaceAll(/\s/g, '').replaceAll('–', '-');
}

/** Returns the queries that find `houseNumber`: "12-14" is also found by "12" and by "14". */
export function getSearchNumbers(houseNumber: string): string[] {
  const normalizedNumber = normalizeHouseNumber(houseNumber);
  return [...new Set([normalizedNumber, ...normalizedNumber.split(/[-/,;]/)])];
}

/**
 * Counts the insertions, deletions, substitutions and adjacent transpositions from `source` to `target`.
 * Returns Infinity above `maxDistance`, which must be small: the time is exponential in it.
 */
export function getEditDistance(
  source: string,
  target: string,
  maxDistance: number,
): number {
  if (source === target) {
    return 0;
  }
  if (
    maxDistance === 0 ||
    Math.abs(source.length - target.length) > maxDistance
  ) {
    return Infinity;
  }
  let index = 0;
  while (source[index] === target[index]) {
    index++;
  }
  const getRemainingDistance = (sourceOffset: number, targetOffset: number) =>
    getEditDistance(
      source.slice(index + sourceOffset),
      target.slice(index + targetOffset),
      maxDistance - 1,
    );
  const isTransposed =
    source[index] === target[index + 1] && source[index + 1] === target[index];
  return (
    1 +
    Math.min(
      getRemainingDistance(0, 1),
      getRemainingDistance(1, 0),
      getRemainingDistance(1, 1),
      isTransposed ? getRemainingDistance(2, 2) : Infinity,
    )
  );
}
