import type { TFunction } from 'i18next';
import { en } from '../locales/en';
import { toApiFailure } from './api-failure';

function isTranslatedCode(code: string): code is keyof typeof en.errors {
  return code in en.errors;
}

/** Returns the user-facing text for a failed query, mutation or request. */
export function getFailureMessage(t: TFunction, error: unknown): string {
  const { code } = toApiFailure(error);
  return t(`errors.${isTranslatedCode(code) ? code : 'unknown'}`);
}
