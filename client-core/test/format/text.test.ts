import {
  formatBadgeCount,
  formatCoordinates,
  getInitials,
  joinDetails,
  normalizeSearchText,
} from '../../src/format/text';

it.each([
  ['Marta Roth', 'MR'],
  ['  ana maría de la Cruz ', 'AC'],
  ['Юлия', 'Ю'],
  ['🚚 7', '🚚7'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it('joins only the details that have text', () => {
  expect(joinDetails('Van', null, false, '', undefined, 'Moving')).toBe(
    'Van · Moving',
  );
});

it.each([
  [' José MUÑOZ ', 'jose munoz'],
  ['Пётр', 'петр'],
])('normalizes the search text "%s" to "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it('writes coordinates with five decimals', () => {
  expect(formatCoordinates({ lat: 50.7753456, lon: -6.1 })).toBe(
    '50.77535, -6.10000',
  );
});

it.each([
  [99, '99'],
  [100, '99+'],
])('writes a badge count of %d as "%s"', (count, expected) => {
  expect(formatBadgeCount(count)).toBe(expected);
});
