import type { AlertFilter } from '@crewlight/client-core/alerts/alert-pages-api';
import type { AlertInbox } from '@crewlight/client-core/alerts/use-alert-inbox';
import { Button } from '@mantine/core';
import { Bell, CheckCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { FailureNotice } from '../components/FailureNotice';
import { LinkSections } from '../components/LinkSections';
import { AlertRow } from './AlertRow';

interface AlertListProps {
  inbox: AlertInbox;
  filter: AlertFilter;
}

export function AlertList({
  inbox: { query, sections, markRead },
  filter,
}: AlertListProps) {
  const { t } = useTranslation();
  if (sections.length === 0) {
    return (
      <EmptyState
        icon={filter === 'all' ? Bell : CheckCheck}
        title={t(`alerts.emptyTitle.${filter}`)}
        description={t(`alerts.empty.${filter}`)}
      />
    );
  }
  return (
    <>
      <LinkSections
        sections={sections}
        renderRow={alert => (
          <AlertRow alert={alert} onOpen={() => markRead(alert)} />
        )}
      />
      {query.isError && (
        <FailureNotice error={query.error} onRetry={query.refetch} />
      )}
      {query.hasNextPage && (
        <Button
          mx="auto"
          my="sm"
          variant="default"
          loading={query.isFetchingNextPage}
          onClick={() => void query.fetchNextPage()}
        >
          {t('common.showMore')}
        </Button>
      )}
    </>
  );
}
