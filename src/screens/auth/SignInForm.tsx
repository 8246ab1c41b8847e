import { useSignInForm } from '@crewlight/client-core/auth/use-sign-in-form';
import { spacing } from '@crewlight/client-core/theme/tokens';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { ErrorLine } from '../../components/feedback/ErrorLine';
import { FormTextField } from '../../components/inputs/FormTextField';
import { useRuntime } from '../../hooks/use-runtime';
import {
  selectIsRememberEnabled,
  selectSessionEndReason,
} from '../../redux/session-slice';
import { useAppSelector } from '../../redux/store';
import { RememberMeField } from './RememberMeField';

/** Returns the text that explains why the server ended the previous session. */
function useSessionEndMessage(): string | null {
  const { t } = useTranslation();
  const endReason = useAppSelector(selectSessionEndReason);
  switch (endReason) {
    case 'unauthorized':
      return t('errors.invalidToken');
    case 'suspended':
      return t('errors.companySuspended');
    default:
      return null;
  }
}

export function SignInForm() {
  const { t } = useTranslation();
  const { sessionService } = useRuntime();
  const isRememberEnabled = useAppSelector(selectIsRememberEnabled);
  const sessionEndMessage = useSessionEndMessage();
  const savedCredentials = sessionService.getSavedCredentials();
  // Whoever holds the phone may use a saved password, but cannot read it.
  const [hasSavedPassword, setHasSavedPassword] = useState(
    Boolean(savedCredentials?.password),
  );
  const { form, rules, submit } = useSignInForm({
    defaultValues: { ...savedCredentials, remember: isRememberEnabled },
    onSubmit: ({ remember, ...credentials }) =>
      sessionService.signIn(credentials, remember),
  });
  const { errors, isSubmitted, isSubmitting } = form.formState;

  if (hasSavedPassword && form.watch('password') === '') {
    setHasSavedPassword(false);
  }

  return (
    <View style={styles.form}>
      <FormTextField
        control={form.control}
        name="login"
        rules={rules.login}
        label={t('auth.login')}
        isLabelInline
        icon={User}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        rules={rules.password}
        label={t('auth.password')}
        isLabelInline
        icon={LockKeyhole}
        secureTextEntry
        canReveal={!hasSavedPassword}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <RememberMeField control={form.control} name="remember" />
      <ErrorLine
        message={
          isSubmitted || isSubmitting ? errors.root?.message : sessionEndMessage
        }
      />
      <Button
        label={t('auth.signIn')}
        onPress={submit}
        isLoading={isSubmitting}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
