import {
  useListUnitsQuery,
  type Unit,
} from '@crewlight/client-core/api/generated-api';
import { searchItems } from '@crewlight/client-core/format/search-items';
import { formatUnitIdentifier } from '@crewlight/client-core/units/unit-identifier';
import { Button, Text } from '@mantine/core';
import { Van } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { createActionColumn } from '../../components/table/action-column';
import { NameCell } from '../../components/table/NameCell';
import { NoMatchesState } from '../../components/table/NoMatchesState';
import { SearchToolbar } from '../../components/table/SearchToolbar';
import { SortableTable } from '../../components/table/SortableTable';
import type { TableColumn } from '../../components/table/table-columns';
import { TableSkeleton } from '../../components/table/TableSkeleton';
import { useUrlDialog } from '../../hooks/use-url-dialog';
import { useUrlSearch } from '../../hooks/use-url-search';
import { AddButton } from '../units/AddButton';
import { DriverDialog } from './DriverDialog';

export function DriversPage() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useUrlSearch();
  const { dialogName, recordId, openDialog, closeDialog } =
    useUrlDialog<'driver'>();
  const query = useListUnitsQuery();
  const vehicles = (query.data ?? []).filter(unit => unit.kind === 'vehicle');
  const selectedVehicle = vehicles.find(({ id }) => id === recordId);

  const columns: TableColumn<Unit>[] = [
    {
      id: 'vehicle',
      header: t('units.kind.vehicle'),
      renderCell: vehicle => (
        <NameCell
          name={vehicle.name}
          detail={formatUnitIdentifier(vehicle)}
          icon={Van}
        />
      ),
      getSortValue: vehicle => vehicle.name,
    },
    {
      id: 'driver',
      header: t('tasks.driver.title'),
      renderCell: ({ driver }) =>
        driver?.displayName ?? (
          <Text size="sm" c="dimmed">
            {t('chat.unavailableShort.noDriver')}
          </Text>
        ),
      getSortValue: ({ driver }) => driver?.displayName ?? null,
    },
    createActionColumn(t, ({ id, driver }) => (
      <Button
        size="xs"
        variant={driver ? 'default' : 'light'}
        onClick={() => openDialog('driver', id)}
      >
        {t(driver ? 'tasks.driver.change' : 'tasks.driver.assign')}
      </Button>
    )),
  ];

  function renderTable() {
    if (vehicles.length === 0) {
      return (
        <EmptyState
          icon={Van}
          title={t('admin.drivers.empty.title')}
          description={t('admin.drivers.empty.description')}
          action={<AddButton source="tracker" />}
        />
      );
    }
    const rows = searchItems(vehicles, searchText, ({ name, driver }) => [
      name,
      driver?.displayName ?? null,
    ]);
    return rows.length === 0 ? (
      <NoMatchesState />
    ) : (
      <SortableTable
        label={t('admin.drivers.title')}
        columns={columns}
        rows={rows}
        getRowKey={vehicle => vehicle.id}
        defaultSort="vehicle"
      />
    );
  }

  return (
    <>
      <SearchToolbar
        label={t('admin.drivers.search')}
        value={searchText}
        onChange={setSearchText}
      />
      <QueryView query={query} skeleton={<TableSkeleton />}>
        {renderTable}
      </QueryView>
      {dialogName === 'driver' && selectedVehicle && (
        <DriverDialog vehicle={selectedVehicle} onClose={closeDialog} />
      )}
    </>
  );
}
