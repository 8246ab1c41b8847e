import {
  LANGUAGE_NAMES,
  type Language,
} from '@crewlight/client-core/locales/i18n';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import type { SheetProps } from '../../components/overlays/Sheet';
import { usePreferences } from '../../hooks/use-preferences';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([code, name]) => ({
  value: code as Language,
  label: name,
}));

export function LanguageSheet(
  sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>,
) {
  const { t } = useTranslation();
  const { language, changePreferences } = usePreferences();
  return (
    <OptionSheet
      {...sheetProps}
      title={t('settings.language.title')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onSelect={value => changePreferences({ language: value })}
    />
  );
}
