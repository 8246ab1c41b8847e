import { useTranslation } from 'react-i18next';
import type { Invitation } from '../api/generated-api';
import { useFormatters } from '../format/formatters';
import { useSession } from '../session/session-context';

/** Returns the text that an admin sends to the invited user. */
export function useInvitationMessage({
  user,
  activationCode,
  expiresAt,
}: Invitation): string {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { company } = useSession();
  return t('admin.code.message', {
    company: company.name,
    code: activationCode,
    login: user.login,
    date: formatShortDate(expiresAt),
  });
}
