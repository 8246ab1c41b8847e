import { searchItems } from '@crewlight/client-core/format/search-items';
import { toEditedTeam } from '@crewlight/client-core/teams/use-team-form';
import {
  useTeamOverviewQuery,
  type TeamOverview,
} from '@crewlight/client-core/teams/use-team-overview';
import { Button, Text } from '@mantine/core';
import { Plus, UsersRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { QueryView } from '../components/QueryView';
import { NoMatchesState } from '../components/table/NoMatchesState';
import { SearchToolbar } from '../components/table/SearchToolbar';
import { TableSkeleton } from '../components/table/TableSkeleton';
import { useUrlDialog } from '../hooks/use-url-dialog';
import { useUrlSearch } from '../hooks/use-url-search';
import { DeleteTeamDialog } from './DeleteTeamDialog';
import { TeamDialog } from './TeamDialog';
import { TeamTable } from './TeamTable';

export function TeamsPage() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useUrlSearch();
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
      <QueryView query={query} skeleton={<TableSkeleton />}>
        {renderOverview}
      </QueryView>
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
