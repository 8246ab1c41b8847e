import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';
import type { QueryStatus } from './StaleDataNotice';

interface LoadFailureNoticeProps {
  title: string;
  query: QueryStatus;
}

/** Replaces one section of a screen that failed to load. */
export function LoadFailureNotice({ title, query }: LoadFailureNoticeProps) {
  const { t } = useTranslation();
  return (
    <Notice
      icon={CloudOff}
      tone="warning"
      title={title}
      message={getFailureMessage(t, query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
