import type { Unit } from '@crewlight/client-core/api/generated-api';
import type { Point } from '@crewlight/client-core/geo/points';
import { useDidUpdate } from '@mantine/hooks';
import { useMap } from 'react-map-gl/maplibre';
import { DISTRICT_ZOOM, revealPoint, revealPoints } from '../map/map-camera';

/** Moves the camera when the user selects a unit or a destination, but not on load or when the unit moves. */
export function useSelectionCamera(
  unit: Unit | undefined,
  destination: Point | null,
): void {
  const { current: map } = useMap();
  useDidUpdate(() => {
    if (!map || !unit?.position) {
      return;
    }
    // The detail panel has just narrowed the map, which notices only in the next frame.
    map.resize();
    if (destination) {
      revealPoints(map, [unit.position, destination]);
    } else {
      revealPoint(map, unit.position, DISTRICT_ZOOM);
    }
  }, [unit?.id, destination?.lat, destination?.lon]);
}
