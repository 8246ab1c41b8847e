import { useUnreadTotal } from '@crewlight/client-core/chat/use-conversations';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '../components/CountBadge';

export function UnreadTotalBadge() {
  const { t } = useTranslation();
  const count = useUnreadTotal();
  return <CountBadge count={count} label={t('chat.unreadCount', { count })} />;
}
