import { usePasswordChangeForm } from '@crewlight/client-core/auth/use-password-change-form';
import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../components/form/FormDialog';
import { PasswordField } from '../components/form/PasswordField';
import { showSuccessToast } from '../components/toasts';

export function PasswordDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { form, rules, passwordHint, submit } = usePasswordChangeForm(() => {
    showSuccessToast(t('auth.passwordChange.done'));
    onClose();
  });
  return (
    <FormDialog
      title={t('auth.passwordChange.title')}
      control={form.control}
      submitLabel={t('auth.passwordChange.submit')}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        {t('auth.passwordChange.description')}
      </Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        rules={rules.currentPassword}
        label={t('auth.passwordChange.currentPassword')}
        autoComplete="current-password"
        data-autofocus
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        rules={rules.newPassword}
        label={t('auth.passwordChange.newPassword')}
        description={passwordHint}
        autoComplete="new-password"
      />
    </FormDialog>
  );
}
