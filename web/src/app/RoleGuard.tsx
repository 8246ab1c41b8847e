import type { Role } from '@crewlight/client-core/api/generated-api';
import { useSession } from '@crewlight/client-core/session/session-context';
import { Button } from '@mantine/core';
import { Lock } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, Outlet } from 'react-router';
import { EmptyState } from '../components/EmptyState';

export function RoleGuard({ roles }: { roles: Role[] }) {
  const { t } = useTranslation();
  const { user } = useSession();
  if (roles.includes(user.role)) {
    return <Outlet />;
  }
  return (
    <EmptyState
      icon={Lock}
      title={t('webConsole.forbidden.title')}
      description={t('webConsole.forbidden.description')}
      action={
        <Button component={Link} to="/">
          {t('webConsole.goHome')}
        </Button>
      }
    />
  );
}
