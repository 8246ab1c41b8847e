import {
  useRemoveTeamMutation,
  type Team,
} from '@crewlight/client-core/api/generated-api';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { showSuccessToast } from '../components/toasts';

export function DeleteTeamDialog({
  team: { id, name },
  onClose,
}: {
  team: Team;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [removeTeam] = useRemoveTeamMutation();

  async function handleConfirm() {
    await removeTeam(id).unwrap();
    showSuccessToast(t('teams.removal.done', { name }));
  }

  return (
    <ConfirmDialog
      title={t('teams.removal.title', { name })}
      description={t('teams.removal.description')}
      confirmLabel={t('teams.removal.action')}
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
