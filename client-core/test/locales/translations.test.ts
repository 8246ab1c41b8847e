import { en } from '../../src/locales/en';
import { es } from '../../src/locales/es';
import { ru } from '../../src/locales/ru';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Returns `[dotted key, text]` for every text in `section`. */
function listEntries(section, prefix = '') {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

function listBaseKeys(keys) {
  return [...new Set(keys.map(key => key.replace(PLURAL_SUFFIX, '')))];
}

function getPlaceholders(text) {
  return (text.match(/{{.*?}}/g) ?? []).sort().join(' ');
}

const englishTexts = Object.fromEntries(listEntries(en));
const englishKeys = Object.keys(englishTexts);
const englishBaseKeys = listBaseKeys(englishKeys);
const pluralBaseKeys = listBaseKeys(
  englishKeys.filter(key => PLURAL_SUFFIX.test(key)),
);

describe.each(Object.entries({ es, ru }))(
  '%s keys',
  (_language, translation) => {
    const baseKeys = listBaseKeys(listEntries(translation).map(([key]) => key));

    it('has every English key', () => {
      const missingKeys = englishBaseKeys.filter(
        key => !baseKeys.includes(key),
      );

      expect(missingKeys).toEqual([]);
    });

    it('has no key that English lacks', () => {
      const extraKeys = baseKeys.filter(key => !englishBaseKeys.includes(key));

      expect(extraKeys).toEqual([]);
    });
  },
);

describe.each(Object.entries({ en, es, ru }))(
  '%s text',
  (language, translation) => {
    const texts = Object.fromEntries(listEntries(translation));
    const keys = Object.keys(texts);

    it('has exactly the plural forms of its language', () => {
      const { pluralCategories } = new Intl.PluralRules(
        language,
      ).resolvedOptions();
      const expectedKeys = pluralBaseKeys.flatMap(baseKey =>
        pluralCategories.map(category => `${baseKey}_${category}`),
      );

      const pluralKeys = keys.filter(key => PLURAL_SUFFIX.test(key));

      expect(pluralKeys.sort()).toEqual(expectedKeys.sort());
    });

    it('keeps the English placeholders', () => {
      const mismatches = keys.flatMap(key => {
        const englishText = englishTexts[key.replace(PLURAL_SUFFIX, '_other')];
        const expected = getPlaceholders(englishText ?? '');
        const actual = getPlaceholders(texts[key]);
        return actual === expected ? [] : [{ key, expected, actual }];
      });

      expect(mismatches).toEqual([]);
    });

    it('has no empty text', () => {
      const emptyKeys = keys.filter(key => texts[key].trim() === '');

      expect(emptyKeys).toEqual([]);
    });
  },
);
