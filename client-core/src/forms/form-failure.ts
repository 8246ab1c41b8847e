import type { TFunction } from 'i18next';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { toApiFailure } from '../api/api-failure';
import { getFailureMessage } from '../api/failure-message';

/** Shows a failed submit on the field that the server named, otherwise as `errors.root`. */
export function setFormFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  t: TFunction,
  error: unknown,
): void {
  const { field } = toApiFailure(error);
  const isFormField = field !== undefined && field in form.getValues();
  form.setError(isFormField ? (field as Path<Values>) : 'root', {
    message: getFailureMessage(t, error),
  });
}
