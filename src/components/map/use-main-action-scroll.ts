import { spacing } from '@crewlight/client-core/theme/tokens';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type RefObject } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';
import { useReducedMotion, type SharedValue } from 'react-native-reanimated';
import { useBottomInset } from '../layout/use-bottom-inset';

function getScrollOffset(coveredHeight: number, maxOffset: number): number {
  // Less than half of the map would show only clipped markers.
  return coveredHeight > maxOffset / 2 ? maxOffset : coveredHeight;
}

/**
 * Returns the props, for a full-window ScrollView and its panel, that keep `actionRef`
 * above the tab bar. They apply until the user scrolls. At `maxOffset` the panel covers the map.
 */
export function useMainActionScroll(
  actionRef: RefObject<View | null> | undefined,
  scrollOffset: SharedValue<number>,
  maxOffset: number,
) {
  const scrollRef = useRef<ScrollView>(null);
  const panelRef = useRef<View>(null);
  const hasDraggedRef = useRef(false);
  const targetOffsetRef = useRef(0);
  // On another screen, the sharing banner changes the insets that `maxOffset` derives from.
  const isEnabled = useIsFocused() && actionRef !== undefined;
  const isMotionReduced = useReducedMotion();
  const visibleHeight = useWindowDimensions().height - useBottomInset();
  const [actionBottom, setActionBottom] = useState(0);
  const coveredHeight = Math.max(actionBottom + spacing.xs - visibleHeight, 0);

  useEffect(() => {
    // A screen reader or a mouse wheel scrolls without a drag.
    const isPastTarget =
      Math.floor(scrollOffset.get()) > Math.ceil(targetOffsetRef.current);
    if (isEnabled && !hasDraggedRef.current && !isPastTarget) {
      targetOffsetRef.current = getScrollOffset(coveredHeight, maxOffset);
      scrollRef.current?.scrollTo({
        y: targetOffsetRef.current,
        animated: !isMotionReduced,
      });
    }
  }, [isEnabled, coveredHeight, scrollOffset, maxOffset, isMotionReduced]);

  function handlePanelLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (actionRef?.current && panelRef.current) {
      actionRef.current.measureLayout(
        panelRef.current,
        (_left, top, _width, height) =>
          setActionBottom(layout.y + top + height),
      );
    } else {
      setActionBottom(0);
    }
  }

  function handleScrollBeginDrag() {
    hasDraggedRef.current = true;
  }

  return {
    scrollProps: { ref: scrollRef, onScrollBeginDrag: handleScrollBeginDrag },
    panelProps: { ref: panelRef, onLayout: handlePanelLayout },
  };
}
