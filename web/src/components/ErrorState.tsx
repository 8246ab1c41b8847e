import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import { Button, Flex } from '@mantine/core';
import { RotateCw, TriangleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <Flex flex={1} role="alert">
      <EmptyState
        icon={TriangleAlert}
        color="danger"
        title={title ?? t('common.loadFailed')}
        description={getFailureMessage(t, error)}
        action={
          <Button
            variant="default"
            leftSection={<RotateCw size={16} />}
            onClick={() => onRetry()}
          >
            {t('common.retry')}
          </Button>
        }
      />
    </Flex>
  );
}
