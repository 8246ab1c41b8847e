import { useDeactivationDescription } from '@crewlight/client-core/admin/use-deactivation-description';
import {
  useResetPasswordMutation,
  useUpdateUserMutation,
  type User,
} from '@crewlight/client-core/api/generated-api';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useUrlDialog } from '../../hooks/use-url-dialog';
import { RequestDeletionDialog } from '../deletion/RequestDeletionDialog';
import { RenameDialog } from '../RenameDialog';
import { InvitationCodeDialog } from './InvitationCodeDialog';
import { RoleDialog } from './RoleDialog';

type ConfirmedAction =
  'resetPassword' | 'renewInvitation' | 'deactivate' | 'reactivate';

export type UserDialogName =
  ConfirmedAction | 'rename' | 'changeRole' | 'requestDeletion';

export function UserDialogs({ users }: { users: User[] }) {
  const { t } = useTranslation();
  const { dialogName, recordId, closeDialog } = useUrlDialog<UserDialogName>();
  const [resetPassword, { data: invitation, reset: clearInvitation }] =
    useResetPasswordMutation();
  const [updateUser] = useUpdateUserMutation();
  const user = users.find(({ id }) => id === recordId);
  const deactivationDescription = useDeactivationDescription(
    dialogName === 'deactivate' ? user : undefined,
  );

  if (invitation) {
    return (
      <InvitationCodeDialog invitation={invitation} onClose={clearInvitation} />
    );
  }
  if (!user) {
    return null;
  }

  const { id, displayName: name } = user;
  const getConfirmationProps = (action: ConfirmedAction) => ({
    title: t(`admin.users.${action}.title`, { name }),
    description:
      action === 'deactivate'
        ? deactivationDescription
        : t(`admin.users.${action}.description`),
    confirmLabel: t(`admin.users.${action}.action`),
    onClose: closeDialog,
  });

  switch (dialogName) {
    case 'rename':
      return (
        <RenameDialog
          target={{ type: 'user', id, name }}
          onClose={closeDialog}
        />
      );
    case 'changeRole':
      return <RoleDialog user={user} onClose={closeDialog} />;
    case 'requestDeletion':
      return (
        <RequestDeletionDialog
          name={name}
          subject={{ userId: id }}
          onClose={closeDialog}
        />
      );
    case 'resetPassword':
    case 'renewInvitation':
      return (
        <ConfirmDialog
          {...getConfirmationProps(dialogName)}
          onConfirm={() => resetPassword(id).unwrap()}
        />
      );
    case 'deactivate':
    case 'reactivate':
      return (
        <ConfirmDialog
          {...getConfirmationProps(dialogName)}
          isDestructive={dialogName === 'deactivate'}
          onConfirm={() =>
            updateUser({
              id,
              userChanges: { isActive: dialogName === 'reactivate' },
            }).unwrap()
          }
        />
      );
    default:
      return null;
  }
}
