import { useListAccessPagesInfiniteQuery } from '@crewlight/client-core/privacy/audit-pages-api';
import {
  describeAccessEvent,
  getActorName,
} from '@crewlight/client-core/privacy/audit-text';
import { useAccessLogTitle } from '@crewlight/client-core/privacy/use-access-log-title';
import { useSession } from '@crewlight/client-core/session/session-context';
import { Eye, MapIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { TwoLineText } from '../components/TwoLineText';
import { AuditEventTable } from './AuditEventTable';

export function AccessLogPage() {
  const { t } = useTranslation();
  const { user } = useSession();
  const title = useAccessLogTitle();
  const query = useListAccessPagesInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <>
      {user.role === 'employee' && (
        <Notice
          icon={MapIcon}
          color="accent"
          message={t('privacy.access.liveMap')}
        />
      )}
      <AuditEventTable
        label={title}
        query={query}
        renderEvent={event => (
          <TwoLineText
            title={getActorName(t, event)}
            subtitle={describeAccessEvent(t, event)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Eye}
            title={t('privacy.access.empty.title')}
            description={t('privacy.access.empty.description')}
          />
        }
      />
    </>
  );
}
