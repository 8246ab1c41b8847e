import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { StackParams, TabParams } from './route-params';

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
