import { useSession } from '@crewlight/client-core/session/session-context';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { PageFrame } from '../components/PageFrame';
import { SectionTabs } from '../components/SectionTabs';
import { ADMIN_TABS } from './admin-tabs';
import { AddDialogs } from './units/AddDialogs';

export function AdminLayout() {
  const { t } = useTranslation();
  const { company } = useSession();
  return (
    <PageFrame title={t('admin.title')} subtitle={company.name} maxWidth={1120}>
      <SectionTabs
        label={t('admin.title')}
        tabs={ADMIN_TABS.map(tab => ({ ...tab, label: tab.getLabel(t) }))}
      />
      <Outlet />
      <AddDialogs />
    </PageFrame>
  );
}
