import { mapColors, spacing } from '@crewlight/client-core/theme/tokens';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

/** Fades the map out under the status bar, so that street names do not compete with the clock. */
export function StatusBarScrim() {
  const { top } = useSafeAreaInsets();
  const { land } = mapColors[useTheme().colorScheme];
  const gradientId = useId();
  return (
    <View style={[styles.scrim, { height: top + spacing.xl }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.5" stopColor={land} stopOpacity={0.94} />
            <Stop offset="1" stopColor={land} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
