import { resolveLanguage } from '@crewlight/client-core/locales/i18n';
import { selectPreferences } from '@crewlight/client-core/settings/preferences-slice';
import { useDispatch, useSelector } from 'react-redux';
import type { ConsoleDispatch, ConsoleState } from './root-reducer';

export const useConsoleDispatch = useDispatch.withTypes<ConsoleDispatch>();
export const useConsoleSelector = useSelector.withTypes<ConsoleState>();

/** Returns the preferences in effect. Change them with `preferencesChanged`. */
export function usePreferences() {
  const { theme, language, distanceUnit } =
    useConsoleSelector(selectPreferences);
  return {
    theme,
    language: language ?? resolveLanguage(navigator.languages),
    // Browsers do not report the system of measurement.
    distanceUnit: distanceUnit ?? 'kilometers',
  };
}
