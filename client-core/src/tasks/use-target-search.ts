import { useAddressSearch } from '../geo/use-address-search';
import type { Point } from '../geo/points';
import { useGeofenceTargets } from '../geofences/use-geofence-targets';

/** Suggests geofences and addresses for the `text` of a task's target. Addresses are searched only until `targetPoint` is set. */
export function useTargetSearch(text: string, targetPoint: Point | null) {
  const { results, isSearching } = useAddressSearch(targetPoint ? '' : text);
  const geofenceTargets = useGeofenceTargets(text);
  const hasSuggestions = geofenceTargets.length + results.length > 0;
  return {
    results,
    geofenceTargets,
    isSearching,
    isUnknownAddress:
      !targetPoint && text.trim() !== '' && !isSearching && !hasSuggestions,
  };
}
