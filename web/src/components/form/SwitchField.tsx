import { Switch, type SwitchProps } from '@mantine/core';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useFieldProps, type FieldBinding } from './use-field-props';

export function SwitchField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  rules,
  ...inputProps
}: FieldBinding<Values, Name> & SwitchProps) {
  const { value, ...fieldProps } = useFieldProps({ control, name, rules });
  return <Switch checked={value} {...fieldProps} {...inputProps} />;
}
