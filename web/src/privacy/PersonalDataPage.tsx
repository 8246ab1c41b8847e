import {
  useCreateExportLinkMutation,
  useListDeletionRequestsQuery,
} from '@crewlight/client-core/api/generated-api';
import { Button } from '@mantine/core';
import { Download } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../components/QueryView';
import { SettingsRow, SettingsSection } from '../components/SettingsSection';
import { SettingsSkeleton } from '../components/SettingsSkeleton';
import { showFailureToast } from '../components/toasts';
import { OwnDeletionSection } from './OwnDeletionSection';

export function PersonalDataPage() {
  const { t } = useTranslation();
  const deletionQuery = useListDeletionRequestsQuery();
  const [createExportLink, { isLoading }] = useCreateExportLinkMutation();

  async function downloadData() {
    const { data: link, error } = await createExportLink();
    if (link) {
      // The response is an attachment, so the browser streams it to disk and stays on this page.
      window.location.assign(link.path);
    } else {
      showFailureToast(t, error);
    }
  }

  return (
    <>
      <SettingsSection title={t('privacy.download.action')}>
        <SettingsRow icon={Download} title={t('privacy.download.hint')}>
          <Button loading={isLoading} onClick={() => void downloadData()}>
            {t('privacy.download.submit')}
          </Button>
        </SettingsRow>
      </SettingsSection>
      <QueryView
        query={deletionQuery}
        isCompact
        skeleton={<SettingsSkeleton />}
      >
        {() => <OwnDeletionSection />}
      </QueryView>
    </>
  );
}
