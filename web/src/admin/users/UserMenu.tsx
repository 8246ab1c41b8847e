import type { User } from '@crewlight/client-core/api/generated-api';
import { useSession } from '@crewlight/client-core/session/session-context';
import {
  KeyRound,
  Pencil,
  ShieldCheck,
  Trash,
  UserCheck,
  UserX,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { RowMenu, type RowMenuItem } from '../../components/table/RowMenu';
import { useUrlDialog } from '../../hooks/use-url-dialog';
import type { UserDialogName } from './UserDialogs';

export function UserMenu({ user }: { user: User }) {
  const { t } = useTranslation();
  const { openDialog } = useUrlDialog<UserDialogName>();
  const isOwnAccount = useSession().user.id === user.id;
  const isDeactivated = user.state === 'deactivated';
  const codeAction =
    user.state === 'invited' ? 'renewInvitation' : 'resetPassword';
  const stateAction = isDeactivated ? 'reactivate' : 'deactivate';

  const items: RowMenuItem<UserDialogName>[] = [
    { action: 'rename', icon: Pencil, label: t('admin.rename') },
    {
      action: 'changeRole',
      icon: ShieldCheck,
      label: t('admin.users.changeRole.action'),
    },
    {
      action: codeAction,
      icon: KeyRound,
      label: t(`admin.users.${codeAction}.action`),
      isHidden: isOwnAccount || isDeactivated,
    },
    {
      action: 'requestDeletion',
      icon: Trash,
      label: t('admin.deletion.file.action'),
      isHidden: isOwnAccount,
    },
    {
      action: stateAction,
      icon: isDeactivated ? UserCheck : UserX,
      label: t(`admin.users.${stateAction}.action`),
      isDestructive: !isDeactivated,
      isHidden: isOwnAccount,
    },
  ];
  return (
    <RowMenu
      rowName={user.displayName}
      items={items}
      onSelect={action => openDialog(action, user.id)}
    />
  );
}
