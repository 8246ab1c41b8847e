import { radii } from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { toneColors, type Tone } from '../../themes/surfaces';
import { useTheme } from '../../themes/theme';
import { Icon } from './Icon';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'neutral',
  size = 44,
}: IconCircleProps) {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.46)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
