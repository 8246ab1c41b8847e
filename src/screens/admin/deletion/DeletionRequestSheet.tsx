import {
  useRequestDeletionMutation,
  type DeletionRequestInput,
} from '@crewlight/client-core/api/generated-api';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components/overlays/ConfirmationSheet';
import { useToast } from '../../../components/overlays/toast-context';

export interface DeletionTarget {
  name: string;
  subject: DeletionRequestInput;
}

interface DeletionRequestSheetProps {
  /** Null closes the sheet. */
  target: DeletionTarget | null;
  onClose: () => void;
}

/** Files a request for someone who cannot: a user who has left, or a unit without the app. */
export function DeletionRequestSheet({
  target,
  onClose,
}: DeletionRequestSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [requestDeletion] = useRequestDeletionMutation();

  async function fileRequest({ subject }: DeletionTarget) {
    await requestDeletion(subject).unwrap();
    showToast(t('admin.deletion.file.done'));
  }

  return (
    <ConfirmationSheet
      isOpen={target !== null}
      title={t('admin.deletion.file.title', { name: target?.name ?? '' })}
      description={t('admin.deletion.file.description')}
      confirmLabel={t('admin.deletion.file.confirm')}
      onConfirm={() => target && fileRequest(target)}
      onClose={onClose}
    />
  );
}
