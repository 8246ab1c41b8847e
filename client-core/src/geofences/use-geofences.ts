import { useListGeofencesQuery, type Geofence } from '../api/generated-api';
import { searchItems } from '../format/search-items';
import { useSession } from '../session/session-context';

const NO_GEOFENCES: Geofence[] = [];

/** For views that work without the list. It is empty while it loads, after a failure and for employees. */
export function useGeofences(): Geofence[] {
  const isEmployee = useSession().user.role === 'employee';
  const { data } = useListGeofencesQuery(undefined, { skip: isEmployee });
  return data ?? NO_GEOFENCES;
}

export function searchGeofences(
  geofences: readonly Geofence[],
  query: string,
): Geofence[] {
  return searchItems(geofences, query, ({ name, address }) => [name, address]);
}
