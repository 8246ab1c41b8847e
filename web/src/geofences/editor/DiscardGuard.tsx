import { useWindowEvent } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';
import { ConfirmDialog } from '../../components/ConfirmDialog';

/** Asks before Cancel, the rail, the back button or a reload closes the editor. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const blocker = useBlocker(
    ({ nextLocation }) =>
      hasChanges && !new URLSearchParams(nextLocation.search).has('edit'),
  );
  useWindowEvent('beforeunload', event => {
    if (hasChanges) {
      event.preventDefault();
    }
  });

  return (
    blocker.state === 'blocked' && (
      <ConfirmDialog
        title={t('common.discard.title')}
        description={t('common.discard.description')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        isDestructive
        onConfirm={blocker.proceed}
        onClose={blocker.reset}
      />
    )
  );
}
