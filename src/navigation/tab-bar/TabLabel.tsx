import { Text, type TextProps } from '../../components/display/Text';

/** Five labels share the screen's width, so each shrinks to fit instead of following the text size. */
export function TabLabel(textProps: TextProps) {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      allowFontScaling={false}
      adjustsFontSizeToFit
      {...textProps}
    />
  );
}
