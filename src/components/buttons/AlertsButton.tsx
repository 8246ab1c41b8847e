import { useUnreadAlertCount } from '@crewlight/client-core/alerts/use-unread-alert-count';
import { useSession } from '@crewlight/client-core/session/session-context';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../display/CountBadge';
import { IconButton } from './IconButton';

function ManagerAlertsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadAlertCount();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={
          count > 0 ? t('alerts.buttonLabel', { count }) : t('alerts.title')
        }
        onPress={() => navigation.navigate('Alerts')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

/** The bell that opens the inbox. Renders nothing for employees, who get no alerts. */
export function AlertsButton() {
  return useSession().user.role === 'employee' ? null : <ManagerAlertsButton />;
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -1, right: -2, pointerEvents: 'none' },
});
