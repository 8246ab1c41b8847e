import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/overlays/toast-context';

/** Wraps an action that has no form or sheet to show its failure in. A rejection becomes a toast. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const [isPending, setIsPending] = useState(false);

  async function runAction(...parameters: Parameters): Promise<void> {
    setIsPending(true);
    try {
      await action(...parameters);
    } catch (error) {
      showErrorToast(getFailureMessage(t, error));
    } finally {
      setIsPending(false);
    }
  }

  return [runAction, isPending] as const;
}
