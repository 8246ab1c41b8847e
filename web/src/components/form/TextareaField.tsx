import { Textarea, type TextareaProps } from '@mantine/core';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useFieldProps, type FieldBinding } from './use-field-props';

export function TextareaField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  rules,
  ...inputProps
}: FieldBinding<Values, Name> & TextareaProps) {
  const fieldProps = useFieldProps({ control, name, rules });
  return (
    <Textarea
      autosize
      minRows={3}
      maxRows={8}
      {...fieldProps}
      {...inputProps}
    />
  );
}
