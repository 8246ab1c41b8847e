import { api, type Role } from '@crewlight/client-core/api/generated-api';
import type { AppStore } from '../../redux/store';
import type { Unsubscribe } from '../event-emitter';

/** The resync of the first connection refetches a saved response. */
const QUERY_OPTIONS = { forceRefetch: false };

/**
 * A resync refetches only the responses that have a subscriber and drops the
 * others, and the app can run with no screen mounted. These subscriptions detect
 * a change of role then, and keep the Map and My Day available offline.
 */
export function subscribeToSessionQueries(
  { dispatch }: AppStore,
  role: Role,
): Unsubscribe {
  const { getSession, listUnits, getOwnVehicle, getTrackingNotice } =
    api.endpoints;
  const subscriptions = [
    dispatch(getSession.initiate(undefined, QUERY_OPTIONS)),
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
