import { usePendingDeletionCount } from '@crewlight/client-core/privacy/use-deletion-requests';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '../../components/CountBadge';

export function PendingDeletionBadge() {
  const { t } = useTranslation();
  const count = usePendingDeletionCount();
  return (
    <CountBadge
      count={count}
      label={t('admin.deletion.pendingCount', { count })}
    />
  );
}
