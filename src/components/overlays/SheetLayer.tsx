import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useReducer,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const SheetCountContext = createContext<((change: number) => void) | null>(
  null,
);

/** Hides the screens from TalkBack while `isOpen`. VoiceOver has `accessibilityViewIsModal` instead. */
export function useModalSheet(isOpen: boolean): void {
  const changeSheetCount = useContext(SheetCountContext);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    changeSheetCount?.(1);
    return () => changeSheetCount?.(-1);
  }, [isOpen, changeSheetCount]);
}

/** Sheets open above `children`. */
export function SheetLayer({ children }: { children: ReactNode }) {
  const [sheetCount, changeSheetCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  return (
    <SheetCountContext value={changeSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          aria-hidden={Platform.OS === 'android' && sheetCount > 0}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
