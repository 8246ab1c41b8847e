import type { DistanceUnit } from '../format/quantity-formatters';
import { LANGUAGE_NAMES, resolveLanguage } from '../locales/i18n';
import type { ThemePreference } from '../theme/tokens';

export const THEMES: ThemePreference[] = ['dark', 'light', 'system'];

export const DISTANCE_UNITS: DistanceUnit[] = ['kilometers', 'miles'];

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(
  ([code, label]) => ({ value: resolveLanguage([code]), label }),
);
