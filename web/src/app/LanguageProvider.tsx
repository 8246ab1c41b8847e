import { createI18n } from '@crewlight/client-core/locales/i18n';
// Mantine's date pickers name months and weekdays through Day.js.
import 'dayjs/locale/es';
import 'dayjs/locale/ru';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { usePreferences } from '../store/hooks';

export function LanguageProvider({ children }: PropsWithChildren) {
  const { language } = usePreferences();
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
