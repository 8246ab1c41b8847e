import { resolveLanguage } from '@crewlight/client-core/locales/i18n';
import { LANGUAGE_OPTIONS } from '@crewlight/client-core/settings/preference-options';
import { preferencesChanged } from '@crewlight/client-core/settings/preferences-slice';
import { Select, type SelectProps } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useConsoleDispatch, usePreferences } from '../store/hooks';

export function LanguageSelect(props: Pick<SelectProps, 'w' | 'leftSection'>) {
  const { t } = useTranslation();
  const dispatch = useConsoleDispatch();
  const { language } = usePreferences();
  return (
    <Select
      {...props}
      aria-label={t('settings.language.title')}
      data={LANGUAGE_OPTIONS}
      value={language}
      onChange={value =>
        dispatch(
          preferencesChanged({
            language: value ? resolveLanguage([value]) : null,
          }),
        )
      }
    />
  );
}
