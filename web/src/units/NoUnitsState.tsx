import { useSession } from '@crewlight/client-core/session/session-context';
import { Button } from '@mantine/core';
import { Plus, UsersRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from '../components/EmptyState';

export function NoUnitsState() {
  const { t } = useTranslation();
  const isAdmin = useSession().user.role === 'admin';
  return (
    <EmptyState
      icon={UsersRound}
      title={t('units.empty.title')}
      description={t(
        isAdmin ? 'units.empty.adminHint' : 'units.empty.managerHint',
      )}
      action={
        isAdmin && (
          <Button
            component={Link}
            to="/admin/units?dialog=add"
            leftSection={<Plus size={18} />}
          >
            {t('common.add')}
          </Button>
        )
      }
    />
  );
}
