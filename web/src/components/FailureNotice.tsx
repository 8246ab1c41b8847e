import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import { CircleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

interface FailureNoticeProps {
  error: unknown;
  onRetry: () => unknown;
}

/** ErrorState's counterpart for a small part of a page. */
export function FailureNotice({ error, onRetry }: FailureNoticeProps) {
  const { t } = useTranslation();
  return (
    <Notice
      icon={CircleAlert}
      color="danger"
      message={getFailureMessage(t, error)}
      onRetry={onRetry}
    />
  );
}
