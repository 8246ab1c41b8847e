import { useTranslation } from 'react-i18next';
import { useSession } from '../session/session-context';

/** A user without a unit has no location, so their log holds only password resets. */
export function useAccessLogTitle(): string {
  const { t } = useTranslation();
  const { user } = useSession();
  return t(
    user.unitId ? 'privacy.access.title' : 'privacy.access.accountTitle',
  );
}
