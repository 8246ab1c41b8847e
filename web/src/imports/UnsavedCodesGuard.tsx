import { useWindowEvent } from '@mantine/hooks';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';
import { ConfirmDialog } from '../components/ConfirmDialog';

/** While mounted, asks before the page closes: the server keeps only the hashes of the codes. */
export function UnsavedCodesGuard() {
  const { t } = useTranslation();
  const isConfirmedRef = useRef(false);
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      currentLocation.pathname !== nextLocation.pathname,
  );
  useWindowEvent('beforeunload', event => event.preventDefault());

  return (
    blocker.state === 'blocked' && (
      <ConfirmDialog
        title={t('imports.leave.title')}
        description={t('imports.leave.description')}
        confirmLabel={t('imports.leave.confirm')}
        cancelLabel={t('imports.leave.cancel')}
        isDestructive
        onConfirm={() => {
          isConfirmedRef.current = true;
        }}
        onClose={() =>
          isConfirmedRef.current ? blocker.proceed() : blocker.reset()
        }
      />
    )
  );
}
