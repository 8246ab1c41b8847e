import { ActivationScreen } from '../../screens/auth/ActivationScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { Stack } from '../navigators';

export type AccountStackParams = {
  SignIn: undefined;
  Activation: undefined;
  Settings: undefined;
  AddUnit: undefined;
  TrackingNotice: undefined;
};

export const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Activation" component={ActivationScreen} />
  </>
);

export const accountScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </>
);
