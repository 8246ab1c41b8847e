import { useTranslation } from 'react-i18next';
import type { BlockerFunction } from 'react-router';
import { LeaveGuard } from '../LeaveGuard';

export function DiscardGuard({ isLeaving }: { isLeaving: BlockerFunction }) {
  const { t } = useTranslation();
  return (
    <LeaveGuard
      title={t('common.discard.title')}
      description={t('common.discard.description')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isLeaving={isLeaving}
    />
  );
}
