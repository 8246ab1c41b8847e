import type { DecodedTrack } from '@crewlight/client-core/history/decoded-track';
import type { TimelineRow } from '@crewlight/client-core/history/timeline-rows';
import type { Playback } from '@crewlight/client-core/history/use-playback';
import { useTrackQuery } from '@crewlight/client-core/history/use-track';
import {
  MIN_TOUCH_TARGET_SIZE,
  radii,
  spacing,
} from '@crewlight/client-core/theme/tokens';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/display/Divider';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { PlaybackControls } from './PlaybackControls';
import { Timeline } from './Timeline';
import { TrackTotals } from './TrackTotals';

interface TrackDetailsProps {
  query: ReturnType<typeof useTrackQuery>;
  playback: Playback;
  onRowPress: (row: TimelineRow) => void;
}

function TrackSkeleton() {
  return (
    <>
      <View style={styles.summary}>
        <Skeleton height={64} />
        <Skeleton height={MIN_TOUCH_TARGET_SIZE} radius={radii.full} />
      </View>
      <ListSkeleton rowCount={3} />
    </>
  );
}

/** Totals, playback controls and timeline, with the track's loading, error, cached and empty states. */
export function TrackDetails({
  query,
  playback,
  onRowPress,
}: TrackDetailsProps) {
  const { t } = useTranslation();

  function renderTrack(track: DecodedTrack | null) {
    if (!track) {
      return (
        <EmptyState
          icon={RouteOff}
          title={t('history.empty.title')}
          description={t('history.empty.description')}
        />
      );
    }
    return (
      <>
        <View style={styles.summary}>
          <TrackTotals summary={track.summary} isRaised />
          {track.endMs > track.startMs && (
            <PlaybackControls track={track} playback={playback} />
          )}
        </View>
        <Divider />
        <Timeline
          key={track.startMs}
          track={track}
          isOngoing={query.isOngoing}
          cursor={playback.cursor}
          onRowPress={onRowPress}
        />
      </>
    );
  }

  return (
    <QueryContent query={query} skeleton={<TrackSkeleton />}>
      {renderTrack}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
