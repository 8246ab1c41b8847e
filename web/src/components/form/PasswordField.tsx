import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { Eye, EyeOff, LockKeyhole } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFieldProps, type FieldBinding } from './use-field-props';

export function PasswordField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  rules,
  ...inputProps
}: FieldBinding<Values, Name> & PasswordInputProps) {
  const { t } = useTranslation();
  const fieldProps = useFieldProps({ control, name, rules });
  return (
    <PasswordInput
      leftSection={<LockKeyhole size={18} />}
      visibilityToggleIcon={({ reveal }) =>
        reveal ? <EyeOff size={18} /> : <Eye size={18} />
      }
      visibilityToggleButtonProps={{
        'aria-label': t('auth.showPassword'),
        tabIndex: 0,
        variant: 'subtle',
      }}
      {...fieldProps}
      {...inputProps}
    />
  );
}
