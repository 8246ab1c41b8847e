import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useChangePasswordMutation,
  type PasswordChangeInput,
} from '../api/generated-api';
import { constraints } from '../api/generated-constraints';
import { createTextRules } from '../forms/field-rules';
import { createSubmitHandler } from '../forms/submit-handler';

export function usePasswordChangeForm(
  onChanged: (newPassword: string) => unknown,
) {
  const { t } = useTranslation();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm<PasswordChangeInput>({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { currentPassword, newPassword } = constraints.PasswordChangeInput;

  const submit = createSubmitHandler(form, t, async values => {
    await changePassword(values).unwrap();
    await onChanged(values.newPassword);
  });

  return {
    form,
    submit,
    rules: {
      currentPassword: createTextRules(t, currentPassword, {
        isTrimmed: false,
      }),
      newPassword: createTextRules(t, newPassword, { isTrimmed: false }),
    },
    passwordHint: t('auth.passwordHint', { limit: newPassword.minLength }),
  };
}
