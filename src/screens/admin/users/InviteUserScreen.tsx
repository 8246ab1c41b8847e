import { getRoleOptions } from '@crewlight/client-core/admin/roles';
import { useInvitationForm } from '@crewlight/client-core/admin/use-invitation-form';
import AtSign from 'lucide-react-native/icons/at-sign';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { FormOptionField } from '../../../components/inputs/FormOptionField';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import type { StackScreenProps } from '../../../navigation/navigators';

export function InviteUserScreen({
  navigation,
}: StackScreenProps<'InviteUser'>) {
  const { t } = useTranslation();
  const { form, rules, submit } = useInvitationForm(invitation =>
    navigation.replace('InvitationCode', invitation),
  );
  return (
    <FormScreen
      title={t('admin.add.app.title')}
      control={form.control}
      submitLabel={t('admin.invitation.submit')}
      onSubmit={submit}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        rules={rules.displayName}
        label={t('admin.name')}
        icon={User}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('login')}
      />
      <FormTextField
        control={form.control}
        name="login"
        rules={rules.login}
        label={t('auth.login')}
        hint={t('admin.invitation.loginHint')}
        icon={AtSign}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
      />
      <FormOptionField
        control={form.control}
        name="role"
        label={t('admin.users.role')}
        options={getRoleOptions(t)}
      />
    </FormScreen>
  );
}
