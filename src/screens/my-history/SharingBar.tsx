import { HOUR_MS } from '@crewlight/client-core/format/durations';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { radii } from '@crewlight/client-core/theme/tokens';
import { View } from 'react-native';
import { Text } from '../../components/display/Text';
import { createThemedStyles } from '../../themes/theme';
import { getSharingPeriods, type ShiftDay } from './shift-days';

const BAR_HEIGHT = 6;
const LABEL_FRACTIONS = [0.25, 0.5, 0.75];

/** The day from midnight to midnight, filled where location was shared. */
export function SharingBar({ day, nowMs }: { day: ShiftDay; nowMs: number }) {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const fromMs = Date.parse(day.range.from);
  const rangeDurationMs = Date.parse(day.range.to) - fromMs;
  const toPercentage = (durationMs: number) =>
    `${(100 * durationMs) / rangeDurationMs}%` as const;
  // A day on which the clocks change has 23 or 25 hours.
  const getLabelTimeMs = (fraction: number) =>
    fromMs + Math.round((fraction * rangeDurationMs) / HOUR_MS) * HOUR_MS;

  return (
    <View aria-hidden>
      <View style={styles.track}>
        {day.shifts
          .flatMap(shift => getSharingPeriods(shift, nowMs))
          .map(({ startMs, endMs }) => (
            <View
              key={startMs}
              style={[
                styles.period,
                {
                  left: toPercentage(startMs - fromMs),
                  width: toPercentage(endMs - startMs),
                },
              ]}
            />
          ))}
      </View>
      <View style={styles.labels}>
        {LABEL_FRACTIONS.map(fraction => (
          <Text
            key={fraction}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {formatTime(getLabelTimeMs(fraction))}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  labels: { flexDirection: 'row', justifyContent: 'center', marginTop: 2 },
  label: { width: '25%' },
  period: {
    position: 'absolute',
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
