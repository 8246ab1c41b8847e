import { spacing } from '@crewlight/client-core/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { CrewlightMark } from '../../components/display/CrewlightMark';
import { Text } from '../../components/display/Text';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useIsKeyboardVisible } from '../../hooks/use-is-keyboard-visible';
import type { StackScreenProps } from '../../navigation/navigators';
import { LanguageButton } from './LanguageButton';
import { SignInForm } from './SignInForm';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  // Without the brand, the fields and the button fit above the keyboard on a small phone.
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        {!isKeyboardVisible && (
          <>
            <LanguageButton />
            <View style={styles.brand}>
              <CrewlightMark size={92} />
              <Text variant="display">{t('common.appName')}</Text>
            </View>
          </>
        )}
        <View style={styles.greeting}>
          <Text role="heading" variant="title">
            {t('auth.welcome')}
          </Text>
          <Text variant="label" color="textSecondary">
            {t('auth.signInHint')}
          </Text>
        </View>
        <SignInForm />
        <Button
          label={t('auth.haveInvitation')}
          variant="text"
          onPress={() => navigation.navigate('Activation')}
        />
        <View style={styles.footer}>
          <Text variant="caption" color="textSecondary" align="center">
            {t('common.tagline')}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  brand: {
    flexGrow: 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  greeting: { gap: 2, paddingBottom: spacing.lg },
  footer: { flexGrow: 1, justifyContent: 'flex-end' },
});
