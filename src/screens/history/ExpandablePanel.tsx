import { MIN_TOUCH_TARGET_SIZE } from '@crewlight/client-core/theme/tokens';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Touchable } from '../../components/buttons/Touchable';
import {
  PANEL_HANDLE_HEIGHT,
  PanelHandle,
} from '../../components/overlays/PanelHandle';
import { useAndroidBack } from '../../hooks/use-android-back';
import { getPanelStyle } from '../../themes/surfaces';
import { createThemedStyles } from '../../themes/theme';

const DRAG_THRESHOLD = 8;
/** Extends the handle to a full touch target, over the map. */
const HANDLE_HIT_SLOP = { top: MIN_TOUCH_TARGET_SIZE - PANEL_HANDLE_HEIGHT };

interface ExpandablePanelProps {
  collapsedHeight: number;
  expandedHeight: number;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  /** Dragging it, like the handle, resizes the panel. */
  header: ReactNode;
  children: ReactNode;
}

/** A bottom panel with two heights. Unlike in a bottom sheet, its list scrolls at both of them. */
export function ExpandablePanel({
  collapsedHeight,
  expandedHeight,
  isExpanded,
  onExpandedChange,
  header,
  children,
}: ExpandablePanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const targetHeight = isExpanded ? expandedHeight : collapsedHeight;
  const height = useSharedValue(targetHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  useEffect(() => height.set(withTiming(targetHeight)), [height, targetHeight]);

  useAndroidBack(useIsFocused() && isExpanded, () => onExpandedChange(false));

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onChange(({ changeY }) => {
          height.set(
            clamp(height.get() - changeY, collapsedHeight, expandedHeight),
          );
        })
        .onEnd(({ translationY }) => {
          const isUpward = translationY < 0;
          height.set(withTiming(isUpward ? expandedHeight : collapsedHeight));
          scheduleOnRN(onExpandedChange, isUpward);
        }),
    [height, collapsedHeight, expandedHeight, onExpandedChange],
  );

  return (
    <Animated.View style={[styles.panel, heightStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <Touchable
            aria-label={t('history.timeline')}
            aria-expanded={isExpanded}
            hitSlop={HANDLE_HIT_SLOP}
            hasRipple={false}
            onPress={() => onExpandedChange(!isExpanded)}
          >
            <PanelHandle />
          </Touchable>
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors, colorScheme) => ({
  panel: {
    ...getPanelStyle(colors, colorScheme),
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
  },
}));
