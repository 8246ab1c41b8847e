import { useAccessLogTitle } from '@crewlight/client-core/privacy/use-access-log-title';
import { useOwnDeletionStatus } from '@crewlight/client-core/privacy/use-deletion-requests';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/display/Row';
import { RowGroup } from '../../components/display/RowGroup';
import { DataDownloadRow } from '../privacy/DataDownloadRow';

export function PrivacyGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accessLogTitle = useAccessLogTitle();
  const deletionStatus = useOwnDeletionStatus();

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
      <DataDownloadRow />
      <Row
        icon={Trash}
        title={t('privacy.deletion.title')}
        value={deletionStatus?.label}
        onPress={() => navigation.navigate('DataDeletion')}
      />
    </RowGroup>
  );
}
