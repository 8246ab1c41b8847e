import type { TFunction } from 'i18next';
import { errors } from '../locales/en/errors';
import { toApiFailure } from './api-failure';

function isTranslatedCode(code: string): code is keyof typeof errors {
  return code in errors;
}

/** Returns the user-facing text for a failed query, mutation or request. */
export function getFailureMessage(t: TFunction, error: unknown): string {
  const { code } = toApiFailure(error);
  return t(`errors.${isTranslatedCode(code) ? code : 'unknown'}`);
}
