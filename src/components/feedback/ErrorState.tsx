import { toApiFailure } from '@crewlight/client-core/api/api-failure';
import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

/** Replaces content that failed to load and has no cached copy. */
export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation();
  const hasResponse = toApiFailure(error).status !== null;
  return (
    <EmptyState
      icon={hasResponse ? CircleAlert : CloudOff}
      tone="warning"
      title={t('common.loadFailed')}
      description={getFailureMessage(t, error)}
      action={{
        label: t('common.retry'),
        icon: RotateCw,
        variant: 'inverse',
        isLoading: isRetrying,
        onPress: onRetry,
      }}
    />
  );
}
