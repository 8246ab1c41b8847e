import { mapColors, radii, spacing } from '@crewlight/client-core/theme/tokens';
import type { ReactNode, RefObject } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getPanelStyle } from '../../themes/surfaces';
import { createThemedStyles } from '../../themes/theme';
import { Text } from '../display/Text';
import { PullToRefresh } from '../feedback/PullToRefresh';
import { useBottomInset } from '../layout/use-bottom-inset';
import { usePanelMapInsets } from './MapTopBar';
import { useMainActionScroll } from './use-main-action-scroll';

const MAP_HEIGHT_FRACTION = 0.36;
const TITLE_FADE_DISTANCE = 20;

interface MapHeaderScrollProps {
  /** Its bottom `radii.sheet` points lie under the content. */
  map: ReactNode;
  /** Of the bar that fades in behind the floating controls as the content scrolls under them. */
  title?: string;
  /** Enables pull to refresh. On Android it would take the drags of an interactive map. */
  onRefresh?: () => unknown;
  /** A view among `children` that starts above the tab bar, if covering the map makes room for it. */
  mainActionRef?: RefObject<View | null>;
  children: ReactNode;
}

/** A map across the top third of the screen, with cards that scroll over it. */
export function MapHeaderScroll({
  map,
  title,
  onRefresh,
  mainActionRef,
  children,
}: MapHeaderScrollProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const mapHeight = Math.round(
    useWindowDimensions().height * MAP_HEIGHT_FRACTION,
  );
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event =>
    scrollOffset.set(event.contentOffset.y),
  );
  // The map is inside the scroll view, where it receives touches. It scrolls at half speed, which
  // keeps its center in the uncovered part, and stays still during a pull to refresh.
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: Math.min(scrollOffset.get(), scrollOffset.get() / 2) },
    ],
  }));

  const safeAreaTop = useSafeAreaInsets().top;
  const insets = usePanelMapInsets();
  const visibleMapHeight = mapHeight - insets.bottom - insets.top;
  const fadeStartOffset = visibleMapHeight - TITLE_FADE_DISTANCE;
  const titleBarStyle = useAnimatedStyle(() => ({
    opacity: clamp(
      (scrollOffset.get() - fadeStartOffset) / TITLE_FADE_DISTANCE,
      0,
      1,
    ),
  }));

  const { scrollProps, panelProps } = useMainActionScroll(
    mainActionRef,
    scrollOffset,
    visibleMapHeight,
  );

  return (
    <>
      <Animated.ScrollView
        {...scrollProps}
        onScroll={handleScroll}
        refreshControl={
          onRefresh && (
            <PullToRefresh
              onRefresh={onRefresh}
              progressViewOffset={insets.top}
              style={styles.refreshControl}
            />
          )
        }
        contentContainerStyle={styles.container}
      >
        <Animated.View style={[{ height: mapHeight }, parallaxStyle]}>
          {map}
        </Animated.View>
        <View
          {...panelProps}
          style={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
        >
          {children}
        </View>
      </Animated.ScrollView>
      <Animated.View
        aria-hidden
        style={[
          styles.titleBar,
          { height: insets.top, paddingTop: safeAreaTop },
          titleBarStyle,
        ]}
      >
        <Text isStrong align="center" numberOfLines={1}>
          {title}
        </Text>
      </Animated.View>
    </>
  );
}

const useStyles = createThemedStyles((colors, colorScheme) => ({
  container: { flexGrow: 1 },
  // iOS would draw it behind the map.
  refreshControl: { zIndex: 1 },
  titleBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    justifyContent: 'center',
    paddingHorizontal: 120,
    backgroundColor: mapColors[colorScheme].land,
    pointerEvents: 'none',
  },
  content: {
    ...getPanelStyle(colors, colorScheme),
    flexGrow: 1,
    gap: spacing.lg,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    backgroundColor: colors.background,
  },
}));
