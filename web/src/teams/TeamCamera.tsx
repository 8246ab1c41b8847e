import { getUnitPoints } from '@crewlight/client-core/map/unit-clusters';
import type { UnitFilter } from '@crewlight/client-core/units/unit-filter';
import { useFilteredUnitsReader } from '@crewlight/client-core/units/use-units';
import { useDidUpdate } from '@mantine/hooks';
import { useMap } from 'react-map-gl/maplibre';
import { revealPoints } from '../map/map-camera';

/** Brings the matching units into view when the user picks another team. */
export function TeamCamera({ filter }: { filter: UnitFilter }) {
  const { current: map } = useMap();
  const readUnits = useFilteredUnitsReader();
  useDidUpdate(() => {
    if (map) {
      revealPoints(map, getUnitPoints(readUnits(filter)));
    }
  }, [filter.teamId]);
  return null;
}
