import {
  SessionContext,
  useSession,
} from '@crewlight/client-core/session/session-context';
import { useContext } from 'react';
import { useAlertNavigation } from '../screens/chat/use-alert-navigation';
import { Stack } from './navigators';
import { accountScreens, signedOutScreens } from './routes/account-routes';
import { adminScreens } from './routes/admin-routes';
import { alertScreens } from './routes/alert-routes';
import { chatScreens } from './routes/chat-routes';
import { fleetScreens } from './routes/fleet-routes';
import { SharingLayout, sharingScreens } from './routes/sharing-routes';
import { EmployeeTabs, ManagerTabs } from './TabNavigators';

const SCREEN_OPTIONS = { headerShown: false };

function SignedInStack() {
  const { role } = useSession().user;
  useAlertNavigation();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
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
  if (!session) {
    return (
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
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
