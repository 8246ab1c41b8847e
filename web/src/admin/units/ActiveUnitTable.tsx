import { searchUnits } from '@crewlight/client-core/admin/list-search';
import {
  useListUnitsQuery,
  useListUsersQuery,
  type Unit,
} from '@crewlight/client-core/api/generated-api';
import { useUnitDescription } from '@crewlight/client-core/units/use-unit-description';
import { Text } from '@mantine/core';
import { UsersRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SortableTable } from '../../components/table/SortableTable';
import type { TableColumn } from '../../components/table/table-columns';
import { createActionColumn } from '../action-column';
import { NoMatchesState } from '../SearchToolbar';
import { UserDialogs } from '../users/UserDialogs';
import { UserMenu } from '../users/UserMenu';
import { AddButton } from './AddDialogs';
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

export function ActiveUnitTable({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  const query = useListUnitsQuery();
  const { data: users = [] } = useListUsersQuery();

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
    const rows = searchUnits(units, searchText);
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
      <QueryView query={query}>{renderTable}</QueryView>
      <UnitDialogs />
      <UserDialogs users={users} />
    </>
  );
}
