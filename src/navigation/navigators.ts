import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AccountStackParams } from './routes/account-routes';
import type { AdminStackParams } from './routes/admin-routes';
import type { AlertStackParams } from './routes/alert-routes';
import type { ChatStackParams } from './routes/chat-routes';
import type { FleetStackParams } from './routes/fleet-routes';
import type { SharingStackParams } from './routes/sharing-routes';

export type TabParams = {
  Map: undefined;
  Units: undefined;
  Tasks: undefined;
  Chats: undefined;
  MyDay: undefined;
  MyHistory: undefined;
  SettingsTab: undefined;
};

export type StackParams = AccountStackParams &
  AdminStackParams &
  AlertStackParams &
  ChatStackParams &
  FleetStackParams &
  SharingStackParams & {
    Tabs: NavigatorScreenParams<TabParams> | undefined;
  };

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export const Stack = createNativeStackNavigator<StackParams>();
export const Tab = createBottomTabNavigator<TabParams>();

type RootStack = typeof Stack;

// Types `useNavigation()` in every component.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {
    Navigator: RootStack['Navigator'];
  }
}
