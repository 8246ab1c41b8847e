import type { TFunction } from 'i18next';

/** An entry of generated-constraints.ts. */
interface TextConstraints {
  minLength?: number;
  maxLength?: number;
  pattern?: string;
}

interface TextRuleOptions {
  /** The server trims every text field except passwords. */
  isTrimmed?: boolean;
  patternMessage?: string;
}

/** Returns the react-hook-form `rules` that apply the server's constraints to a text field. */
export function createTextRules(
  t: TFunction,
  { minLength = 0, maxLength = Infinity, pattern }: TextConstraints,
  { isTrimmed = true, patternMessage }: TextRuleOptions = {},
) {
  function validate(input: string): string | undefined {
    const value = isTrimmed ? input.trim() : input;
    if (value === '') {
      return minLength > 0 ? t('common.validation.required') : undefined;
    }
    if (value.length < minLength) {
      return t('common.validation.minLength', { limit: minLength });
    }
    if (value.length > maxLength) {
      return t('common.validation.maxLength', { limit: maxLength });
    }
    if (pattern && !new RegExp(pattern).test(value)) {
      return patternMessage ?? t('common.validation.pattern');
    }
    return undefined;
  }
  return { validate };
}
