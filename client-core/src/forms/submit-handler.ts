import type { TFunction } from 'i18next';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { setFormFailure } from '../forms/form-failure';

/** Returns the handler that validates `form`, calls `onSubmit`, and shows its rejection on the form. */
export function createSubmitHandler<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  t: TFunction,
  onSubmit: (values: Values) => Promise<unknown>,
) {
  return form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      setFormFailure(form, t, error);
    }
  });
}
