import { searchUsers } from '@crewlight/client-core/admin/list-search';
import {
  useListUsersQuery,
  type User,
} from '@crewlight/client-core/api/generated-api';
import { joinDetails } from '@crewlight/client-core/format/text';
import { useSession } from '@crewlight/client-core/session/session-context';
import { Badge, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { createActionColumn } from '../../components/table/action-column';
import { NameCell } from '../../components/table/NameCell';
import { NoMatchesState } from '../../components/table/NoMatchesState';
import { SearchToolbar } from '../../components/table/SearchToolbar';
import { SortableTable } from '../../components/table/SortableTable';
import type { TableColumn } from '../../components/table/table-columns';
import { TableSkeleton } from '../../components/table/TableSkeleton';
import { useUrlSearch } from '../../hooks/use-url-search';
import { AddButton } from '../units/AddButton';
import { UserDialogs } from './UserDialogs';
import { UserMenu } from './UserMenu';

/** Only the users who cannot sign in get a badge, so that they stand out. */
function StateCell({ user: { state } }: { user: User }) {
  const { t } = useTranslation();
  const label = t(`admin.users.state.${state}`);
  return state === 'active' ? (
    <Text inherit c="dimmed">
      {label}
    </Text>
  ) : (
    <Badge color={state === 'invited' ? 'warning' : 'danger'}>{label}</Badge>
  );
}

export function UsersPage() {
  const { t } = useTranslation();
  const ownUserId = useSession().user.id;
  const [searchText, setSearchText] = useUrlSearch();
  const query = useListUsersQuery();
  const users = searchUsers(query.data ?? [], searchText);
  const getRoleLabel = ({ role }: User) => t(`common.role.${role}`);
  const getStateLabel = ({ state }: User) => t(`admin.users.state.${state}`);

  const columns: TableColumn<User>[] = [
    {
      id: 'name',
      header: t('admin.name'),
      renderCell: ({ id, displayName, login }) => (
        <NameCell
          name={displayName}
          detail={joinDetails(login, id === ownUserId && t('admin.users.you'))}
        />
      ),
      getSortValue: user => user.displayName,
    },
    {
      id: 'role',
      header: t('admin.users.role'),
      renderCell: getRoleLabel,
      getSortValue: getRoleLabel,
    },
    {
      id: 'status',
      header: t('admin.column.status'),
      width: 180,
      renderCell: user => <StateCell user={user} />,
      getSortValue: getStateLabel,
    },
    createActionColumn(t, user => <UserMenu user={user} />),
  ];

  return (
    <>
      <SearchToolbar
        label={t('admin.users.search')}
        value={searchText}
        onChange={setSearchText}
      >
        <AddButton source="app" />
      </SearchToolbar>
      <QueryView query={query} skeleton={<TableSkeleton />}>
        {() =>
          users.length === 0 ? (
            <NoMatchesState />
          ) : (
            <SortableTable
              label={t('admin.users.title')}
              columns={columns}
              rows={users}
              getRowKey={user => user.id}
              defaultSort="name"
            />
          )
        }
      </QueryView>
      <UserDialogs users={query.data ?? []} />
    </>
  );
}
