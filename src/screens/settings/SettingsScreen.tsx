import { useSession } from '@crewlight/client-core/session/session-context';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { AppearanceGroup } from './AppearanceGroup';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const Header = user.role === 'employee' ? TabHeader : ScreenHeader;
  return (
    <Screen>
      <Header title={t('settings.title')} />
      <ScrollContent>
        <AppearanceGroup />
      </ScrollContent>
    </Screen>
  );
}
