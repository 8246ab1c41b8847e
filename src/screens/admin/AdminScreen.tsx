import {
  useGetCompanySettingsQuery,
  useListTeamsQuery,
  useListUsersQuery,
} from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { usePendingDeletionCount } from '@crewlight/client-core/privacy/use-deletion-requests';
import { useUnitCountQuery } from '@crewlight/client-core/units/use-units';
import Archive from 'lucide-react-native/icons/archive';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '../../components/display/CountBadge';
import { Row } from '../../components/display/Row';
import { RowGroup } from '../../components/display/RowGroup';
import { CardSkeleton } from '../../components/feedback/CardSkeleton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import type { StackScreenProps } from '../../navigation/navigators';
import { CompanyGroup } from './company/CompanyGroup';
import { AddUnitGroup } from './units/AddUnitGroup';

export function AdminScreen({ navigation }: StackScreenProps<'Admin'>) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const settingsQuery = useGetCompanySettingsQuery();
  const { data: users } = useListUsersQuery();
  const { data: unitCount } = useUnitCountQuery();
  const { data: teams } = useListTeamsQuery();
  const pendingDeletionCount = usePendingDeletionCount();
  return (
    <Screen>
      <ScreenHeader title={t('admin.title')} />
      <QueryContent query={settingsQuery} skeleton={<CardSkeleton />}>
        {settings => (
          <ScrollContent>
            <AddUnitGroup />
            <RowGroup title={t('admin.manage')}>
              <Row
                icon={UserRound}
                title={t('admin.users.title')}
                value={users && formatInteger(users.length)}
                onPress={() => navigation.navigate('UserList')}
              />
              <Row
                icon={UsersRound}
                title={t('teams.title')}
                value={teams && formatInteger(teams.length)}
                onPress={() => navigation.navigate('TeamList')}
              />
              <Row
                icon={MapPin}
                title={t('admin.units.title')}
                value={
                  unitCount === undefined ? undefined : formatInteger(unitCount)
                }
                onPress={() => navigation.navigate('ManagedUnitList')}
              />
              <Row
                icon={Archive}
                title={t('admin.units.archived.title')}
                onPress={() => navigation.navigate('ArchivedUnitList')}
              />
              <Row
                icon={Trash}
                title={t('admin.deletion.title')}
                trailing={<CountBadge count={pendingDeletionCount} />}
                onPress={() => navigation.navigate('DeletionQueue')}
              />
              <Row
                icon={ScrollText}
                title={t('admin.audit.title')}
                onPress={() => navigation.navigate('AuditLog')}
              />
            </RowGroup>
            <CompanyGroup settings={settings} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
