import type { StopPeriod } from '@crewlight/client-core/history/decoded-track';
import {
  expandBounds,
  getPixelDistance,
  isInsideBounds,
  type MapViewport,
} from '@crewlight/client-core/map/camera';

const MIN_MARKER_DISTANCE_PX = 20;

/** Returns the stops in or near `viewport`, without those that an earlier stop's marker would cover. */
export function getVisibleStops(
  stops: StopPeriod[],
  { bounds, zoom }: MapViewport,
): StopPeriod[] {
  const paddedBounds = expandBounds(bounds, 0.25);
  const visibleStops: StopPeriod[] = [];
  const isCovered = ({ stop }: StopPeriod) =>
    visibleStops.some(
      other =>
        getPixelDistance(stop, other.stop, zoom) < MIN_MARKER_DISTANCE_PX,
    );
  for (const period of stops) {
    if (isInsideBounds(period.stop, paddedBounds) && !isCovered(period)) {
      visibleStops.push(period);
    }
  }
  return visibleStops;
}
