import { useActivationForm } from '@crewlight/client-core/auth/use-activation-form';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/display/Text';
import { FormTextField } from '../../components/inputs/FormTextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { useRuntime } from '../../hooks/use-runtime';
import { RememberMeField } from './RememberMeField';

export function ActivationScreen() {
  const { t } = useTranslation();
  const { sessionService } = useRuntime();
  const { form, rules, passwordHint, submit } = useActivationForm({
    onActivated: ({ remember, ...credentials }) =>
      sessionService.signIn(credentials, remember),
  });
  return (
    <FormScreen
      title={t('auth.activation.title')}
      control={form.control}
      submitLabel={t('auth.activation.submit')}
      onSubmit={submit}
    >
      <Text color="textSecondary">{t('auth.activation.description')}</Text>
      <FormTextField
        control={form.control}
        name="activationCode"
        rules={rules.activationCode}
        label={t('auth.activation.code')}
        icon={Ticket}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        rules={rules.password}
        label={t('auth.activation.password')}
        hint={passwordHint}
        icon={LockKeyhole}
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <RememberMeField control={form.control} name="remember" />
    </FormScreen>
  );
}
