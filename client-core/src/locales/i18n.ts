import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { es } from './es';
import { ru } from './ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language's name in that language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  ru: 'Русский',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

const DEFAULT_LANGUAGE: Language = 'en';

function isLanguage(code: string | undefined): code is Language {
  return code !== undefined && Object.keys(LANGUAGE_NAMES).includes(code);
}

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  const codes = languageTags.map(tag => tag.toLowerCase().split('-')[0]);
  return codes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources and initAsync off, init completes synchronously.
  void instance.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: {
      en: { translation: en },
      es: { translation: es },
      ru: { translation: ru },
    },
    initAsync: false,
    // React escapes text when it renders.
    interpolation: { escapeValue: false },
  });
  return instance;
}
