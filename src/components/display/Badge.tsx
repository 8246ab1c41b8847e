import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import { StyleSheet, View } from 'react-native';
import { toneColors, type Tone } from '../../themes/surfaces';
import { useTheme } from '../../themes/theme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps) {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="caption" color={foreground} isStrong numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
