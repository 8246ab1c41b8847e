import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const RIPPLE = { color: '#80808040', foreground: true };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** A ripple clips the content to the bounds. Turn it off where a child or a shadow overflows. */
  hasRipple?: boolean;
}

/** A button with the platform's press feedback: a ripple on Android, dimming on iOS. */
export function Touchable({
  style,
  hasRipple = true,
  ...pressableProps
}: TouchableProps) {
  const usesRipple = hasRipple && Platform.OS === 'android';
  return (
    <Pressable
      role="button"
      android_ripple={usesRipple ? RIPPLE : undefined}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        usesRipple ? styles.clipped : pressed && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  dimmed: { opacity: 0.6 },
});
