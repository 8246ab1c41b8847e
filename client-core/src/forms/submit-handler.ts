import type { TFunction } from 'i18next';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { toApiFailure } from '../api/api-failure';
import { getFailureMessage } from '../api/failure-message';

/**
 * Returns the handler that validates `form` and calls `onSubmit`. A rejection
 * appears on the field that the server named, otherwise as `errors.root`.
 */
export function createSubmitHandler<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  t: TFunction,
  onSubmit: (values: Values) => Promise<unknown>,
) {
  return form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      const { field } = toApiFailure(error);
      const isFormField = field !== undefined && field in values;
      form.setError(isFormField ? (field as Path<Values>) : 'root', {
        message: getFailureMessage(t, error),
      });
    }
  });
}
