import { ALERT_FILTERS } from '@crewlight/client-core/alerts/alert-pages-api';
import { useAlertInbox } from '@crewlight/client-core/alerts/use-alert-inbox';
import { useUnreadAlertCount } from '@crewlight/client-core/alerts/use-unread-alert-count';
import { joinDetails } from '@crewlight/client-core/format/text';
import { useSession } from '@crewlight/client-core/session/session-context';
import { Button, Group, SegmentedControl, Stack } from '@mantine/core';
import { CheckCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { PageFrame } from '../components/PageFrame';
import { QueryView } from '../components/QueryView';
import { showFailureToast } from '../components/toasts';
import { useUrlParams } from '../hooks/use-url-params';
import { AlertList } from './AlertList';
import { AlertSettingsSection } from './AlertSettingsSection';
import classes from './AlertsPage.module.css';

export function AlertsPage() {
  const { t } = useTranslation();
  const { company } = useSession();
  const [params, updateParams] = useUrlParams();
  const filter = params.get('filter') === 'unread' ? 'unread' : 'all';
  const inbox = useAlertInbox(filter);
  const count = useUnreadAlertCount();
  const unreadText =
    count > 0 ? t('alerts.unreadCount', { count }) : t('alerts.noneUnread');

  function handleMarkAllRead() {
    inbox.markAllRead().catch((error: unknown) => showFailureToast(t, error));
  }

  return (
    <PageFrame
      title={t('alerts.title')}
      subtitle={joinDetails(
        inbox.query.currentData && unreadText,
        company.name,
      )}
      maxWidth={1120}
    >
      <div className={classes.columns}>
        <Stack gap="sm" miw={0}>
          <Group gap="sm">
            <SegmentedControl
              aria-label={t('admin.filter')}
              data={ALERT_FILTERS.map(value => ({
                value,
                label: t(`alerts.filter.${value}`),
              }))}
              value={filter}
              onChange={value => updateParams({ filter: value })}
            />
            {count > 0 && (
              <Button
                ml="auto"
                size="xs"
                variant="subtle"
                leftSection={<CheckCheck size={16} />}
                onClick={handleMarkAllRead}
              >
                {t('alerts.markAllRead')}
              </Button>
            )}
          </Group>
          <div className={classes.inbox}>
            <QueryView query={inbox.query}>
              {() => <AlertList inbox={inbox} filter={filter} />}
            </QueryView>
          </div>
        </Stack>
        <div className={classes.settings}>
          <AlertSettingsSection />
        </div>
      </div>
    </PageFrame>
  );
}
