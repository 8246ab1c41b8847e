import { useRangeControls } from './use-range-controls';
import { useTrackQuery } from './use-track';

export function useTodayTrack(unitId: string) {
  const { range } = useRangeControls(null);
  return useTrackQuery(unitId, range);
}
