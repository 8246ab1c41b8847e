import { searchItems } from '@crewlight/client-core/format/search-items';
import {
  describeMembers,
  type TeamWithMembers,
} from '@crewlight/client-core/teams/team-members';
import { toEditedTeam } from '@crewlight/client-core/teams/use-team-form';
import { useTeamOverviewQuery } from '@crewlight/client-core/teams/use-team-overview';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { Avatar } from '../../components/display/Avatar';
import { Row } from '../../components/display/Row';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { StackScreenProps } from '../../navigation/navigators';
import { SearchableList } from '../admin/SearchableList';

export function TeamListScreen({ navigation }: StackScreenProps<'TeamList'>) {
  const { t } = useTranslation();
  const query = useTeamOverviewQuery();
  const createAction = {
    icon: Plus,
    label: t('teams.create'),
    onPress: () => navigation.navigate('TeamEditor', {}),
  };

  function renderTeam(team: TeamWithMembers) {
    return (
      <Row
        leading={<Avatar name={team.name} icon={UsersRound} />}
        title={team.name}
        subtitle={describeMembers(t, team.members)}
        onPress={() =>
          navigation.navigate('TeamEditor', { team: toEditedTeam(team) })
        }
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('teams.title')}
        trailing={<IconButton {...createAction} />}
      />
      <QueryContent query={query}>
        {({ teams }) =>
          teams.length === 0 ? (
            <EmptyState
              icon={UsersRound}
              title={t('teams.empty')}
              description={t('teams.description')}
              action={{ ...createAction, label: t('teams.createFirst') }}
            />
          ) : (
            <SearchableList
              items={teams}
              placeholder={t('teams.search')}
              searchItems={(items, searchText) =>
                searchItems(items, searchText, team => [team.name])
              }
              getKey={team => team.id}
              onRefresh={query.refetch}
              renderItem={renderTeam}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
