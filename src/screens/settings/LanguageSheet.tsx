import { LANGUAGE_OPTIONS } from '@crewlight/client-core/settings/preference-options';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import type { SheetProps } from '../../components/overlays/Sheet';
import { usePreferences } from '../../hooks/use-preferences';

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
