import { ALERT_FILTERS } from '@crewlight/client-core/alerts/alert-pages-api';
import { useAlertInbox } from '@crewlight/client-core/alerts/use-alert-inbox';
import { useUnreadAlertCount } from '@crewlight/client-core/alerts/use-unread-alert-count';
import { Button, Group, Stack } from '@mantine/core';
import { CheckCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { PageFrame } from '../components/PageFrame';
import { QueryView } from '../components/QueryView';
import { showFailureToast } from '../components/toasts';
import { ToggleChip } from '../components/ToggleChip';
import { useUrlParams } from '../hooks/use-url-params';
import { AlertList } from './AlertList';
import { AlertSettingsSection } from './AlertSettingsSection';
import classes from './AlertsPage.module.css';

export function AlertsPage() {
  const { t } = useTranslation();
  const [params, updateParams] = useUrlParams();
  const filter = params.get('filter') === 'unread' ? 'unread' : 'all';
  const inbox = useAlertInbox(filter);
  const count = useUnreadAlertCount();

  function handleMarkAllRead() {
    inbox.markAllRead().catch((error: unknown) => showFailureToast(t, error));
  }

  return (
    <PageFrame
      title={t('alerts.title')}
      subtitle={
        count > 0 ? t('alerts.unreadCount', { count }) : t('alerts.noneUnread')
      }
      maxWidth={1120}
    >
      <div className={classes.columns}>
        <Stack gap="sm" miw={0}>
          <Group gap="sm">
            {ALERT_FILTERS.map(name => (
              <ToggleChip
                key={name}
                label={t(`alerts.filter.${name}`)}
                isPressed={name === filter}
                onClick={() => updateParams({ filter: name })}
              />
            ))}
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
