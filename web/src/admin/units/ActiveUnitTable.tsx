import { searchUnits } from '@crewlight/client-core/admin/list-search';
import {
  useListTeamsQuery,
  useListUnitsQuery,
  useListUsersQuery,
  type Unit,
} from '@crewlight/client-core/api/generated-api';
import { matchesTeam } from '@crewlight/client-core/teams/team-members';
import { useUnitDescription } from '@crewlight/client-core/units/use-unit-description';
import { Text } from '@mantine/core';
import { UsersRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { createActionColumn } from '../../components/table/action-column';
import { NoMatchesState } from '../../components/table/NoMatchesState';
import { SortableTable } from '../../components/table/SortableTable';
import type { TableColumn } from '../../components/table/table-columns';
import { TableSkeleton } from '../../components/table/TableSkeleton';
import { UserDialogs } from '../users/UserDialogs';
import { UserMenu } from '../users/UserMenu';
import { AddButton } from './AddButton';
import { createUnitColumns } from './unit-columns';
import { UnitDialogs } from './UnitDialogs';
import { UnitMenu } from './UnitMenu';

function LastSeenCell({ unit }: { unit: Unit }) {
  const { ageLabel, inactivityLabel } = useUnitDescription(unit);
  return (
    <>
      {ageLabel}
      <Text size="xs" c={unit.consentState ? 'warning' : 'dimmed'}>
        {inactivityLabel}
      </Text>
    </>
  );
}

interface ActiveUnitTableProps {
  searchText: string;
  teamId: string | null;
}

export function ActiveUnitTable({ searchText, teamId }: ActiveUnitTableProps) {
  const { t } = useTranslation();
  const query = useListUnitsQuery();
  const { data: users = [] } = useListUsersQuery();
  const { data: teams = [] } = useListTeamsQuery();
  const getTeamName = (unit: Unit) =>
    teams.find(({ id }) => id === unit.teamId)?.name ?? null;

  /** A phone-app unit is renamed and removed together with its user. */
  function renderMenu(unit: Unit) {
    if (unit.source !== 'app') {
      return <UnitMenu unit={unit} />;
    }
    const user = users.find(({ id }) => id === unit.userId);
    return user && <UserMenu user={user} />;
  }

  const columns: TableColumn<Unit>[] = [
    ...createUnitColumns(t),
    {
      id: 'team',
      header: t('teams.filter.label'),
      renderCell: unit => getTeamName(unit) ?? t('units.reading.unknown'),
      getSortValue: getTeamName,
    },
    {
      id: 'lastSeen',
      header: t('admin.column.lastSeen'),
      renderCell: unit => <LastSeenCell unit={unit} />,
      getSortValue: ({ lastFix }) => lastFix && Date.parse(lastFix.recordedAt),
    },
    createActionColumn(t, renderMenu),
  ];

  function renderTable(units: Unit[]) {
    if (units.length === 0) {
      return (
        <EmptyState
          icon={UsersRound}
          title={t('units.empty.title')}
          description={t('units.empty.adminHint')}
          action={<AddButton />}
        />
      );
    }
    const rows = searchUnits(units, searchText).filter(unit =>
      matchesTeam(unit, teamId),
    );
    return rows.length === 0 ? (
      <NoMatchesState />
    ) : (
      <SortableTable
        label={t('admin.units.title')}
        columns={columns}
        rows={rows}
        getRowKey={unit => unit.id}
        defaultSort="name"
      />
    );
  }

  return (
    <>
      <QueryView query={query} skeleton={<TableSkeleton />}>
        {renderTable}
      </QueryView>
      <UnitDialogs />
      <UserDialogs users={users} />
    </>
  );
}
