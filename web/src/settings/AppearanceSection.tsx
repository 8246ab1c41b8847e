import {
  LANGUAGE_NAMES,
  resolveLanguage,
} from '@crewlight/client-core/locales/i18n';
import {
  preferencesChanged,
  type Preferences,
} from '@crewlight/client-core/settings/preferences-slice';
import { SegmentedControl, Select } from '@mantine/core';
import { Globe, Ruler, SunMoon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { SettingsRow, SettingsSection } from '../components/SettingsSection';
import { useConsoleDispatch, usePreferences } from '../store/hooks';

const THEMES = ['dark', 'light', 'system'] as const;
const DISTANCE_UNITS = ['kilometers', 'miles'] as const;
const CONTROL_WIDTH_PX = 240;

export function AppearanceSection() {
  const { t } = useTranslation();
  const dispatch = useConsoleDispatch();
  const { theme, language, distanceUnit } = usePreferences();
  const changePreferences = (changes: Partial<Preferences>) =>
    dispatch(preferencesChanged(changes));
  return (
    <SettingsSection title={t('settings.appearance')}>
      <SettingsRow icon={SunMoon} title={t('settings.theme.title')}>
        <SegmentedControl
          miw={CONTROL_WIDTH_PX}
          aria-label={t('settings.theme.title')}
          data={THEMES.map(value => ({
            value,
            label: t(`settings.theme.${value}`),
          }))}
          value={theme}
          onChange={value => changePreferences({ theme: value })}
        />
      </SettingsRow>
      <SettingsRow icon={Globe} title={t('settings.language.title')}>
        <Select
          w={CONTROL_WIDTH_PX}
          aria-label={t('settings.language.title')}
          allowDeselect={false}
          checkIconPosition="right"
          data={Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
            value,
            label,
          }))}
          value={language}
          onChange={value =>
            changePreferences({
              language: value ? resolveLanguage([value]) : null,
            })
          }
        />
      </SettingsRow>
      <SettingsRow icon={Ruler} title={t('settings.distanceUnit.title')}>
        <SegmentedControl
          miw={CONTROL_WIDTH_PX}
          aria-label={t('settings.distanceUnit.title')}
          data={DISTANCE_UNITS.map(value => ({
            value,
            label: t(`settings.distanceUnit.${value}`),
          }))}
          value={distanceUnit}
          onChange={value => changePreferences({ distanceUnit: value })}
        />
      </SettingsRow>
    </SettingsSection>
  );
}
