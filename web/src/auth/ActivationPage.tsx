import { useActivationForm } from '@crewlight/client-core/auth/use-activation-form';
import { Ticket } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../components/form/PasswordField';
import { SwitchField } from '../components/form/SwitchField';
import { TextField } from '../components/form/TextField';
import { useConsoleDispatch } from '../store/hooks';
import { signIn } from '../store/session-thunks';
import { AuthForm } from './AuthForm';

export function ActivationPage() {
  const { t } = useTranslation();
  const dispatch = useConsoleDispatch();
  const { form, rules, submit, passwordHint } = useActivationForm({
    onActivated: values => dispatch(signIn(values)),
  });
  const { errors, isSubmitting } = form.formState;

  return (
    <AuthForm
      title={t('auth.activation.title')}
      description={t('auth.activation.description')}
      errorMessage={errors.root?.message}
      submitLabel={t('auth.activation.submit')}
      isSubmitting={isSubmitting}
      onSubmit={submit}
      link={{ path: '/sign-in', label: t('webConsole.backToSignIn') }}
    >
      <TextField
        control={form.control}
        name="activationCode"
        rules={rules.activationCode}
        label={t('auth.activation.code')}
        size="md"
        leftSection={<Ticket size={18} />}
        autoComplete="one-time-code"
        spellCheck={false}
        autoFocus
      />
      <PasswordField
        control={form.control}
        name="password"
        rules={rules.password}
        label={t('auth.activation.password')}
        description={passwordHint}
        inputWrapperOrder={[
          'label',
          'input',
          errors.password ? 'error' : 'description',
        ]}
        size="md"
        autoComplete="new-password"
      />
      <SwitchField
        control={form.control}
        name="remember"
        label={t('auth.rememberMe')}
      />
    </AuthForm>
  );
}
