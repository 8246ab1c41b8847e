import { createTextRules } from '../../src/forms/field-rules';
import { createI18n } from '../../src/locales/i18n';

const { t } = createI18n('en');
const CONSTRAINTS = { minLength: 3, maxLength: 5, pattern: '^[a-z]+$' };

it.each(['abc', 'abcde', '  abcde  '])('accepts "%s"', input => {
  expect(createTextRules(t, CONSTRAINTS).validate(input)).toBeUndefined();
});

it.each([
  ['   ', 'Fill in this field.'],
  ['ab', 'Use at least 3 characters.'],
  ['abcdef', 'Use at most 5 characters.'],
  ['a b', 'This is not in the right format.'],
])('refuses "%s" with "%s"', (input, expected) => {
  expect(createTextRules(t, CONSTRAINTS).validate(input)).toBe(expected);
});

it('accepts an empty value in a field without a minimum length', () => {
  expect(
    createTextRules(t, { pattern: '^\\d+$' }).validate(''),
  ).toBeUndefined();
});

it('counts the spaces of a value that is not trimmed', () => {
  const rules = createTextRules(t, { minLength: 3 }, { isTrimmed: false });

  expect(rules.validate(' a ')).toBeUndefined();
});

it("prefers the field's own pattern message", () => {
  const rules = createTextRules(t, CONSTRAINTS, {
    patternMessage: 'Letters only.',
  });

  expect(rules.validate('123')).toBe('Letters only.');
});
