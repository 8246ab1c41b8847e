import {
  useRequestDeletionMutation,
  type DeletionRequestInput,
} from '@crewlight/client-core/api/generated-api';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ConfirmedRow } from '../../../components/overlays/ConfirmedRow';
import { useToast } from '../../../components/overlays/toast-context';

interface DeletionRequestRowProps {
  name: string;
  subject: DeletionRequestInput;
}

/** Files a request for someone who cannot: a user who has left, or a unit without the app. */
export function DeletionRequestRow({ name, subject }: DeletionRequestRowProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [requestDeletion] = useRequestDeletionMutation();

  async function handleConfirm() {
    await requestDeletion(subject).unwrap();
    showToast(t('admin.deletion.file.done'));
  }

  return (
    <ConfirmedRow
      icon={Trash}
      title={t('admin.deletion.file.action')}
      question={t('admin.deletion.file.title', { name })}
      description={t('admin.deletion.file.description')}
      confirmLabel={t('admin.deletion.file.confirm')}
      onConfirm={handleConfirm}
    />
  );
}
