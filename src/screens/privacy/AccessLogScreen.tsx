import { useListAccessPagesInfiniteQuery } from '@crewlight/client-core/privacy/audit-pages-api';
import {
  describeAccessEvent,
  getActorName,
} from '@crewlight/client-core/privacy/audit-text';
import { useAccessLogTitle } from '@crewlight/client-core/privacy/use-access-log-title';
import { useSession } from '@crewlight/client-core/session/session-context';
import Eye from 'lucide-react-native/icons/eye';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/display/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AuditEventList } from './AuditEventList';

export function AccessLogScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const title = useAccessLogTitle();
  const query = useListAccessPagesInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryContent query={query}>
        {({ pages }) => (
          <AuditEventList
            pages={pages}
            query={query}
            header={
              user.role === 'employee' ? (
                <Notice
                  icon={MapIcon}
                  tone="accent"
                  message={t('privacy.access.liveMap')}
                />
              ) : null
            }
            emptyState={
              <EmptyState
                icon={Eye}
                title={t('privacy.access.empty.title')}
                description={t('privacy.access.empty.description')}
              />
            }
            renderDescription={event => (
              <>
                <Text isStrong>{getActorName(t, event)}</Text>
                <Text variant="label" color="textSecondary">
                  {describeAccessEvent(t, event)}
                </Text>
              </>
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
