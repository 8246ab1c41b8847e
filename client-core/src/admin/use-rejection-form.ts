import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useResolveDeletionRequestMutation } from '../api/generated-api';
import { constraints } from '../api/generated-constraints';
import { createTextRules } from '../forms/field-rules';
import { createSubmitHandler } from '../forms/submit-handler';

/** The schema's note is optional, because only a rejection requires one. */
const REASON_CONSTRAINTS = {
  ...constraints.DeletionDecisionInput.note,
  minLength: 1,
};

export function useRejectionForm(
  deletionRequestId: string,
  onRejected: () => void,
) {
  const { t } = useTranslation();
  const [resolveRequest] = useResolveDeletionRequestMutation();
  const form = useForm({ defaultValues: { note: '' } });

  const submit = createSubmitHandler(form, t, async ({ note }) => {
    await resolveRequest({
      id: deletionRequestId,
      deletionDecisionInput: { state: 'rejected', note },
    }).unwrap();
    onRejected();
  });

  return {
    form,
    submit,
    rules: { note: createTextRules(t, REASON_CONSTRAINTS) },
  };
}
