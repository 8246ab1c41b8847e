import fc from 'fast-check';

const NUMBERS = [
  0,
  -1,
  0.5,
  90,
  -90,
  180,
  -180,
  2 ** 15,
  2 ** 31,
  2 ** 53 - 1,
  2 ** 63,
  1e40,
  -1e40,
  1e-50,
  Number.MIN_VALUE,
  Number.MAX_VALUE,
];

const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  '\\',
  "'",
  '"{,}',
  '(*[',
  '__proto__',
  '😀',
  'İ'.repeat(80),
  'NaN',
  'Infinity',
  '-1',
  '1e3',
  '9'.repeat(19),
  'x'.repeat(6_000),
];

const TIMES = [
  '2027-02-30T00:00:00Z',
  '2027-13-01T00:00:00Z',
  '2027-01-01T24:00:00Z',
  '2016-12-31T23:59:60Z',
  '2027-01-01T00:00:00+23:59',
  '2027-01-01T00:00:00',
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00+14:00',
  '2999-12-31T23:59:59.999999999Z',
  '9999-12-31T23:59:59Z',
  '+275760-09-13T00:00:00Z',
];

const WRONG_TYPES = [
  undefined,
  null,
  true,
  1,
  'text',
  [],
  {},
  [[]],
  [null],
  ['a', 'b'],
  { length: 1 },
];

function getSameTypeArbitrary(validValue) {
  if (typeof validValue === 'number') {
    return fc.oneof(fc.constantFrom(...NUMBERS), fc.double());
  }
  if (typeof validValue !== 'string') {
    return fc.oneof(fc.constantFrom(...TEXTS), fc.jsonValue({ maxDepth: 3 }));
  }
  const isTime = /^\d{4}-\d\d-\d\dT/.test(validValue);
  return fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...(isTime ? TIMES : TEXTS)) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  );
}

/** Generates replacements for `validValue`. Most keep its type, so that they get past the type check. */
export function getMalformedArbitrary(validValue) {
  if (Buffer.isBuffer(validValue)) {
    return fc.oneof(
      fc.uint8Array().map(bytes => Buffer.from(bytes)),
      fc.constantFrom(...TEXTS).map(text => Buffer.from(validValue + text)),
    );
  }
  return fc.oneof(
    { weight: 3, arbitrary: getSameTypeArbitrary(validValue) },
    { weight: 1, arbitrary: fc.constantFrom(...WRONG_TYPES) },
  );
}
