import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { themeColors } from '@crewlight/client-core/theme/tokens';
import { Platform } from 'react-native';

export const SHARING_CHANNEL_ID = 'sharing';
export const ALERT_CHANNEL_ID = 'alerts';

export const ANDROID_NOTIFICATION_DEFAULTS = {
  smallIcon: 'ic_notification',
  color: themeColors.light.accentText,
  // The id `default` opens the app.
  pressAction: { id: 'default' },
};

export async function areNotificationsEnabled(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On iOS the notice is the system's blue location indicator, which cannot be hidden. */
export async function canShowSharingNotice(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return true;
  }
  return (
    (await areNotificationsEnabled()) &&
    !(await notifee.isChannelBlocked(SHARING_CHANNEL_ID))
  );
}
