import { TextInput, type TextInputProps } from '@mantine/core';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useFieldProps, type FieldBinding } from './use-field-props';

export function TextField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  rules,
  ...inputProps
}: FieldBinding<Values, Name> & TextInputProps) {
  const fieldProps = useFieldProps({ control, name, rules });
  return <TextInput {...fieldProps} {...inputProps} />;
}
