import {
  useUpdateUserMutation,
  type User,
} from '@crewlight/client-core/api/generated-api';
import { createSubmitHandler } from '@crewlight/client-core/forms/submit-handler';
import { Radio, Text } from '@mantine/core';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/form/FormDialog';
import { RoleOptions } from './RoleOptions';

interface RoleDialogProps {
  user: User;
  onClose: () => void;
}

export function RoleDialog({ user, onClose }: RoleDialogProps) {
  const { t } = useTranslation();
  const [updateUser] = useUpdateUserMutation();
  const form = useForm({ defaultValues: { role: user.role } });
  const { field } = useController({ control: form.control, name: 'role' });
  const submit = createSubmitHandler(form, t, async userChanges => {
    await updateUser({ id: user.id, userChanges }).unwrap();
    onClose();
  });
  return (
    <FormDialog
      title={t('admin.users.changeRole.title', { name: user.displayName })}
      control={form.control}
      submitLabel={t('admin.users.changeRole.action')}
      onSubmit={submit}
      onClose={onClose}
    >
      <Radio.Group
        label={t('admin.users.role')}
        value={field.value}
        onChange={field.onChange}
      >
        <RoleOptions />
      </Radio.Group>
      <Text size="sm" c="dimmed" mih="3lh" role="status">
        {t(`admin.users.changeRole.${field.value}`)}
      </Text>
    </FormDialog>
  );
}
