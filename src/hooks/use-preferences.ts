import type { DistanceUnit } from '@crewlight/client-core/format/quantity-formatters';
import { resolveLanguage } from '@crewlight/client-core/locales/i18n';
import {
  preferencesChanged,
  selectPreferences,
  type Preferences,
} from '@crewlight/client-core/settings/preferences-slice';
import { useAppDispatch, useAppSelector } from '../redux/store';
import { useServices } from './use-runtime';

/** Returns the preferences, with the device's locale filling in those that the user has not set. */
export function usePreferences() {
  const { locale } = useServices();
  const dispatch = useAppDispatch();
  const { theme, language, distanceUnit } = useAppSelector(selectPreferences);
  const deviceDistanceUnit: DistanceUnit = locale.usesMetricSystem()
    ? 'kilometers'
    : 'miles';
  return {
    theme,
    language: language ?? resolveLanguage(locale.getLanguageTags()),
    distanceUnit: distanceUnit ?? deviceDistanceUnit,
    changePreferences: (changes: Partial<Preferences>) => {
      dispatch(preferencesChanged(changes));
    },
  };
}
