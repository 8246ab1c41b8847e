import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import { Button } from '@mantine/core';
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
      action={
        <Button variant="default" size="xs" onClick={() => onRetry()}>
          {t('common.retry')}
        </Button>
      }
    />
  );
}
