import { Select, type SelectProps } from '@mantine/core';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useFieldProps, type FieldBinding } from './use-field-props';

export function SelectField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  rules,
  ...inputProps
}: FieldBinding<Values, Name> & SelectProps) {
  const fieldProps = useFieldProps({ control, name, rules });
  return <Select {...fieldProps} {...inputProps} />;
}
