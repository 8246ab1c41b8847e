import { api, type Role } from '@crewlight/client-core/api/generated-api';
import type { AppStore } from '../../redux/store';
import type { Unsubscribe } from '../event-emitter';

/** The resync of the first connection refetches a saved response. */
const QUERY_OPTIONS = { forceRefetch: false };

/**
 * Keeps the Map and My Day available offline. A resync drops every response
 * without a subscriber, and a launch in the background mounts no screen.
 */
export function subscribeToHomeQueries(
  { dispatch }: AppStore,
  role: Role,
): Unsubscribe {
  const { listUnits, getOwnVehicle, getTrackingNotice } = api.endpoints;
  const subscriptions = [
    dispatch(listUnits.initiate(undefined, QUERY_OPTIONS)),
    ...(role === 'employee'
      ? [
          dispatch(getOwnVehicle.initiate(undefined, QUERY_OPTIONS)),
          dispatch(getTrackingNotice.initiate(undefined, QUERY_OPTIONS)),
        ]
      : []),
  ];
  return () =>
    subscriptions.forEach(subscription => subscription.unsubscribe());
}
