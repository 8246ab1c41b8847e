import { LANGUAGE_NAMES } from '@crewlight/client-core/locales/i18n';
import {
  MIN_TOUCH_TARGET_SIZE,
  spacing,
} from '@crewlight/client-core/theme/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { usePreferences } from '../../hooks/use-preferences';
import { LanguageSheet } from '../settings/LanguageSheet';

export function LanguageButton() {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityHint={t('settings.language.title')}
        onPress={() => setIsOpen(true)}
        hasRipple={false}
        style={styles.button}
      >
        <Icon icon={Globe} size={18} color="textSecondary" />
        <Text variant="label" color="textSecondary">
          {LANGUAGE_NAMES[language]}
        </Text>
        <Icon icon={ChevronDown} size={16} color="textSecondary" />
      </Touchable>
      <LanguageSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET_SIZE,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
