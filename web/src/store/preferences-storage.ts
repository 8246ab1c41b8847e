import { resolveLanguage } from '@crewlight/client-core/locales/i18n';
import type { Preferences } from '@crewlight/client-core/settings/preferences-slice';
import { readLocalStorageValue } from '@mantine/hooks';

const STORAGE_KEY = 'crewlight.preferences';

/** Replaces each missing or unsupported value with its default. */
export function loadPreferences(): Preferences {
  const { theme, language, distanceUnit } =
    readLocalStorageValue<Partial<Preferences> | null>({ key: STORAGE_KEY }) ??
    {};
  return {
    theme: theme === 'light' || theme === 'system' ? theme : 'dark',
    language: typeof language === 'string' ? resolveLanguage([language]) : null,
    distanceUnit: distanceUnit === 'miles' ? distanceUnit : null,
  };
}

export function savePreferences(preferences: Preferences): void {
  try {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
  } catch (error) {
    console.warn(
      `Cannot write ${STORAGE_KEY}: the preferences last until the page reloads`,
      error,
    );
  }
}
