import type { HistoryRange } from '@crewlight/client-core/history/history-range';
import { useTrackQuery } from '@crewlight/client-core/history/use-track';
import { Route, RouteOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { ListSkeleton } from '../components/ListSkeleton';
import { BaseMap } from '../map/BaseMap';
import { MapSkeleton } from '../map/MapSkeleton';
import { HistoryLayout } from './HistoryLayout';
import { TrackView } from './TrackView';

interface HistoryResultProps {
  unitId: string | null;
  range: HistoryRange;
}

export function HistoryResult({ unitId, range }: HistoryResultProps) {
  const { t } = useTranslation();
  const {
    data: track,
    isOngoing,
    error,
    isFetching,
    refetch,
  } = useTrackQuery(unitId, range);

  if (!unitId) {
    return (
      <HistoryLayout map={<BaseMap />}>
        <EmptyState
          icon={Route}
          title={t('webConsole.history.noUnit.title')}
          description={t('webConsole.history.noUnit.description')}
        />
      </HistoryLayout>
    );
  }
  if (track === null) {
    return (
      <HistoryLayout map={<BaseMap />}>
        <EmptyState
          icon={RouteOff}
          title={t('history.empty.title')}
          description={t('history.empty.description')}
        />
      </HistoryLayout>
    );
  }
  if (track === undefined) {
    return (
      <HistoryLayout map={<MapSkeleton isAnimated={isFetching} />}>
        {error && !isFetching ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <ListSkeleton />
        )}
      </HistoryLayout>
    );
  }
  return <TrackView unitId={unitId} track={track} isOngoing={isOngoing} />;
}
