import {
  MIN_TOUCH_TARGET_SIZE,
  radii,
} from '@crewlight/client-core/theme/tokens';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';

const TRACK_WIDTH = 52;
const TRACK_PADDING = 4;
const THUMB_SIZE = 24;
const THUMB_OFFSET = TRACK_WIDTH - 2 * TRACK_PADDING - THUMB_SIZE;

interface SwitchProps {
  /** Read by screen readers only. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({
  label,
  value,
  onValueChange,
  isDisabled = false,
}: SwitchProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 150 }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      hasRipple={false}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: { minHeight: MIN_TOUCH_TARGET_SIZE, justifyContent: 'center' },
  disabled: { opacity: 0.6 },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    // Has a contrast of 3:1 with the thumb and with the surfaces of both themes.
    backgroundColor: '#7A7A7A',
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: '#FFFFFF',
  },
}));
