import { Button, Flex } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';

/** A reload also recovers from a chunk that a newer deployment removed. */
export function RouteErrorPage() {
  const { t } = useTranslation();
  return (
    <Flex flex={1} mih="80dvh" role="alert">
      <EmptyState
        icon={TriangleAlert}
        color="danger"
        title={t('webConsole.pageError.title')}
        description={t('webConsole.pageError.description')}
        action={
          <Button onClick={() => window.location.reload()}>
            {t('webConsole.pageError.reload')}
          </Button>
        }
      />
    </Flex>
  );
}
