import type { ColorName } from '@crewlight/client-core/theme/tokens';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTheme } from '../../themes/theme';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  textVariants,
  type TextVariant,
} from '../../themes/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Defaults to true for the display and title variants. */
  isStrong?: boolean;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  isStrong = variant === 'display' || variant === 'title',
  align,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const textStyle: TextStyle = {
    ...textVariants[variant],
    color: colors[color],
    fontFamily: isStrong ? fontFamilies.strong : fontFamilies.regular,
    textAlign: align,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[textStyle, style]}
    />
  );
}
