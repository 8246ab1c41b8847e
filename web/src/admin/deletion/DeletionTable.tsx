import type { DeletionRequest } from '@crewlight/client-core/api/generated-api';
import { MINUTE_MS } from '@crewlight/client-core/format/durations';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { joinDetails } from '@crewlight/client-core/format/text';
import { useServerTimeMs } from '@crewlight/client-core/hooks/use-server-time';
import {
  describeDeadline,
  splitDeletionQueue,
} from '@crewlight/client-core/privacy/deletion-requests';
import { Badge, Button, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { createActionColumn } from '../../components/table/action-column';
import { NameCell } from '../../components/table/NameCell';
import { SortableTable } from '../../components/table/SortableTable';
import type { TableColumn } from '../../components/table/table-columns';
import { DELETION_STATE_STYLES } from '../../privacy/deletion-state-styles';

export type Decision = 'complete' | 'reject';

function StatusCell({ request }: { request: DeletionRequest }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const deadline = describeDeadline(t, request, useServerTimeMs(MINUTE_MS));
  const { state, resolvedAt, note } = request;
  const isUrgent = state === 'pending' && deadline.tone !== 'neutral';
  return (
    <Group gap="4px 8px">
      <Badge color={DELETION_STATE_STYLES[state].color}>
        {t(`privacy.deletion.state.${state}`)}
      </Badge>
      <Text
        size="xs"
        maw={260}
        c={isUrgent ? deadline.tone : 'dimmed'}
        fw={isUrgent ? 600 : undefined}
        style={{ overflowWrap: 'anywhere' }}
      >
        {resolvedAt
          ? joinDetails(formatShortDate(resolvedAt), note)
          : deadline.label}
      </Text>
    </Group>
  );
}

interface DeletionTableProps {
  requests: DeletionRequest[];
  onDecide: (decision: Decision, requestId: string) => void;
}

export function DeletionTable({ requests, onDecide }: DeletionTableProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { pending, answered } = splitDeletionQueue(requests);

  const columns: TableColumn<DeletionRequest>[] = [
    {
      id: 'name',
      header: t('admin.name'),
      renderCell: request => <NameCell name={request.subjectName} />,
      getSortValue: request => request.subjectName,
    },
    {
      id: 'requestedAt',
      header: t('admin.column.requestedAt'),
      renderCell: request => formatShortDate(request.requestedAt),
      getSortValue: request => Date.parse(request.requestedAt),
    },
    {
      id: 'status',
      header: t('admin.column.status'),
      renderCell: request => <StatusCell request={request} />,
      getSortValue: ({ state }) => t(`privacy.deletion.state.${state}`),
    },
    createActionColumn(
      t,
      ({ id, state }) =>
        state === 'pending' && (
          <Group gap="sm" justify="flex-end" wrap="nowrap">
            <Button
              size="xs"
              variant="default"
              onClick={() => onDecide('reject', id)}
            >
              {t('admin.deletion.reject.action')}
            </Button>
            <Button
              size="xs"
              variant="light"
              color="danger"
              onClick={() => onDecide('complete', id)}
            >
              {t('admin.deletion.complete.action')}
            </Button>
          </Group>
        ),
    ),
  ];

  return (
    <SortableTable
      label={t('admin.deletion.title')}
      columns={columns}
      rows={[...pending, ...answered]}
      getRowKey={request => request.id}
    />
  );
}
