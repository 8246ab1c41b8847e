import type { Shift } from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { joinDetails } from '@crewlight/client-core/format/text';
import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Badge } from '../../components/display/Badge';
import { Card } from '../../components/display/Card';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { SharingBar } from './SharingBar';
import type { ShiftDay } from './shift-days';

function ShiftLine({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const start = formatTime(shift.startedAt);
  const pauseCount = shift.pauses.length;
  return (
    <Text variant="label" color="textSecondary">
      {joinDetails(
        shift.endedAt
          ? t('sharing.history.period', {
              start,
              end: formatTime(shift.endedAt),
            })
          : t('sharing.history.openPeriod', { start }),
        pauseCount > 0 && t('sharing.history.pauses', { count: pauseCount }),
        shift.isEndedAutomatically && t('sharing.history.endedAutomatically'),
      )}
    </Text>
  );
}

function DayTotal({ label, value }: { label: string; value: string }) {
  return (
    <View style={styles.total}>
      <Text isStrong>{value}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

interface DayCardProps {
  day: ShiftDay;
  nowMs: number;
  onPress: () => void;
}

export function DayCard({ day, nowMs, onPress }: DayCardProps) {
  const { t } = useTranslation();
  const { formatDay, formatDuration, formatDistance, formatInteger } =
    useFormatters();
  const isOnShift = day.shifts.some(shift => shift.endedAt === null);

  return (
    <Touchable
      accessibilityHint={t('sharing.history.openHint')}
      onPress={onPress}
      style={styles.touchable}
    >
      <Card>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text isStrong>{formatDay(day.range.from, nowMs)}</Text>
            {day.shifts.map(shift => (
              <ShiftLine key={shift.id} shift={shift} />
            ))}
          </View>
          {isOnShift && (
            <Badge label={t('sharing.shiftState.sharing')} tone="accent" />
          )}
          <Icon icon={ChevronRight} color="textSecondary" />
        </View>
        <SharingBar day={day} nowMs={nowMs} />
        <View style={styles.totals}>
          <DayTotal
            label={t('sharing.history.sharingTime')}
            value={formatDuration(day.sharingTimeS)}
          />
          <DayTotal
            label={t('sharing.history.distance')}
            value={formatDistance(day.distanceM)}
          />
          <DayTotal
            label={t('sharing.history.stops')}
            value={formatInteger(day.stopCount)}
          />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { marginBottom: spacing.md, borderRadius: radii.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  total: { flexGrow: 1, minWidth: '20%' },
});
