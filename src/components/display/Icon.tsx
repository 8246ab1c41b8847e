import type { ColorName } from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../themes/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** Decorative: the control or text beside an icon carries its accessibility label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  strokeWidth = 1.8,
  isFilled = false,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        strokeWidth={strokeWidth}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
});
