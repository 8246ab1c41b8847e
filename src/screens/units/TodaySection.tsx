import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import { useTodayTrack } from '@crewlight/client-core/history/use-today-track';
import { spacing } from '@crewlight/client-core/theme/tokens';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/display/SectionHeader';
import { Text } from '../../components/display/Text';
import { Notice } from '../../components/feedback/Notice';
import { Skeleton } from '../../components/feedback/Skeleton';
import { TrackTotals } from '../history/TrackTotals';

function TodayTotals({ unitId }: { unitId: string }) {
  const { t } = useTranslation();
  const { data: track, error, refetch } = useTodayTrack(unitId);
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
  return error ? (
    <Notice
      icon={CloudOff}
      tone="warning"
      title={t('reports.todayLoadFailed')}
      message={getFailureMessage(t, error)}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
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
