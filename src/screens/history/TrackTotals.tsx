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
      <StatTile
        isRaised={isRaised}
        label={t('history.summary.movingTime')}
        value={getDurationQuantities(summary.movingTimeS)}
      />
      <StatTile
        isRaised={isRaised}
        label={t('history.summary.stops')}
        value={formatInteger(summary.stopCount)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
