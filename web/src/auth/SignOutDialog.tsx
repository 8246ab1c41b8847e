import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { useConsoleDispatch } from '../store/hooks';
import { signOut } from '../store/session-thunks';

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useConsoleDispatch();
  return (
    <ConfirmDialog
      title={t('settings.signOut.title')}
      description={t('settings.signOut.unsentText')}
      confirmLabel={t('settings.signOut.action')}
      isDestructive
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
}
