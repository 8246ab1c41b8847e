import { useUnreadAlertCount } from '@crewlight/client-core/alerts/use-unread-alert-count';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '../components/CountBadge';

export function UnreadAlertBadge() {
  const { t } = useTranslation();
  const count = useUnreadAlertCount();
  return (
    <CountBadge count={count} label={t('alerts.unreadCount', { count })} />
  );
}
