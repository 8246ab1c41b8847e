import { useListDeletionRequestsQuery } from '@crewlight/client-core/api/generated-api';
import { Button, Group, Text } from '@mantine/core';
import { Archive, Inbox } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { TableSkeleton } from '../../components/table/TableSkeleton';
import { useUrlDialog } from '../../hooks/use-url-dialog';
import { CompletionDialog, RejectionDialog } from './DecisionDialogs';
import { DeletionTable, type Decision } from './DeletionTable';

export function DeletionQueuePage() {
  const { t } = useTranslation();
  const { dialogName, recordId, openDialog, closeDialog } =
    useUrlDialog<Decision>();
  const query = useListDeletionRequestsQuery();
  const request = query.data?.find(({ id }) => id === recordId);
  return (
    <>
      <Group justify="space-between" gap="xl" wrap="nowrap" mih={40}>
        <Text size="sm" c="dimmed">
          {t('admin.deletion.file.hint')}
        </Text>
        <Button
          component={Link}
          to="/admin/units?filter=archived"
          variant="default"
          flex="none"
          leftSection={<Archive size={16} />}
        >
          {t('admin.units.archived.title')}
        </Button>
      </Group>
      <QueryView query={query} skeleton={<TableSkeleton />}>
        {requests =>
          requests.length === 0 ? (
            <EmptyState
              icon={Inbox}
              title={t('admin.deletion.empty.title')}
              description={t('admin.deletion.empty.description')}
            />
          ) : (
            <DeletionTable requests={requests} onDecide={openDialog} />
          )
        }
      </QueryView>
      {request && dialogName === 'complete' && (
        <CompletionDialog request={request} onClose={closeDialog} />
      )}
      {request && dialogName === 'reject' && (
        <RejectionDialog request={request} onClose={closeDialog} />
      )}
    </>
  );
}
