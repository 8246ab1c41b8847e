import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../themes/theme';
import { useBottomInset } from '../layout/use-bottom-inset';
import { getPanelStyle } from './panel-style';

const MAP_HEIGHT_FRACTION = 0.36;

interface MapHeaderScrollProps {
  /** Its bottom `radii.sheet` points lie under the content. */
  map: ReactNode;
  children: ReactNode;
}

/** A map across the top third of the screen, with cards that scroll over it. */
export function MapHeaderScroll({ map, children }: MapHeaderScrollProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const mapHeight = Math.round(
    useWindowDimensions().height * MAP_HEIGHT_FRACTION,
  );
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event =>
    scrollOffset.set(event.contentOffset.y),
  );
  // The map is inside the scroll view, where it receives touches, and is translated to stay still.
  const pinnedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: scrollOffset.get() }],
  }));

  return (
    <Animated.ScrollView
      onScroll={handleScroll}
      contentContainerStyle={styles.container}
    >
      <Animated.View style={[{ height: mapHeight }, pinnedStyle]}>
        {map}
      </Animated.View>
      <View
        style={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
      >
        {children}
      </View>
    </Animated.ScrollView>
  );
}

const useStyles = createThemedStyles((colors, colorScheme) => ({
  container: { flexGrow: 1 },
  content: {
    ...getPanelStyle(colors, colorScheme),
    flexGrow: 1,
    gap: spacing.lg,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.lg,
    paddingTop: 20,
    backgroundColor: colors.background,
  },
}));
