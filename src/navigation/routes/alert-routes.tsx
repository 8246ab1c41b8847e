import { AlertSettingsScreen } from '../../screens/alerts/AlertSettingsScreen';
import { AlertsScreen } from '../../screens/alerts/AlertsScreen';
import { Stack } from '../navigators';

export const alertScreens = (
  <>
    <Stack.Screen name="Alerts" component={AlertsScreen} />
    <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
  </>
);
