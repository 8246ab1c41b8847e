import { useListDeletionRequestsQuery } from '@crewlight/client-core/api/generated-api';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { CardSkeleton } from '../../../components/feedback/CardSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { DeletionQueue } from './DeletionQueue';

export function DeletionQueueScreen() {
  const { t } = useTranslation();
  const query = useListDeletionRequestsQuery();
  return (
    <Screen>
      <ScreenHeader title={t('admin.deletion.title')} />
      <QueryContent query={query} skeleton={<CardSkeleton />}>
        {requests => (
          <ScrollContent onRefresh={query.refetch}>
            {requests.length === 0 ? (
              <EmptyState
                icon={Inbox}
                title={t('admin.deletion.empty.title')}
                description={t('admin.deletion.empty.description')}
              />
            ) : (
              <DeletionQueue requests={requests} />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
