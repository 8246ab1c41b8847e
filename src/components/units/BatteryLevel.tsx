import { spacing } from '@crewlight/client-core/theme/tokens';
import type { UnitDescription } from '@crewlight/client-core/units/unit-description';
import { StyleSheet, View } from 'react-native';
import { BATTERY_ICONS } from '../../constants/unit-icons';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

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
      <Icon
        icon={BATTERY_ICONS[description.batteryState]}
        size={16}
        color={color}
      />
      <Text variant="caption" color={color}>
        {description.batteryLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  level: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
