import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TabParams } from '../route-params';
import { CENTER_BUTTON_OVERHANG, useTabBarHeight } from './tab-bar-metrics';
import { TabBarBackground } from './TabBarBackground';
import { TabButton } from './TabButton';

interface TabBarProps extends BottomTabBarProps {
  centerButton: ReactNode;
}

/** Overlays the tab screens, which show around its corners and its center button. */
export function TabBar({
  state,
  descriptors,
  navigation,
  centerButton,
}: TabBarProps) {
  const height = useTabBarHeight();

  const tabButtons = state.routes.map((route, index) => {
    const isSelected = index === state.index;

    function handlePress() {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) {
        navigation.navigate(route.name);
      }
    }

    return (
      <TabButton
        key={route.key}
        name={route.name as keyof TabParams}
        isSelected={isSelected}
        unreadCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
        onPress={handlePress}
      />
    );
  });
  const centerIndex = tabButtons.length / 2;

  // The container includes the overhang, because Android sends no touches outside a parent's bounds.
  return (
    <View
      style={[styles.container, { height: height + CENTER_BUTTON_OVERHANG }]}
    >
      <TabBarBackground height={height} />
      <View role="tablist" style={styles.tabs}>
        {tabButtons.slice(0, centerIndex)}
        <View style={styles.notch} />
        {tabButtons.slice(centerIndex)}
      </View>
      <View style={styles.centerButton}>{centerButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  tabs: { flexDirection: 'row', marginTop: CENTER_BUTTON_OVERHANG },
  notch: { width: '20%' },
  centerButton: { position: 'absolute', top: 0, left: '40%', width: '20%' },
});
