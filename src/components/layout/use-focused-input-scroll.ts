import { spacing } from '@crewlight/client-core/theme/tokens';
import { useEffect, useRef } from 'react';
import {
  Keyboard,
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

/** Room under an input for its hint, its error or two suggestions. */
const TRAILING_CONTENT_HEIGHT = 160;
const LABEL_HEIGHT = 40;

/** Returns the least scroll offset that shows the input, and as much below it as its label allows. */
function getMinOffset(
  top: number,
  height: number,
  viewportHeight: number,
): number {
  const flushOffset = top + height - viewportHeight;
  return Math.max(
    flushOffset + spacing.lg,
    Math.min(flushOffset + TRAILING_CONTENT_HEIGHT, top - LABEL_HEIGHT),
  );
}

/**
 * Returns the ScrollView props that keep the focused input above the keyboard
 * and a pinned footer. iOS does not scroll when the keyboard shrinks the view.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const viewport = scrollRef.current?.getNativeScrollRef();
      const input = TextInput.State.currentlyFocusedInput() as TextInput | null;
      viewport?.measure((_x, _y, _width, viewportHeight) =>
        // The callback runs only for a descendant. `top` excludes the scroll offset.
        input?.measureLayout(viewport, (_left, top, _inputWidth, height) => {
          const minOffset = getMinOffset(top, height, viewportHeight);
          if (scrollOffsetRef.current < minOffset) {
            scrollRef.current?.scrollTo({ y: minOffset });
          }
        }),
      );
    });
    return () => subscription.remove();
  }, []);

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }

  return { ref: scrollRef, onScroll: handleScroll };
}
