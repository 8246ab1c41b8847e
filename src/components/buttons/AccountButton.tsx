import { useSession } from '@crewlight/client-core/session/session-context';
import {
  MIN_TOUCH_TARGET_SIZE,
  radii,
} from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../display/Avatar';
import { Touchable } from './Touchable';

/** The avatar that opens Settings. Renders nothing for employees, who have a Settings tab. */
export function AccountButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  if (user.role === 'employee') {
    return null;
  }
  return (
    <Touchable
      aria-label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
      style={styles.button}
    >
      <Avatar name={user.displayName} size={36} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET_SIZE,
    height: MIN_TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
