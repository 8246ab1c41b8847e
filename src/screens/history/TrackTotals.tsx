import type { TrackSummary } from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatTile } from '../../components/display/StatTile';

interface TrackTotalsProps {
  summary: TrackSummary;
  /** For tiles on a card or a sheet. */
  isRaised?: boolean;
}

export function TrackTotals({ summary, isRaised }: TrackTotalsProps) {
  const { t } = useTranslation();
  const { getDistanceQuantity, getDurationQuantities, formatInteger } =
    useFormatters();
  return (
    <View testID="track-totals" style={styles.tiles}>
      <StatTile
        isRaised={isRaised}
        label={t('history.summary.distance')}
        value={[getDistanceQuantity(summary.distanceM)]}
      />
      <View style={styles.movingTime}>
        <StatTile
          isRaised={isRaised}
          label={t('history.summary.movingTime')}
          value={getDurationQuantities(summary.movingTimeS)}
        />
      </View>
      <View style={styles.stopCount}>
        <StatTile
          isRaised={isRaised}
          label={t('history.summary.stops')}
          value={formatInteger(summary.stopCount)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  // Unequal widths leave room for "12 h 45 min" on a 360 pt screen.
  movingTime: { width: '40%', flexDirection: 'row' },
  stopCount: { width: '22%', flexDirection: 'row' },
});
