import { selectHasUnsentText } from '@crewlight/client-core/chat/conversation-selectors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showFailureToast } from '../components/toasts';
import { useConsoleDispatch, useConsoleSelector } from '../store/hooks';
import { signOut } from '../store/session-thunks';

/** Signs out at once, unless that would discard chat text. The caller then shows SignOutDialog. */
export function useSignOut() {
  const { t } = useTranslation();
  const dispatch = useConsoleDispatch();
  const hasUnsentText = useConsoleSelector(selectHasUnsentText);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function requestSignOut() {
    if (hasUnsentText) {
      setIsDialogOpen(true);
    } else {
      dispatch(signOut()).catch((error: unknown) =>
        showFailureToast(t, error, t('webConsole.account.signOutFailed')),
      );
    }
  }

  return {
    requestSignOut,
    isDialogOpen,
    closeDialog: () => setIsDialogOpen(false),
  };
}
