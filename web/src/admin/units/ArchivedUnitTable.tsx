import { searchUnits } from '@crewlight/client-core/admin/list-search';
import {
  useListArchivedUnitsQuery,
  type ArchivedUnit,
} from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { getDaysRange } from '@crewlight/client-core/history/history-range';
import { useSession } from '@crewlight/client-core/session/session-context';
import { Archive, History, Trash } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { createActionColumn } from '../../components/table/action-column';
import { NoMatchesState } from '../../components/table/NoMatchesState';
import { RowMenu } from '../../components/table/RowMenu';
import { SortableTable } from '../../components/table/SortableTable';
import type { TableColumn } from '../../components/table/table-columns';
import { TableSkeleton } from '../../components/table/TableSkeleton';
import { getHistoryPath } from '../../history/history-path';
import { useUrlDialog } from '../../hooks/use-url-dialog';
import { RequestDeletionDialog } from '../deletion/RequestDeletionDialog';
import { createUnitColumns } from './unit-columns';

export function ArchivedUnitTable({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { timeZone } = useSession().company;
  const { formatShortDate } = useFormatters();
  const { dialogName, recordId, openDialog, closeDialog } =
    useUrlDialog<'requestDeletion'>();
  const query = useListArchivedUnitsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const subject = query.data?.find(({ id }) => id === recordId);

  const columns: TableColumn<ArchivedUnit>[] = [
    ...createUnitColumns(t),
    {
      id: 'archivedAt',
      header: t('units.removed'),
      renderCell: unit => formatShortDate(unit.archivedAt),
      getSortValue: unit => Date.parse(unit.archivedAt),
    },
    createActionColumn(t, ({ id, name, archivedAt }) => (
      <RowMenu
        rowName={name}
        items={[
          {
            action: 'openHistory',
            icon: History,
            label: t('units.action.history'),
          },
          {
            action: 'requestDeletion',
            icon: Trash,
            label: t('admin.deletion.file.action'),
          },
        ]}
        onSelect={action =>
          action === 'openHistory'
            ? void navigate(
                getHistoryPath(
                  id,
                  getDaysRange(archivedAt, archivedAt, timeZone),
                ),
              )
            : openDialog(action, id)
        }
      />
    )),
  ];

  function renderTable(units: ArchivedUnit[]) {
    if (units.length === 0) {
      return (
        <EmptyState
          icon={Archive}
          title={t('admin.units.archived.emptyTitle')}
          description={t('admin.units.archived.description')}
        />
      );
    }
    const rows = searchUnits(units, searchText);
    return rows.length === 0 ? (
      <NoMatchesState />
    ) : (
      <SortableTable
        label={t('admin.units.archived.title')}
        columns={columns}
        rows={rows}
        getRowKey={unit => unit.id}
        defaultSort="-archivedAt"
      />
    );
  }

  return (
    <>
      <QueryView query={query} skeleton={<TableSkeleton />}>
        {renderTable}
      </QueryView>
      {dialogName === 'requestDeletion' && subject && (
        <RequestDeletionDialog
          name={subject.name}
          subject={{ unitId: subject.id }}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
