import { joinDetails } from '@crewlight/client-core/format/text';
import { useSession } from '@crewlight/client-core/session/session-context';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';
import { getRailItems } from './features';

export function DocumentTitle() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { pathname } = useLocation();
  const activeItem = getRailItems(user.role).find(item =>
    pathname.startsWith(item.path),
  );
  return (
    <title>{joinDetails(activeItem?.getLabel(t), t('common.appName'))}</title>
  );
}
