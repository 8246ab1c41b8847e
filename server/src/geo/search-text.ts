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

/** Counts the insertions, deletions, substitutions and adjacent transpositions from `source` to `target`. */
export function getEditDistance(source: string, target: string): number {
  const columnCount = target.length + 1;
  const distances = new Uint16Array((source.length + 1) * columnCount);
  const getDistance = (row: number, column: number) =>
    row === 0 || column === 0
      ? row + column
      : (distances[row * columnCount + column] ?? 0);

  for (let row = 1; row <= source.length; row++) {
    for (let column = 1; column <= target.length; column++) {
      const isEqual = source[row - 1] === target[column - 1];
      const isTransposed =
        row > 1 &&
        source[row - 1] === target[column - 2] &&
        source[row - 2] === target[column - 1];
      distances[row * columnCount + column] = Math.min(
        getDistance(row - 1, column) + 1,
        getDistance(row, column - 1) + 1,
        getDistance(row - 1, column - 1) + (isEqual ? 0 : 1),
        isTransposed ? getDistance(row - 2, column - 2) + 1 : Infinity,
      );
    }
  }
  return getDistance(source.length, target.length);
}
