import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useSendGroupMessageMutation,
  type GroupMessageInput,
  type GroupMessageResult,
} from '../api/generated-api';
import { constraints } from '../api/generated-constraints';
import { createTextRules } from '../forms/field-rules';
import { updateSelection } from '../forms/selection';
import { createSubmitHandler } from '../forms/submit-handler';
import { useRequestId } from '../forms/use-request-id';

type GroupMessageValues = Omit<GroupMessageInput, 'id'>;

const LIMITS = constraints.GroupMessageInput;

export function useGroupMessageForm(
  onSent: (result: GroupMessageResult) => void,
) {
  const { t } = useTranslation();
  const getRequestId = useRequestId();
  const [sendGroupMessage] = useSendGroupMessageMutation();
  const form = useForm<GroupMessageValues>({
    defaultValues: { unitIds: [], text: '' },
  });
  const limit = LIMITS.unitIds.maxItems;
  const { field, fieldState } = useController({
    control: form.control,
    name: 'unitIds',
    rules: {
      required: t('chat.group.noRecipients'),
      validate: unitIds =>
        unitIds.length <= limit || t('chat.group.tooManyRecipients', { limit }),
    },
  });

  function setUnitsSelected(unitIds: string[], isSelected: boolean): void {
    field.onChange(updateSelection(field.value, unitIds, isSelected));
  }

  const submit = createSubmitHandler(form, t, async values => {
    onSent(
      await sendGroupMessage({ ...values, id: getRequestId(values) }).unwrap(),
    );
  });

  return {
    form,
    textRules: createTextRules(t, LIMITS.text),
    selectedUnitIds: field.value,
    selectionErrorMessage: fieldState.error?.message,
    setUnitsSelected,
    submit,
  };
}
