import type {
  AuditEvent,
  AuditEventPage,
} from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import {
  describeAuditEvent,
  getActorName,
} from '@crewlight/client-core/privacy/audit-text';
import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../components/Avatar';
import { FailureNotice } from '../components/FailureNotice';
import { QueryView } from '../components/QueryView';
import { SortableTable } from '../components/table/SortableTable';
import type { TableColumn } from '../components/table/table-columns';
import { TableSkeleton } from '../components/table/TableSkeleton';
import { mergeAuditEvents } from './merge-audit-events';

interface AuditEventTableProps {
  label: string;
  query: {
    currentData?: { pages: AuditEventPage[] };
    error?: unknown;
    isFetching: boolean;
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => unknown;
  };
  renderEvent: (event: AuditEvent) => ReactNode;
  emptyState: ReactNode;
}

/** Shows the newest events and appends older ones on request. The order applies to the loaded events. */
export function AuditEventTable({
  label,
  query,
  renderEvent,
  emptyState,
}: AuditEventTableProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();

  const columns: TableColumn<AuditEvent>[] = [
    {
      id: 'event',
      header: t('admin.column.event'),
      renderCell: event => (
        <Group wrap="nowrap">
          <Avatar name={getActorName(t, event)} size={32} />
          {renderEvent(event)}
        </Group>
      ),
      getSortValue: event => describeAuditEvent(t, event),
    },
    {
      id: 'time',
      header: t('admin.column.time'),
      width: 190,
      renderCell: event => formatDayAndTime(event.occurredAt),
      getSortValue: event => Date.parse(event.occurredAt),
    },
  ];

  function renderTable({ pages }: { pages: AuditEventPage[] }) {
    const events = mergeAuditEvents(pages.flatMap(page => page.events));
    if (events.length === 0) {
      return emptyState;
    }
    return (
      <>
        <SortableTable
          label={label}
          columns={columns}
          rows={events}
          getRowKey={event => event.id}
          defaultSort="-time"
          pageSize={events.length}
        />
        {query.error !== undefined && (
          <FailureNotice error={query.error} onRetry={query.refetch} />
        )}
        {query.hasNextPage && (
          <Button
            variant="default"
            mx="auto"
            loading={query.isFetching}
            onClick={() => query.fetchNextPage()}
          >
            {t('common.showMore')}
          </Button>
        )}
      </>
    );
  }

  return (
    <QueryView query={query} skeleton={<TableSkeleton />}>
      {renderTable}
    </QueryView>
  );
}
