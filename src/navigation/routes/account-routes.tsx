import { ActivationScreen } from '../../screens/auth/ActivationScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { AccessLogScreen } from '../../screens/privacy/AccessLogScreen';
import { DataDeletionScreen } from '../../screens/privacy/DataDeletionScreen';
import { TrackingNoticeScreen } from '../../screens/privacy/TrackingNoticeScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { Stack } from '../navigators';

export const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Activation" component={ActivationScreen} />
  </>
);

export const accountScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="TrackingNotice" component={TrackingNoticeScreen} />
    <Stack.Screen name="AccessLog" component={AccessLogScreen} />
    <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
  </>
);
