import { fontSizes } from '@crewlight/client-core/theme/tokens';
import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { createThemedStyles, useTheme } from '../../themes/theme';
import { fontFamilies, MAX_FONT_SCALE } from '../../themes/typography';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An input with the theme's font and colors. It fills a row whose container draws the background. */
export function TextInput({ style, ...inputProps }: TextInputProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      selectionColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.textPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: fontSizes.body,
  },
}));
