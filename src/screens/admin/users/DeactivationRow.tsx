import { useDeactivationDescription } from '@crewlight/client-core/admin/use-deactivation-description';
import {
  useUpdateUserMutation,
  type User,
} from '@crewlight/client-core/api/generated-api';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { ConfirmedRow } from '../../../components/overlays/ConfirmedRow';

/** Deactivates the user, or reactivates a deactivated one. */
export function DeactivationRow({ user }: { user: User }) {
  const { t } = useTranslation();
  const [updateUser] = useUpdateUserMutation();
  const deactivationDescription = useDeactivationDescription(user);
  const isActive = user.state !== 'deactivated';
  const action = isActive ? 'deactivate' : 'reactivate';
  return (
    <ConfirmedRow
      icon={isActive ? UserX : UserCheck}
      title={t(`admin.users.${action}.action`)}
      subtitle={
        isActive && user.role === 'employee'
          ? t('admin.users.deactivate.hint')
          : undefined
      }
      isDestructive={isActive}
      question={t(`admin.users.${action}.title`, { name: user.displayName })}
      description={
        isActive
          ? deactivationDescription
          : t('admin.users.reactivate.description')
      }
      onConfirm={() =>
        updateUser({
          id: user.id,
          userChanges: { isActive: !isActive },
        }).unwrap()
      }
    />
  );
}
