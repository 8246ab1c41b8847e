import { useGetCompanySettingsQuery } from '@crewlight/client-core/api/generated-api';
import { joinDetails } from '@crewlight/client-core/format/text';
import { Button } from '@mantine/core';
import { FileText } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { SettingsRow, SettingsSection } from '../../components/SettingsSection';
import { SettingsSkeleton } from '../../components/SettingsSkeleton';
import { useUrlDialog } from '../../hooks/use-url-dialog';
import { TrackingNoticeText } from '../../privacy/TrackingNoticeText';
import { NoticeDialog } from './NoticeDialog';
import { RetentionRow } from './RetentionRow';
import { TimeZoneRow } from './TimeZoneRow';

export function CompanyPage() {
  const { t } = useTranslation();
  const { dialogName, openDialog, closeDialog } = useUrlDialog<'notice'>();
  const query = useGetCompanySettingsQuery();
  return (
    <QueryView query={query} skeleton={<SettingsSkeleton />}>
      {({ timeZone, retentionDays, noticeText, noticeVersion }) => (
        <>
          <SettingsSection title={t('admin.company.timeAndHistory')}>
            <TimeZoneRow timeZone={timeZone} />
            <RetentionRow retentionDays={retentionDays} />
          </SettingsSection>
          <SettingsSection title={t('privacy.notice.title')}>
            <SettingsRow
              icon={FileText}
              title={joinDetails(
                t(
                  noticeText === null
                    ? 'admin.company.notice.standard'
                    : 'admin.company.notice.custom',
                ),
                t('privacy.notice.version', { version: noticeVersion }),
              )}
              description={t('admin.company.notice.description')}
            >
              <Button variant="default" onClick={() => openDialog('notice')}>
                {t('common.edit')}
              </Button>
            </SettingsRow>
            <TrackingNoticeText text={noticeText} />
          </SettingsSection>
          {dialogName === 'notice' && (
            <NoticeDialog noticeText={noticeText} onClose={closeDialog} />
          )}
        </>
      )}
    </QueryView>
  );
}
