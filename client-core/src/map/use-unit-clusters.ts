import { useMemo } from 'react';
import { useSharedSelector } from '../store/shared-store';
import type { UnitFilter } from '../units/unit-filter';
import { selectFilteredUnits } from '../units/unit-selectors';
import type { MapViewport } from './camera';
import { clusterUnits, type UnitCluster } from './unit-clusters';

/** Re-renders with each batch of updates, so the caller should only render memoized markers. */
export function useUnitClusters(
  filter: UnitFilter,
  viewport: MapViewport | null,
): UnitCluster[] {
  const units = useSharedSelector(state => selectFilteredUnits(state, filter));
  return useMemo(
    () => (viewport ? clusterUnits(units, viewport) : []),
    [units, viewport],
  );
}
