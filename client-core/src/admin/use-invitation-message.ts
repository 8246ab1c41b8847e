import { useTranslation } from 'react-i18next';
import type { Invitation } from '../api/generated-api';
import { useFormatters } from '../format/formatters';
import { useSession } from '../session/session-context';

/** Returns the text that an admin sends to the invited user. That of a manager or admin ends in `consoleUrl`. */
export function useInvitationMessage(
  { user, activationCode, expiresAt }: Invitation,
  consoleUrl?: string,
): string {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { company } = useSession();
  const message = t('admin.code.message', {
    company: company.name,
    code: activationCode,
    login: user.login,
    date: formatShortDate(expiresAt),
  });
  return consoleUrl && user.role !== 'employee'
    ? `${message} ${t('admin.code.consoleHint', { url: consoleUrl })}`
    : message;
}
