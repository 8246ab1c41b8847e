import {
  useResetPasswordMutation,
  type User,
} from '@crewlight/client-core/api/generated-api';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { ConfirmedRow } from '../../../components/overlays/ConfirmedRow';

export function PasswordResetRow({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [resetPassword] = useResetPasswordMutation();
  // For a user who has no password yet, the same request only replaces the code.
  const action = user.state === 'invited' ? 'renewInvitation' : 'resetPassword';

  async function handleConfirm() {
    navigation.navigate(
      'InvitationCode',
      await resetPassword(user.id).unwrap(),
    );
  }

  return (
    <ConfirmedRow
      icon={KeyRound}
      title={t(`admin.users.${action}.action`)}
      subtitle={t(`admin.users.${action}.hint`)}
      question={t(`admin.users.${action}.title`, { name: user.displayName })}
      description={t(`admin.users.${action}.description`)}
      onConfirm={handleConfirm}
    />
  );
}
