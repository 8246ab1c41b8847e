import {
  useRemoveTeamMutation,
  type Team,
} from '@crewlight/client-core/api/generated-api';
import { searchItems } from '@crewlight/client-core/format/search-items';
import { toEditedTeam } from '@crewlight/client-core/teams/use-team-form';
import {
  useTeamOverviewQuery,
  type TeamOverview,
} from '@crewlight/client-core/teams/use-team-overview';
import { Button, Text } from '@mantine/core';
import { Plus, UsersRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { EmptyState } from '../components/EmptyState';
import { QueryView } from '../components/QueryView';
import {
  NoMatchesState,
  SearchToolbar,
} from '../components/table/SearchToolbar';
import { showSuccessToast } from '../components/toasts';
import { useUrlDialog } from '../hooks/use-url-dialog';
import { useUrlText } from '../hooks/use-url-text';
import { TeamDialog } from './TeamDialog';
import { TeamTable } from './TeamTable';

function DeleteTeamDialog({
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

export function TeamsPage() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useUrlText('search');
  const { dialogName, recordId, openDialog, closeDialog } = useUrlDialog<
    'newTeam' | 'editTeam' | 'deleteTeam'
  >();
  const query = useTeamOverviewQuery();
  const selectedTeam = query.data?.teams.find(({ id }) => id === recordId);

  const createButton = (
    <Button
      leftSection={<Plus size={18} />}
      onClick={() => openDialog('newTeam')}
    >
      {t('teams.create')}
    </Button>
  );

  function renderOverview({ teams, unassignedUnitCount }: TeamOverview) {
    if (teams.length === 0) {
      return (
        <EmptyState
          icon={UsersRound}
          title={t('teams.empty')}
          description={t('teams.description')}
          action={createButton}
        />
      );
    }
    const matchingTeams = searchItems(teams, searchText, team => [team.name]);
    return (
      <>
        <SearchToolbar
          label={t('teams.search')}
          value={searchText}
          onChange={setSearchText}
        >
          {createButton}
        </SearchToolbar>
        {matchingTeams.length === 0 ? (
          <NoMatchesState />
        ) : (
          <TeamTable
            teams={matchingTeams}
            onEdit={teamId => openDialog('editTeam', teamId)}
            onDelete={teamId => openDialog('deleteTeam', teamId)}
          />
        )}
        {unassignedUnitCount > 0 && !searchText && (
          <Text size="sm" c="dimmed">
            {t('teams.unassignedCount', { count: unassignedUnitCount })}
          </Text>
        )}
      </>
    );
  }

  return (
    <>
      <QueryView query={query}>{renderOverview}</QueryView>
      {dialogName === 'newTeam' && <TeamDialog onClose={closeDialog} />}
      {dialogName === 'editTeam' && selectedTeam && (
        <TeamDialog team={toEditedTeam(selectedTeam)} onClose={closeDialog} />
      )}
      {dialogName === 'deleteTeam' && selectedTeam && (
        <DeleteTeamDialog team={selectedTeam} onClose={closeDialog} />
      )}
    </>
  );
}
