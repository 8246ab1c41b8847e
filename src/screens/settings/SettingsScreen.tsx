import { joinDetails } from '@crewlight/client-core/format/text';
import { usePendingDeletionCount } from '@crewlight/client-core/privacy/use-deletion-requests';
import { useSession } from '@crewlight/client-core/session/session-context';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../components/display/CountBadge';
import { CrewlightMark } from '../../components/display/CrewlightMark';
import { IconCircle } from '../../components/display/IconCircle';
import { ProfileHeader } from '../../components/display/ProfileHeader';
import { Row } from '../../components/display/Row';
import { RowGroup } from '../../components/display/RowGroup';
import { Text } from '../../components/display/Text';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { AccountGroup } from './AccountGroup';
import { AppearanceGroup } from './AppearanceGroup';
import { PrivacyGroup } from './PrivacyGroup';
import { SignOutGroup } from './SignOutGroup';

function AdminGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingDeletionCount = usePendingDeletionCount();
  return (
    <RowGroup>
      <Row
        leading={<IconCircle icon={ShieldCheck} tone="accent" />}
        title={t('admin.title')}
        subtitle={t('admin.summary')}
        trailing={<CountBadge count={pendingDeletionCount} />}
        onPress={() => navigation.navigate('Admin')}
      />
    </RowGroup>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const { user, company } = useSession();
  // Employees reach Settings by a tab, managers from the header avatar.
  const Header = user.role === 'employee' ? TabHeader : ScreenHeader;
  return (
    <Screen>
      <Header title={t('settings.title')} />
      <ScrollContent>
        <ProfileHeader
          name={user.displayName}
          detail={joinDetails(t(`common.role.${user.role}`), company.name)}
        />
        {user.role === 'admin' && <AdminGroup />}
        <PrivacyGroup />
        <AccountGroup />
        <AppearanceGroup />
        <SignOutGroup />
        <View style={styles.footer}>
          <CrewlightMark size={32} />
          <Text variant="caption" color="textSecondary" align="center">
            {t('common.tagline')}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm },
});
