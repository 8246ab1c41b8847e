import { useInvitationForm } from '@crewlight/client-core/admin/use-invitation-form';
import type { Invitation } from '@crewlight/client-core/api/generated-api';
import { Radio } from '@mantine/core';
import { AtSign, UserRound } from 'lucide-react';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/form/FormDialog';
import { TextField } from '../../components/form/TextField';
import { InvitationCodeDialog } from './InvitationCodeDialog';
import { RoleOptions } from './RoleOptions';

export function InviteDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [invitation, setInvitation] = useState<Invitation>();
  const { form, rules, submit } = useInvitationForm(setInvitation);
  const { control } = form;
  const { field: roleField } = useController({ control, name: 'role' });

  if (invitation) {
    return <InvitationCodeDialog invitation={invitation} onClose={onClose} />;
  }
  return (
    <FormDialog
      title={t('admin.add.app.title')}
      control={control}
      submitLabel={t('admin.invitation.submit')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="displayName"
        rules={rules.displayName}
        label={t('admin.name')}
        leftSection={<UserRound size={18} />}
        autoComplete="off"
        data-autofocus
      />
      <TextField
        control={control}
        name="login"
        rules={rules.login}
        label={t('auth.login')}
        description={t('admin.invitation.loginHint')}
        leftSection={<AtSign size={18} />}
        autoComplete="off"
        autoCapitalize="none"
        spellCheck={false}
      />
      <Radio.Group
        label={t('admin.users.role')}
        value={roleField.value}
        onChange={roleField.onChange}
      >
        <RoleOptions />
      </Radio.Group>
    </FormDialog>
  );
}
