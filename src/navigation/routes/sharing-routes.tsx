import type { ReactNode } from 'react';
import { View } from 'react-native';

export type SharingStackParams = Record<never, never>;

export const sharingTabs = { MyDay: () => <View />, MyHistory: () => <View /> };

export const sharingScreens = <></>;

export function ShiftButton() {
  return null;
}

export function SharingLayout({ children }: { children: ReactNode }) {
  return children;
}
