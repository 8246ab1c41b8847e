import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import { useSignInForm } from '@crewlight/client-core/auth/use-sign-in-form';
import { UserRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../components/form/PasswordField';
import { SwitchField } from '../components/form/SwitchField';
import { TextField } from '../components/form/TextField';
import { useConsoleDispatch, useConsoleSelector } from '../store/hooks';
import { signIn } from '../store/session-thunks';
import { AuthForm } from './AuthForm';

export function SignInPage() {
  const { t } = useTranslation();
  const dispatch = useConsoleDispatch();
  const sessionFailure = useConsoleSelector(state => state.session.failure);
  const { form, rules, submit } = useSignInForm({
    onSubmit: values => dispatch(signIn(values)),
  });
  const { errors, isSubmitted, isSubmitting } = form.formState;
  const sessionMessage = sessionFailure && getFailureMessage(t, sessionFailure);

  return (
    <AuthForm
      title={t('auth.welcome')}
      description={t('auth.signInHint')}
      errorMessage={isSubmitted ? errors.root?.message : sessionMessage}
      submitLabel={t('auth.signIn')}
      isSubmitting={isSubmitting}
      onSubmit={submit}
      link={{ path: '/activate', label: t('auth.haveInvitation') }}
    >
      <TextField
        control={form.control}
        name="login"
        rules={rules.login}
        label={t('auth.login')}
        size="md"
        leftSection={<UserRound size={18} />}
        autoComplete="username"
        autoCapitalize="none"
        spellCheck={false}
        autoFocus
      />
      <PasswordField
        control={form.control}
        name="password"
        rules={rules.password}
        label={t('auth.password')}
        size="md"
        autoComplete="current-password"
      />
      <SwitchField
        control={form.control}
        name="remember"
        label={t('auth.rememberMe')}
      />
    </AuthForm>
  );
}
