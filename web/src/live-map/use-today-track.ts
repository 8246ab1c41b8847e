import { useRangeControls } from '@crewlight/client-core/history/use-range-controls';
import { useTrackQuery } from '@crewlight/client-core/history/use-track';

export function useTodayTrack(unitId: string) {
  const { range } = useRangeControls(null);
  return useTrackQuery(unitId, range);
}
