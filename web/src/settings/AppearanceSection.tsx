import {
  DISTANCE_UNITS,
  THEMES,
} from '@crewlight/client-core/settings/preference-options';
import {
  preferencesChanged,
  type Preferences,
} from '@crewlight/client-core/settings/preferences-slice';
import { SegmentedControl } from '@mantine/core';
import { Globe, Ruler, SunMoon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { SettingsRow, SettingsSection } from '../components/SettingsSection';
import { useConsoleDispatch, usePreferences } from '../store/hooks';
import { LanguageSelect } from './LanguageSelect';

const CONTROL_WIDTH_PX = 240;

export function AppearanceSection() {
  const { t } = useTranslation();
  const dispatch = useConsoleDispatch();
  const { theme, distanceUnit } = usePreferences();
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
        <LanguageSelect w={CONTROL_WIDTH_PX} />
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
