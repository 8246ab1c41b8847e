import { useCreateExportLinkMutation } from '@crewlight/client-core/api/generated-api';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/display/Row';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useServices } from '../../hooks/use-runtime';

export function DataDownloadRow() {
  const { t } = useTranslation();
  const { serverUrl, externalApps } = useServices();
  const [createExportLink] = useCreateExportLinkMutation();
  // The browser streams the file to disk, whatever its size.
  const [downloadData, isDownloading] = useAsyncAction(async () => {
    const { path } = await createExportLink().unwrap();
    await externalApps.openUrl(serverUrl + path);
  });

  return (
    <Row
      icon={Download}
      title={t('privacy.download.action')}
      subtitle={t('privacy.download.hint')}
      hasChevron={false}
      isLoading={isDownloading}
      onPress={downloadData}
    />
  );
}
