import { useRejectionForm } from '@crewlight/client-core/admin/use-rejection-form';
import {
  useResolveDeletionRequestMutation,
  type DeletionRequest,
} from '@crewlight/client-core/api/generated-api';
import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FormDialog } from '../../components/form/FormDialog';
import { TextareaField } from '../../components/form/TextareaField';
import { showSuccessToast } from '../../components/toasts';

interface DecisionDialogProps {
  request: DeletionRequest;
  onClose: () => void;
}

export function CompletionDialog({
  request: { id, subjectName: name },
  onClose,
}: DecisionDialogProps) {
  const { t } = useTranslation();
  const [resolveRequest] = useResolveDeletionRequestMutation();

  async function handleConfirm() {
    await resolveRequest({
      id,
      deletionDecisionInput: { state: 'done' },
    }).unwrap();
    showSuccessToast(t('admin.deletion.complete.done', { name }));
  }

  return (
    <ConfirmDialog
      title={t('admin.deletion.complete.title', { name })}
      description={t('admin.deletion.complete.description')}
      confirmLabel={t('admin.deletion.complete.confirm')}
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}

export function RejectionDialog({
  request: { id, subjectName: name },
  onClose,
}: DecisionDialogProps) {
  const { t } = useTranslation();
  const { form, rules, submit } = useRejectionForm(id, () => {
    showSuccessToast(t('admin.deletion.reject.done'));
    onClose();
  });
  return (
    <FormDialog
      title={t('admin.deletion.reject.title')}
      control={form.control}
      submitLabel={t('admin.deletion.reject.title')}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        {t('admin.deletion.reject.description', { name })}
      </Text>
      <TextareaField
        control={form.control}
        name="note"
        rules={rules.note}
        label={t('admin.deletion.reject.reason')}
        data-autofocus
      />
    </FormDialog>
  );
}
