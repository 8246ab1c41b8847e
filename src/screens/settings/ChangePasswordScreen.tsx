import { usePasswordChangeForm } from '@crewlight/client-core/auth/use-password-change-form';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/display/Text';
import { FormTextField } from '../../components/inputs/FormTextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { useToast } from '../../components/overlays/toast-context';
import { useRuntime } from '../../hooks/use-runtime';
import type { StackScreenProps } from '../../navigation/navigators';

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { sessionService } = useRuntime();
  const { form, rules, passwordHint, submit } = usePasswordChangeForm(
    async newPassword => {
      await sessionService.updatePassword(newPassword);
      showToast(t('auth.passwordChange.done'));
      navigation.goBack();
    },
  );
  return (
    <FormScreen
      title={t('auth.passwordChange.title')}
      control={form.control}
      submitLabel={t('auth.passwordChange.submit')}
      onSubmit={submit}
    >
      <Text color="textSecondary">{t('auth.passwordChange.description')}</Text>
      <FormTextField
        control={form.control}
        name="currentPassword"
        rules={rules.currentPassword}
        label={t('auth.passwordChange.currentPassword')}
        icon={LockKeyhole}
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        rules={rules.newPassword}
        label={t('auth.passwordChange.newPassword')}
        hint={passwordHint}
        icon={KeyRound}
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </FormScreen>
  );
}
