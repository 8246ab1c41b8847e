import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

export type FieldBinding<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> = Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'>;

/** Returns the props that connect a Mantine input to a react-hook-form field. */
export function useFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(binding: FieldBinding<Values, Name>) {
  const { field, fieldState } = useController(binding);
  return { ...field, error: fieldState.error?.message };
}
