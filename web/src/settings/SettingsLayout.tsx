import { joinDetails } from '@crewlight/client-core/format/text';
import { useAccessLogTitle } from '@crewlight/client-core/privacy/use-access-log-title';
import { useSession } from '@crewlight/client-core/session/session-context';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { PageFrame } from '../components/PageFrame';
import { SectionTabs } from '../components/SectionTabs';

export function SettingsLayout() {
  const { t } = useTranslation();
  const { user, company } = useSession();
  const accessLogTitle = useAccessLogTitle();
  const tabs = [
    { path: '/settings', label: t('settings.general') },
    { path: '/settings/tracking-notice', label: t('privacy.notice.title') },
    { path: '/settings/access-log', label: accessLogTitle },
    { path: '/settings/my-data', label: t('privacy.myData') },
  ];
  return (
    <PageFrame
      title={t('settings.title')}
      subtitle={joinDetails(user.displayName, company.name)}
      maxWidth={760}
    >
      <SectionTabs label={t('settings.title')} tabs={tabs} />
      <Outlet />
    </PageFrame>
  );
}
