import { radii } from '@crewlight/client-core/theme/tokens';
import { View } from 'react-native';
import { createThemedStyles } from '../../themes/theme';
import { getSharingPeriods, type ShiftDay } from './shift-days';

const BAR_HEIGHT = 6;

/** The day from midnight to midnight, filled where location was shared. */
export function SharingBar({ day, nowMs }: { day: ShiftDay; nowMs: number }) {
  const styles = useStyles();
  const fromMs = Date.parse(day.range.from);
  const rangeDurationMs = Date.parse(day.range.to) - fromMs;
  const toPercentage = (durationMs: number) =>
    `${(100 * durationMs) / rangeDurationMs}%` as const;

  return (
    <View aria-hidden style={styles.track}>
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
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  period: {
    position: 'absolute',
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
