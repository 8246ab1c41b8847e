import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import type { StackScreenProps } from '../../../navigation/navigators';
import { UserSettings } from './UserSettings';

export function ManageUserScreen({ route }: StackScreenProps<'ManageUser'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('admin.users.detailTitle')} />
      <UserSettings userId={route.params.userId} />
    </Screen>
  );
}
