import { spacing } from '@crewlight/client-core/theme/tokens';
import type { UnitDescription } from '@crewlight/client-core/units/unit-description';
import type { LucideIcon } from 'lucide-react-native';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const FULL_BATTERY_PCT = 80;

export function getBatteryIcon({
  batteryPct,
  isBatteryLow,
}: UnitDescription): LucideIcon {
  if (isBatteryLow) {
    return BatteryLow;
  }
  return batteryPct !== null && batteryPct >= FULL_BATTERY_PCT
    ? BatteryFull
    : BatteryMedium;
}

/** Renders nothing when the level is unknown. */
export function BatteryLevel({
  description,
}: {
  description: UnitDescription;
}) {
  if (description.batteryLabel === null) {
    return null;
  }
  const color = description.isBatteryLow ? 'danger' : 'textSecondary';
  return (
    <View style={styles.level}>
      <Icon icon={getBatteryIcon(description)} size={16} color={color} />
      <Text variant="caption" color={color}>
        {description.batteryLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  level: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
