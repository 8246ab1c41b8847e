import type { User } from '@crewlight/client-core/api/generated-api';
import { useSession } from '@crewlight/client-core/session/session-context';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/display/Badge';

/** Marks the signed-in admin, and users who cannot sign in. */
export function UserStateBadge({ user }: { user: User }) {
  const { t } = useTranslation();
  const session = useSession();
  if (user.id === session.user.id) {
    return <Badge label={t('admin.users.you')} tone="accent" />;
  }
  if (user.state === 'active') {
    return null;
  }
  return (
    <Badge
      label={t(`admin.users.state.${user.state}`)}
      tone={user.state === 'invited' ? 'warning' : 'neutral'}
    />
  );
}
