import { LANGUAGE_NAMES } from '@crewlight/client-core/locales/i18n';
import {
  DISTANCE_UNITS,
  THEMES,
} from '@crewlight/client-core/settings/preference-options';
import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/display/Row';
import { RowGroup } from '../../components/display/RowGroup';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { usePreferences } from '../../hooks/use-preferences';
import { LanguageSheet } from './LanguageSheet';

const THEME_ICONS = { dark: Moon, light: Sun, system: SunMoon };

export function AppearanceGroup() {
  const { t } = useTranslation();
  const { theme, language, distanceUnit, changePreferences } = usePreferences();
  const [openSheet, setOpenSheet] = useState<
    'theme' | 'language' | 'distanceUnit' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <RowGroup title={t('settings.appearance')}>
        <Row
          icon={THEME_ICONS[theme]}
          title={t('settings.theme.title')}
          value={t(`settings.theme.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <Row
          icon={Globe}
          title={t('settings.language.title')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <Row
          icon={Ruler}
          title={t('settings.distanceUnit.title')}
          value={t(`settings.distanceUnit.${distanceUnit}`)}
          onPress={() => setOpenSheet('distanceUnit')}
        />
      </RowGroup>
      <OptionSheet
        isOpen={openSheet === 'theme'}
        onClose={closeSheet}
        title={t('settings.theme.title')}
        options={THEMES.map(value => ({
          value,
          label: t(`settings.theme.${value}`),
          icon: THEME_ICONS[value],
        }))}
        value={theme}
        onSelect={value => changePreferences({ theme: value })}
      />
      <LanguageSheet isOpen={openSheet === 'language'} onClose={closeSheet} />
      <OptionSheet
        isOpen={openSheet === 'distanceUnit'}
        onClose={closeSheet}
        title={t('settings.distanceUnit.title')}
        options={DISTANCE_UNITS.map(value => ({
          value,
          label: t(`settings.distanceUnit.${value}`),
        }))}
        value={distanceUnit}
        onSelect={value => changePreferences({ distanceUnit: value })}
      />
    </>
  );
}
