import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../buttons/IconButton';
import type { MapInsets } from './map-services';
import { StatusBarScrim } from './StatusBarScrim';

const BAR_HEIGHT = 60;

/** Returns the insets of a map under a MapTopBar and a panel's rounded corners. */
export function usePanelMapInsets(): MapInsets {
  return { top: useSafeAreaInsets().top + BAR_HEIGHT, bottom: radii.sheet };
}

interface MapTopBarProps {
  /** Defaults to leaving the screen. */
  onBack?: () => void;
  children?: ReactNode;
}

/** The back button, and `children` beside it, floating over an edge-to-edge map. */
export function MapTopBar({ onBack, children }: MapTopBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <>
      <StatusBarScrim />
      <View style={[styles.bar, { top }]}>
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          variant="floating"
          onPress={onBack ?? (() => navigation.goBack())}
        />
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
