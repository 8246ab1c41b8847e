import { RequestError } from '../api/api-failure';
import { measureClockOffsetMs } from '../api/clock-offset';
import { addTagTypes, api } from '../api/generated-api';
import { invalidateSnapshots } from '../privacy/logged-snapshots';
import type { SharedThunk } from '../store/shared-store';
import { startUnitUpdates } from '../units/unit-updates';
import {
  cachePurged,
  clockOffsetMeasured,
  resyncRequested,
  socketStateChanged,
} from './connection-slice';

/** Refetches everything on screen and drops the other cached responses. */
export function resyncCache(): SharedThunk<void> {
  return dispatch => {
    dispatch(api.util.invalidateTags([...addTagTypes]));
    dispatch(resyncRequested());
  };
}

function updateClockOffset(): SharedThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    try {
      dispatch(clockOffsetMeasured(await measureClockOffsetMs(httpClient)));
    } catch (error) {
      // After a failed request the previous offset applies until the next connection.
      if (!(error instanceof RequestError)) {
        throw error;
      }
    }
  };
}

/** Connects the socket and keeps the cache current. Returns the function that stops both. */
export function startLiveUpdates(): SharedThunk<() => void> {
  return (dispatch, _getState, { socketClient }) => {
    const unsubscribers = [
      dispatch(startUnitUpdates()),
      socketClient.onConnectionChange(isConnected => {
        dispatch(
          socketStateChanged(isConnected ? 'connected' : 'disconnected'),
        );
        if (isConnected) {
          dispatch(resyncCache());
          void dispatch(updateClockOffset());
        }
      }),
      socketClient.onEvent('resource:change', ({ tags }) => {
        dispatch(
          api.util.invalidateTags(
            addTagTypes.filter(tag => tags.includes(tag)),
          ),
        );
      }),
      socketClient.onEvent('cache:resync', ({ isPurgeRequired }) => {
        if (isPurgeRequired) {
          dispatch(cachePurged());
          dispatch(invalidateSnapshots());
        }
        dispatch(resyncCache());
      }),
    ];
    dispatch(socketStateChanged('connecting'));
    socketClient.connect();
    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      socketClient.disconnect();
    };
  };
}
