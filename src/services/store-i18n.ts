import {
  createI18n,
  resolveLanguage,
} from '@crewlight/client-core/locales/i18n';
import { selectPreferences } from '@crewlight/client-core/settings/preferences-slice';
import type { i18n } from 'i18next';
import type { AppStore } from '../redux/store';
import type { AppServices } from './app-services';

/** Returns an instance whose language follows the preference in `store`, or else the device. */
export function createStoreI18n(
  store: AppStore,
  { locale, appState }: AppServices,
): i18n {
  let deviceLanguage = resolveLanguage(locale.getLanguageTags());
  const instance = createI18n(deviceLanguage);

  function applyLanguage(): void {
    const language =
      selectPreferences(store.getState()).language ?? deviceLanguage;
    if (language !== instance.language) {
      void instance.changeLanguage(language);
    }
  }

  store.subscribe(applyLanguage);
  // Android keeps the process alive across a change of the system's language.
  appState.onForegroundChange(() => {
    deviceLanguage = resolveLanguage(locale.getLanguageTags());
    applyLanguage();
  });
  return instance;
}
