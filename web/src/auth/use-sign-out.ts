import { useTranslation } from 'react-i18next';
import { showFailureToast } from '../components/toasts';
import { useConsoleDispatch } from '../store/hooks';
import { signOut } from '../store/session-thunks';

export function useSignOut(): () => void {
  const { t } = useTranslation();
  const dispatch = useConsoleDispatch();
  return () => {
    dispatch(signOut()).catch((error: unknown) => showFailureToast(t, error));
  };
}
