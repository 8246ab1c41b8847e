import { getTimeZoneCity } from '@crewlight/client-core/admin/time-zones';
import type { CompanySettings } from '@crewlight/client-core/api/generated-api';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/display/Row';
import { RowGroup } from '../../../components/display/RowGroup';
import { RetentionRow } from './RetentionRow';

export function CompanyGroup({ settings }: { settings: CompanySettings }) {
  const { timeZone, noticeText, retentionDays } = settings;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup title={t('admin.company.title')}>
      <Row
        icon={Clock}
        title={t('admin.company.timeZone.title')}
        value={getTimeZoneCity(timeZone)}
        onPress={() => navigation.navigate('TimeZone')}
      />
      <Row
        icon={FileText}
        title={t('privacy.notice.title')}
        value={t(
          noticeText === null
            ? 'admin.company.notice.standard'
            : 'admin.company.notice.custom',
        )}
        onPress={() => navigation.navigate('NoticeEditor', { noticeText })}
      />
      <RetentionRow retentionDays={retentionDays} />
    </RowGroup>
  );
}
