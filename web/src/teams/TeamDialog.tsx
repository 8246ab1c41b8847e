import { useMemberChoices } from '@crewlight/client-core/teams/use-member-choices';
import {
  useTeamForm,
  type EditedTeam,
} from '@crewlight/client-core/teams/use-team-form';
import { UsersRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../components/form/FormDialog';
import { TextField } from '../components/form/TextField';
import { showSuccessToast } from '../components/toasts';
import { MemberChecklist } from './MemberChecklist';

interface TeamDialogProps {
  /** Omit it to create a team. */
  team?: EditedTeam;
  onClose: () => void;
}

export function TeamDialog({ team, onClose }: TeamDialogProps) {
  const { t } = useTranslation();
  const { form, nameRules, submit } = useTeamForm(team, ({ name }) => {
    showSuccessToast(t('teams.editor.saved', { name }));
    onClose();
  });
  const choices = useMemberChoices(form.control, team?.id);
  return (
    <FormDialog
      title={t(team ? 'teams.edit' : 'teams.create')}
      width={680}
      control={form.control}
      submitLabel={t(
        team ? 'teams.editor.submitChanges' : 'teams.editor.submitNew',
      )}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        rules={nameRules}
        label={t('teams.name')}
        leftSection={<UsersRound size={18} />}
        autoComplete="off"
        data-autofocus
      />
      <MemberChecklist choices={choices} />
    </FormDialog>
  );
}
