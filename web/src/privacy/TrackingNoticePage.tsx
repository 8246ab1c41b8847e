import { useGetTrackingNoticeQuery } from '@crewlight/client-core/api/generated-api';
import { useSession } from '@crewlight/client-core/session/session-context';
import { CircleCheck, FileText, Info } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/Notice';
import { QueryView } from '../components/QueryView';
import { SettingsRow, SettingsSection } from '../components/SettingsSection';
import { SettingsSkeleton } from '../components/SettingsSkeleton';
import { TrackingNoticeText } from './TrackingNoticeText';

export function TrackingNoticePage() {
  const { t } = useTranslation();
  const { user, company } = useSession();
  const query = useGetTrackingNoticeQuery();
  return (
    <QueryView query={query} skeleton={<SettingsSkeleton />}>
      {({ text, version, isAcknowledged }) => (
        <>
          <SettingsSection
            title={t('privacy.notice.heading', { company: company.name })}
          >
            <SettingsRow
              icon={FileText}
              title={t('privacy.notice.version', { version })}
            />
            <TrackingNoticeText text={text} />
          </SettingsSection>
          {user.role === 'employee' &&
            (isAcknowledged ? (
              <Notice
                icon={CircleCheck}
                color="accent"
                message={t('privacy.notice.accepted')}
              />
            ) : (
              <Notice
                icon={Info}
                color="gray"
                message={t('privacy.notice.notAccepted')}
              />
            ))}
        </>
      )}
    </QueryView>
  );
}
