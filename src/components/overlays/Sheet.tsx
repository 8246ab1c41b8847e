import { spacing } from '@crewlight/client-core/theme/tokens';
import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../hooks/use-android-back';
import { getPanelStyle } from '../../themes/surfaces';
import { createThemedStyles } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../display/Text';
import { PanelHandle } from './PanelHandle';
import { useModalSheet } from './SheetLayer';

const MAX_HEIGHT_FRACTION = 0.85;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Drops the side margins, for rows that have their own. */
  isFullWidth?: boolean;
  children?: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      style={[props.style, styles.backdrop]}
    />
  );
}

/** VoiceOver ignores only the siblings of a modal view, and this one is a sibling of the screens. */
function SheetContainer({ children }: { children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {children}
    </View>
  );
}

function SheetContent({
  onClose,
  title,
  subtitle,
  isFullWidth,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="label" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon={X}
          label={t('common.close')}
          color="textSecondary"
          onPress={onClose}
        />
      </View>
      <View style={!isFullWidth && styles.paddedBody}>{children}</View>
    </>
  );
}

/** Keeps the last open content on screen during the closing animation. */
const RetainedSheetContent = memo(
  SheetContent,
  (_previous, next) => !next.isOpen,
);

function PresentedSheet(props: SheetProps) {
  const { isOpen, onClose, title } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);

  useAndroidBack(isOpen, onClose);
  useModalSheet(isOpen);
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  function handleDismiss() {
    // The library also reports a sheet that was unmounted, when its animation ends.
    if (isOpen && modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      maxDynamicContentSize={windowHeight * MAX_HEIGHT_FRACTION}
      accessible={false}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
      handleComponent={PanelHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal={isOpen}
          aria-hidden={!isOpen}
          onAccessibilityEscape={onClose}
          style={{
            paddingBottom: insets.bottom + spacing.lg,
            pointerEvents: isOpen ? 'auto' : 'none',
          }}
        >
          <RetainedSheetContent {...props} />
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A modal bottom sheet as tall as its content, which scrolls when it does not fit. */
export function Sheet(props: SheetProps) {
  // Each opening mounts a new modal, so that it cannot race the previous one's closing animation.
  const [openCount, setOpenCount] = useState(0);
  const [wasOpen, setWasOpen] = useState(false);
  if (props.isOpen !== wasOpen) {
    setWasOpen(props.isOpen);
    setOpenCount(props.isOpen ? openCount + 1 : openCount);
  }
  return openCount > 0 ? <PresentedSheet key={openCount} {...props} /> : null;
}

const useStyles = createThemedStyles((colors, colorScheme) => ({
  container: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: { borderRadius: 0, ...getPanelStyle(colors, colorScheme) },
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1, paddingVertical: spacing.sm },
  paddedBody: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
