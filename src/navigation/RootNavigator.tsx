import {
  SessionContext,
  useSession,
} from '@crewlight/client-core/session/session-context';
import { useContext } from 'react';
import { SharingLayout } from '../screens/my-day/SharingLayout';
import { useTheme } from '../themes/theme';
import { Stack } from './navigators';
import { accountScreens, signedOutScreens } from './routes/account-routes';
import { adminScreens } from './routes/admin-routes';
import { alertScreens } from './routes/alert-routes';
import { chatScreens } from './routes/chat-routes';
import { fleetScreens } from './routes/fleet-routes';
import { sharingScreens } from './routes/sharing-routes';
import { ScreenVisibilityProvider } from './ScreenVisibilityProvider';
import { EmployeeTabs, ManagerTabs } from './TabNavigators';
import { useAlertNavigation } from './use-alert-navigation';

/** React Native's StatusBar is not used: on iOS it relies on a deprecated UIKit method. */
function useScreenOptions() {
  const statusBarStyle = useTheme().colorScheme === 'dark' ? 'light' : 'dark';
  return { headerShown: false, statusBarStyle } as const;
}

function SignedInStack() {
  const { role } = useSession().user;
  const screenOptions = useScreenOptions();
  useAlertNavigation();
  return (
    <Stack.Navigator
      screenOptions={screenOptions}
      screenLayout={({ children }) => (
        <ScreenVisibilityProvider>{children}</ScreenVisibilityProvider>
      )}
    >
      <Stack.Screen
        name="Tabs"
        component={role === 'employee' ? EmployeeTabs : ManagerTabs}
      />
      {fleetScreens}
      {chatScreens}
      {accountScreens}
      {role !== 'employee' && alertScreens}
      {role === 'admin' && adminScreens}
      {role === 'employee' && sharingScreens}
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  const session = useContext(SessionContext);
  const screenOptions = useScreenOptions();
  if (!session) {
    return (
      <Stack.Navigator screenOptions={screenOptions}>
        {signedOutScreens}
      </Stack.Navigator>
    );
  }
  return session.user.role === 'employee' ? (
    <SharingLayout>
      <SignedInStack />
    </SharingLayout>
  ) : (
    <SignedInStack />
  );
}
