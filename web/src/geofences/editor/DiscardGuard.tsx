import { useTranslation } from 'react-i18next';
import type { BlockerFunction } from 'react-router';
import { LeaveGuard } from '../../components/LeaveGuard';

const isClosingEditor: BlockerFunction = ({ nextLocation }) =>
  !new URLSearchParams(nextLocation.search).has('edit');

export function DiscardGuard() {
  const { t } = useTranslation();
  return (
    <LeaveGuard
      title={t('common.discard.title')}
      description={t('common.discard.description')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isLeaving={isClosingEditor}
    />
  );
}
