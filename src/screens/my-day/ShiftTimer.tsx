import { MINUTE_MS, SECOND_MS } from '@crewlight/client-core/format/durations';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { useServerTimeMs } from '@crewlight/client-core/hooks/use-server-time';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/display/Text';
import { useIsShortWindow } from '../../hooks/use-is-short-window';
import type { ShiftSnapshot } from '../../services/sharing/sharing-snapshot';

export function ShiftTimer({ shift }: { shift: ShiftSnapshot }) {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const isCompact = useIsShortWindow();
  const nowMs = useServerTimeMs(5 * SECOND_MS);
  const minuteCount = Math.floor(
    (nowMs - Date.parse(shift.startedAt)) / MINUTE_MS,
  );

  return (
    <View accessible style={styles.row}>
      <Text variant={isCompact ? 'title' : 'display'}>
        {formatDuration(minuteCount * 60)}
      </Text>
      <Text variant="label" color="textSecondary">
        {t('sharing.onShiftSince', { time: formatTime(shift.startedAt) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
