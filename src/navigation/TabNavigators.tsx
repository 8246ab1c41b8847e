import { useUnreadTotal } from '@crewlight/client-core/chat/use-conversations';
import type { ReactNode } from 'react';
import { TabBarInsetContext } from '../components/layout/use-bottom-inset';
import { ChatsScreen } from '../screens/chat/ChatsScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { MyDayScreen } from '../screens/my-day/MyDayScreen';
import { ShiftButton } from '../screens/my-day/ShiftButton';
import { MyHistoryScreen } from '../screens/my-history/MyHistoryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { NewTaskButton } from '../screens/tasks/NewTaskButton';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { UnitListScreen } from '../screens/units/UnitListScreen';
import { Tab } from './navigators';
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
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Units" component={UnitListScreen} />
      <Tab.Screen name="Tasks" component={TasksScreen} />
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={{ tabBarBadge: unreadCount }}
      />
    </Tabs>
  );
}

export function EmployeeTabs() {
  const unreadCount = useUnreadTotal();
  return (
    <Tabs centerButton={<ShiftButton />}>
      <Tab.Screen name="MyDay" component={MyDayScreen} />
      <Tab.Screen name="MyHistory" component={MyHistoryScreen} />
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={{ tabBarBadge: unreadCount }}
      />
      <Tab.Screen name="SettingsTab" component={SettingsScreen} />
    </Tabs>
  );
}
