import {
  useRequestDeletionMutation,
  type DeletionRequestInput,
} from '@crewlight/client-core/api/generated-api';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { showSuccessToast } from '../../components/toasts';

interface RequestDeletionDialogProps {
  name: string;
  subject: DeletionRequestInput;
  onClose: () => void;
}

/** Files a request for someone who cannot: a user who has left, or a unit without the app. */
export function RequestDeletionDialog({
  name,
  subject,
  onClose,
}: RequestDeletionDialogProps) {
  const { t } = useTranslation();
  const [requestDeletion] = useRequestDeletionMutation();

  async function handleConfirm() {
    await requestDeletion(subject).unwrap();
    showSuccessToast(t('admin.deletion.file.done'));
  }

  return (
    <ConfirmDialog
      title={t('admin.deletion.file.title', { name })}
      description={t('admin.deletion.file.description')}
      confirmLabel={t('admin.deletion.file.confirm')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
