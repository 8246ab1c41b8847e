import { useSession } from '@crewlight/client-core/session/session-context';
import { UsersRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';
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
    />
  );
}
