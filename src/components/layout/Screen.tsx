import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../themes/theme';

interface ScreenProps {
  /** Lets the content extend under the status bar, as a map does. */
  isEdgeToEdge?: boolean;
  children: ReactNode;
}

/** The root of every screen: background, top safe area and keyboard padding. */
export function Screen({ isEdgeToEdge = false, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const rootRef = useRef<View>(null);
  // A banner above the navigator moves the screen down from the window's top edge.
  const [windowOffset, setWindowOffset] = useState(0);
  return (
    <View
      ref={rootRef}
      onLayout={() =>
        rootRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) =>
          setWindowOffset(pageY),
        )
      }
      style={[styles.screen, !isEdgeToEdge && { paddingTop: insets.top }]}
    >
      {/* Edge-to-edge turns off adjustResize, so Android needs the padding too. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffset}
        style={styles.content}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
