import { spacing } from '@crewlight/client-core/theme/tokens';
import { BottomSheetFlatList, BottomSheetModal } from '@gorhom/bottom-sheet';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/buttons/IconButton';
import { Text } from '../../components/display/Text';
import {
  PANEL_HANDLE_HEIGHT,
  PanelHandle,
} from '../../components/overlays/PanelHandle';
import { useAndroidBack } from '../../hooks/use-android-back';
import { getPanelStyle } from '../../themes/surfaces';
import { createThemedStyles } from '../../themes/theme';
import { textVariants } from '../../themes/typography';
import { UnitActionRow } from './UnitActionRow';

/** The sheet opens at most this tall, so that the map stays visible. */
export const SHEET_HEIGHT_FRACTION = 0.5;
const ESTIMATED_HEADER_HEIGHT = 60;
const ESTIMATED_ROW_HEIGHT = 85;

/** Returns the height of the content, or two heights when it does not fit the first. */
function useSnapPoints(contentHeight: number): number[] {
  const { height } = useWindowDimensions();
  const fullHeight = Math.min(contentHeight, height - useSafeAreaInsets().top);
  const collapsedHeight = height * SHEET_HEIGHT_FRACTION;
  return useMemo(
    () =>
      fullHeight <= collapsedHeight
        ? [fullHeight]
        : [collapsedHeight, fullHeight],
    [fullHeight, collapsedHeight],
  );
}

interface UnitSheetProps {
  title: string;
  subtitle: string | null;
  unitIds: string[];
  onZoom?: () => void;
  onClose: () => void;
}

/**
 * Lists units over the map while it is mounted. Unlike the kit's Sheet, it has
 * no backdrop and virtualizes its rows: a cluster can hold thousands.
 */
export function UnitSheet({
  title,
  subtitle,
  unitIds,
  onZoom,
  onClose,
}: UnitSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const [listHeight, setListHeight] = useState(
    unitIds.length * ESTIMATED_ROW_HEIGHT + insets.bottom,
  );
  const snapPoints = useSnapPoints(
    PANEL_HANDLE_HEIGHT + headerHeight + listHeight,
  );
  const modalRef = useRef<BottomSheetModal>(null);
  // The sheet is drawn above every screen, so it hides while another one covers the map.
  const isFocused = useIsFocused();
  const navigation = useNavigation();
  useAndroidBack(isFocused, onClose);
  useEffect(() => {
    if (isFocused) {
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isFocused]);

  function handleDismiss() {
    // The library also reports a sheet that was unmounted or hidden, when its animation ends.
    if (modalRef.current && navigation.isFocused()) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      accessible={false}
      backgroundStyle={styles.background}
      handleComponent={PanelHandle}
    >
      <View
        onLayout={({ nativeEvent }) =>
          setHeaderHeight(nativeEvent.layout.height)
        }
        style={styles.header}
      >
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="label" color="textSecondary" style={styles.subtitle}>
            {subtitle}
          </Text>
        </View>
        {onZoom && (
          <IconButton
            icon={ZoomIn}
            label={t('map.zoomToUnits')}
            color="textSecondary"
            onPress={onZoom}
          />
        )}
        <IconButton
          icon={X}
          label={t('common.close')}
          color="textSecondary"
          onPress={onClose}
        />
      </View>
      <BottomSheetFlatList
        data={unitIds}
        keyExtractor={(unitId: string) => unitId}
        renderItem={({ item }: { item: string }) => (
          <UnitActionRow unitId={item} />
        )}
        onContentSizeChange={(_width: number, height: number) =>
          setListHeight(height)
        }
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors, colorScheme) => ({
  background: { borderRadius: 0, ...getPanelStyle(colors, colorScheme) },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
  // Reserves the line while the address loads.
  subtitle: { minHeight: textVariants.label.lineHeight },
}));
