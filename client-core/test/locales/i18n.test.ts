import { createI18n, resolveLanguage } from '../../src/locales/i18n';

it.each([
  [['es-MX'], 'es'],
  [['RU-ru'], 'ru'],
  [['de-DE', 'ru', 'en'], 'ru'],
  [['de-DE'], 'en'],
  [['constructor'], 'en'],
  [[], 'en'],
])('resolves the language tags %j to %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});

it.each([
  ['en', 1, '1 unit'],
  ['en', 12_000, '12,000 units'],
  ['es', 0, '0 unidades'],
  ['es', 1, '1 unidad'],
  ['es', 12_000, '12.000 unidades'],
  ['es', 1_000_000, '1.000.000 de unidades'],
  ['ru', 0, '0 объектов'],
  ['ru', 1, '1 объект'],
  ['ru', 2, '2 объекта'],
  ['ru', 5, '5 объектов'],
  ['ru', 11, '11 объектов'],
  ['ru', 21, '21 объект'],
  ['ru', 22, '22 объекта'],
  ['ru', 12_000, '12\u00a0000 объектов'],
])('counts in %s %d as "%s"', (language, count, expected) => {
  const { t } = createI18n(language);

  expect(t('units.count', { count })).toBe(expected);
});

it('leaves the punctuation of an interpolated name unescaped', () => {
  const { t } = createI18n('en');

  expect(t('tasks.sentBy', { name: "O'Neil & Sons" })).toBe(
    "From O'Neil & Sons",
  );
});
