import { useUnreadTotal } from '@crewlight/client-core/chat/use-conversations';
import { joinDetails } from '@crewlight/client-core/format/text';
import { useSession } from '@crewlight/client-core/session/session-context';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';
import { getRailItems } from './features';

export function DocumentTitle() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { pathname } = useLocation();
  const unreadTotal = useUnreadTotal();
  const activeItem = getRailItems(user.role).find(item =>
    pathname.startsWith(item.path),
  );
  const title = joinDetails(activeItem?.getLabel(t), t('common.appName'));
  return <title>{unreadTotal > 0 ? `(${unreadTotal}) ${title}` : title}</title>;
}
