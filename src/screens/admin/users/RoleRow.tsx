import { getRoleOptions } from '@crewlight/client-core/admin/roles';
import {
  useUpdateUserMutation,
  type Role,
  type User,
} from '@crewlight/client-core/api/generated-api';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/display/Row';
import { ConfirmationSheet } from '../../../components/overlays/ConfirmationSheet';
import { OptionSheet } from '../../../components/overlays/OptionSheet';

export function RoleRow({ user }: { user: User }) {
  const { t } = useTranslation();
  const [updateUser] = useUpdateUserMutation();
  const [isSelecting, setIsSelecting] = useState(false);
  const [proposedRole, setProposedRole] = useState<Role | null>(null);
  const role = proposedRole ?? user.role;
  return (
    <>
      <Row
        icon={ShieldCheck}
        title={t('admin.users.role')}
        value={t(`common.role.${user.role}`)}
        onPress={() => setIsSelecting(true)}
      />
      <OptionSheet
        isOpen={isSelecting}
        title={t('admin.users.role')}
        options={getRoleOptions(t)}
        value={user.role}
        onSelect={selectedRole =>
          setProposedRole(selectedRole === user.role ? null : selectedRole)
        }
        onClose={() => setIsSelecting(false)}
      />
      <ConfirmationSheet
        isOpen={proposedRole !== null}
        title={t('admin.users.changeRole.title', { name: user.displayName })}
        description={t(`admin.users.changeRole.${role}`)}
        confirmLabel={t('admin.users.changeRole.action')}
        onConfirm={() =>
          updateUser({ id: user.id, userChanges: { role } }).unwrap()
        }
        onClose={() => setProposedRole(null)}
      />
    </>
  );
}
