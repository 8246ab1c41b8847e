import { useTodayTrack } from '@crewlight/client-core/history/use-today-track';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/display/SectionHeader';
import { Text } from '../../components/display/Text';
import { LoadFailureNotice } from '../../components/feedback/LoadFailureNotice';
import { Skeleton } from '../../components/feedback/Skeleton';
import { TrackTotals } from '../history/TrackTotals';

function TodayTotals({ unitId }: { unitId: string }) {
  const { t } = useTranslation();
  const query = useTodayTrack(unitId);
  const track = query.data;
  if (track) {
    return <TrackTotals summary={track.summary} />;
  }
  if (track === null) {
    return (
      <Text variant="label" color="textSecondary">
        {t('history.empty.title')}
      </Text>
    );
  }
  return query.error ? (
    <LoadFailureNotice title={t('reports.todayLoadFailed')} query={query} />
  ) : (
    <Skeleton height={66} />
  );
}

export function TodaySection({ unitId }: { unitId: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <SectionHeader title={t('format.today')} />
      <TodayTotals unitId={unitId} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
