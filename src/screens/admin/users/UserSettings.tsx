import {
  useListUsersQuery,
  type User,
} from '@crewlight/client-core/api/generated-api';
import { useSession } from '@crewlight/client-core/session/session-context';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { ProfileHeader } from '../../../components/display/ProfileHeader';
import { Row } from '../../../components/display/Row';
import { RowGroup } from '../../../components/display/RowGroup';
import { CardSkeleton } from '../../../components/feedback/CardSkeleton';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { DeletionRequestRow } from '../deletion/DeletionRequestRow';
import { DeactivationRow } from './DeactivationRow';
import { PasswordResetRow } from './PasswordResetRow';
import { RoleRow } from './RoleRow';
import { UserStateBadge } from './UserStateBadge';

function UserRows({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A reset of the admin's own password would sign them out before they could read the code.
  const isOtherUser = useSession().user.id !== user.id;
  const { id, displayName: name } = user;
  return (
    <ScrollContent>
      <ProfileHeader
        name={name}
        detail={user.login}
        badge={<UserStateBadge user={user} />}
      />
      <RowGroup>
        <Row
          icon={Pencil}
          title={t('admin.rename')}
          onPress={() =>
            navigation.navigate('Rename', { type: 'user', id, name })
          }
        />
        <RoleRow user={user} />
        {isOtherUser && user.state !== 'deactivated' && (
          <PasswordResetRow user={user} />
        )}
      </RowGroup>
      {isOtherUser && (
        <RowGroup>
          <DeletionRequestRow name={name} subject={{ userId: id }} />
          <DeactivationRow user={user} />
        </RowGroup>
      )}
    </ScrollContent>
  );
}

export function UserSettings({ userId }: { userId: string }) {
  const query = useListUsersQuery();
  const data = query.data?.find(({ id }) => id === userId);
  return (
    <QueryContent query={{ ...query, data }} skeleton={<CardSkeleton />}>
      {user => <UserRows user={user} />}
    </QueryContent>
  );
}
