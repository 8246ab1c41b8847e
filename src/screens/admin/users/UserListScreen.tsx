import { searchUsers } from '@crewlight/client-core/admin/list-search';
import { useListUsersQuery } from '@crewlight/client-core/api/generated-api';
import { joinDetails } from '@crewlight/client-core/format/text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { Avatar } from '../../../components/display/Avatar';
import { Row } from '../../../components/display/Row';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import type { StackScreenProps } from '../../../navigation/navigators';
import { SearchableList } from '../SearchableList';
import { UserStateBadge } from './UserStateBadge';

export function UserListScreen({ navigation }: StackScreenProps<'UserList'>) {
  const { t } = useTranslation();
  const query = useListUsersQuery();
  return (
    <Screen>
      <ScreenHeader
        title={t('admin.users.title')}
        trailing={
          <IconButton
            icon={Plus}
            label={t('admin.add.app.title')}
            onPress={() => navigation.navigate('InviteUser')}
          />
        }
      />
      <QueryContent query={query}>
        {users => (
          <SearchableList
            items={users}
            placeholder={t('admin.users.search')}
            searchItems={searchUsers}
            getKey={user => user.id}
            onRefresh={query.refetch}
            renderItem={user => (
              <Row
                leading={<Avatar name={user.displayName} />}
                title={user.displayName}
                subtitle={joinDetails(
                  t(`common.role.${user.role}`),
                  user.login,
                )}
                trailing={<UserStateBadge user={user} />}
                onPress={() =>
                  navigation.navigate('ManageUser', { userId: user.id })
                }
              />
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
