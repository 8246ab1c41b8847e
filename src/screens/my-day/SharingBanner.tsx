import { spacing } from '@crewlight/client-core/theme/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '../../components/buttons/Touchable';
import { CrewlightMark } from '../../components/display/CrewlightMark';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import type { SharingSnapshot } from '../../services/sharing/sharing-snapshot';
import { canShareInBackground } from '../../services/sharing/sharing-state';
import { toneColors } from '../../themes/surfaces';
import { useTheme } from '../../themes/theme';
import { useOpenMyDay } from './use-open-my-day';

type BannerVariant = 'sharing' | 'foregroundOnly' | 'paused' | 'blocked';

export function getBannerVariant({
  state,
  permissions,
  hasNoticeFailed,
}: SharingSnapshot): BannerVariant | null {
  if (state === 'offShift') {
    return null;
  }
  const isForegroundOnly =
    hasNoticeFailed ||
    (permissions !== null && !canShareInBackground(permissions));
  return state === 'sharing' && isForegroundOnly ? 'foregroundOnly' : state;
}

/** Extends under the status bar. */
export function SharingBanner({ variant }: { variant: BannerVariant }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const openMyDay = useOpenMyDay();
  const isSharing = variant === 'sharing' || variant === 'foregroundOnly';
  const { background, foreground } =
    toneColors[isSharing ? 'accent' : 'warning'];

  return (
    <Touchable
      accessibilityHint={t('sharing.banner.hint')}
      onPress={openMyDay}
      style={[
        styles.banner,
        {
          paddingTop: insets.top + spacing.md,
          backgroundColor: colors[background],
        },
      ]}
    >
      <CrewlightMark size={20} color={foreground} isLit={isSharing} />
      <Text
        variant="label"
        color={foreground}
        isStrong
        numberOfLines={1}
        style={styles.text}
      >
        {t(`sharing.banner.${variant}`)}
      </Text>
      <Icon icon={ChevronRight} size={16} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  text: { flexShrink: 1 },
});
