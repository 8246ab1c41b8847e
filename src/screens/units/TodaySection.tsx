import { useTodayTrack } from '@crewlight/client-core/history/use-today-track';
import { spacing } from '@crewlight/client-core/theme/tokens';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../components/display/IconCircle';
import { Row } from '../../components/display/Row';
import { RowGroup } from '../../components/display/RowGroup';
import { SectionHeader } from '../../components/display/SectionHeader';
import { LoadFailureNotice } from '../../components/feedback/LoadFailureNotice';
import { TextCardSkeleton } from '../../components/feedback/TextCardSkeleton';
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
      <RowGroup>
        <Row
          title={t('history.empty.title')}
          leading={<IconCircle icon={RouteOff} size={40} />}
        />
      </RowGroup>
    );
  }
  return query.error ? (
    <LoadFailureNotice title={t('reports.todayLoadFailed')} query={query} />
  ) : (
    <TextCardSkeleton height={66} lineCount={1} />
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
