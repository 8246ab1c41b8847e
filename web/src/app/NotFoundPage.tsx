import { Button } from '@mantine/core';
import { Signpost } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from '../components/EmptyState';

export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Signpost}
      title={t('webConsole.notFound.title')}
      description={t('webConsole.notFound.description')}
      action={
        <Button component={Link} to="/">
          {t('webConsole.goHome')}
        </Button>
      }
    />
  );
}
