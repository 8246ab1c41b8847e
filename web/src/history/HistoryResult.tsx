import {
  MAX_RANGE_DAY_COUNT,
  type HistoryRange,
} from '@crewlight/client-core/history/history-range';
import type { RangeControls } from '@crewlight/client-core/history/use-range-controls';
import { useTrackQuery } from '@crewlight/client-core/history/use-track';
import { Button } from '@mantine/core';
import { RouteOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { ListSkeleton } from '../components/ListSkeleton';
import { BaseMap } from '../map/BaseMap';
import { MapSkeleton } from '../map/MapSkeleton';
import { HistoryLayout } from './HistoryLayout';
import { TrackView } from './TrackView';

interface HistoryResultProps {
  unitId: string;
  rangeControls: RangeControls;
  onRangeChange: (range: HistoryRange) => void;
}

export function HistoryResult({
  unitId,
  rangeControls: { range, preset, getPresetRange },
  onRangeChange,
}: HistoryResultProps) {
  const { t } = useTranslation();
  const {
    data: track,
    isOngoing,
    error,
    isFetching,
    refetch,
  } = useTrackQuery(unitId, range);

  if (track === null) {
    return (
      <HistoryLayout map={<BaseMap />}>
        <EmptyState
          icon={RouteOff}
          title={t('history.empty.title')}
          description={t('history.empty.description')}
          action={
            preset !== 'month' && (
              <Button
                variant="default"
                onClick={() => onRangeChange(getPresetRange('month'))}
              >
                {t('reports.showMonth', { limit: MAX_RANGE_DAY_COUNT })}
              </Button>
            )
          }
        />
      </HistoryLayout>
    );
  }
  if (track === undefined) {
    return error && !isFetching ? (
      <HistoryLayout map={<BaseMap />}>
        <ErrorState error={error} onRetry={refetch} />
      </HistoryLayout>
    ) : (
      <HistoryLayout map={<MapSkeleton />}>
        <ListSkeleton />
      </HistoryLayout>
    );
  }
  return <TrackView unitId={unitId} track={track} isOngoing={isOngoing} />;
}
