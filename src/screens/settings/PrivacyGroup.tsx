import { useCreateExportLinkMutation } from '@crewlight/client-core/api/generated-api';
import { useAccessLogTitle } from '@crewlight/client-core/privacy/use-access-log-title';
import { useOwnDeletionStatus } from '@crewlight/client-core/privacy/use-deletion-requests';
import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/display/Row';
import { RowGroup } from '../../components/display/RowGroup';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useServices } from '../../hooks/use-runtime';

export function PrivacyGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serverUrl, externalApps } = useServices();
  const accessLogTitle = useAccessLogTitle();
  const deletionStatus = useOwnDeletionStatus();
  const [createExportLink] = useCreateExportLinkMutation();

  // The browser streams the file to disk, whatever its size.
  const [downloadData, isDownloading] = useAsyncAction(async () => {
    const { path } = await createExportLink().unwrap();
    await externalApps.openUrl(serverUrl + path);
  });

  return (
    <RowGroup title={t('privacy.title')}>
      <Row
        icon={FileText}
        title={t('privacy.notice.title')}
        onPress={() => navigation.navigate('TrackingNotice')}
      />
      <Row
        icon={Eye}
        title={accessLogTitle}
        onPress={() => navigation.navigate('AccessLog')}
      />
      <Row
        icon={Download}
        title={t('privacy.download.action')}
        subtitle={t('privacy.download.hint')}
        hasChevron={false}
        isLoading={isDownloading}
        onPress={downloadData}
      />
      <Row
        icon={Trash}
        title={t('privacy.deletion.title')}
        value={deletionStatus?.label}
        onPress={() => navigation.navigate('DataDeletion')}
      />
    </RowGroup>
  );
}
