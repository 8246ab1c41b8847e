import { useUnreadTotal } from '@crewlight/client-core/chat/use-conversations';
import type { ReactNode } from 'react';
import { TabBarInsetContext } from '../components/layout/use-bottom-inset';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { Tab } from './navigators';
import { chatTabs, NewTaskButton } from './routes/chat-routes';
import { fleetTabs } from './routes/fleet-routes';
import { sharingTabs, ShiftButton } from './routes/sharing-routes';
import { TabBar } from './tab-bar/TabBar';
import {
  CENTER_BUTTON_OVERHANG,
  useTabBarHeight,
} from './tab-bar/tab-bar-metrics';

interface TabsProps {
  centerButton: ReactNode;
  children: ReactNode;
}

function Tabs({ centerButton, children }: TabsProps) {
  const tabBarInset = useTabBarHeight() + CENTER_BUTTON_OVERHANG;
  return (
    <TabBarInsetContext value={tabBarInset}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={props => <TabBar {...props} centerButton={centerButton} />}
      >
        {children}
      </Tab.Navigator>
    </TabBarInsetContext>
  );
}

export function ManagerTabs() {
  const unreadCount = useUnreadTotal();
  return (
    <Tabs centerButton={<NewTaskButton />}>
      <Tab.Screen name="Map" component={fleetTabs.Map} />
      <Tab.Screen name="Units" component={fleetTabs.Units} />
      <Tab.Screen name="Tasks" component={chatTabs.Tasks} />
      <Tab.Screen
        name="Chats"
        component={chatTabs.Chats}
        options={{ tabBarBadge: unreadCount }}
      />
    </Tabs>
  );
}

export function EmployeeTabs() {
  const unreadCount = useUnreadTotal();
  return (
    <Tabs centerButton={<ShiftButton />}>
      <Tab.Screen name="MyDay" component={sharingTabs.MyDay} />
      <Tab.Screen name="MyHistory" component={sharingTabs.MyHistory} />
      <Tab.Screen
        name="Chats"
        component={chatTabs.Chats}
        options={{ tabBarBadge: unreadCount }}
      />
      <Tab.Screen name="SettingsTab" component={SettingsScreen} />
    </Tabs>
  );
}
