import {
  api as queryApi,
  type Role,
  type Unit,
} from '@crewlight/client-core/api/generated-api';
import { selectSocketState } from '@crewlight/client-core/realtime/connection-slice';
import { selectUnitListQuery } from '@crewlight/client-core/units/unit-selectors';
import { waitFor } from '@testing-library/react-native';
import type { Handlers } from '../../dev/api-stand-in/handler';
import type { FakeMapServices } from '../fakes/fake-map-services';
import { startFakeSocketServer } from '../fakes/fake-socket-server';
import { addUser, startTestApi } from './test-api';
import { startPhone } from './test-phone';

interface FleetOptions {
  role?: Role;
  map?: Partial<FakeMapServices>;
  handlers?: Handlers;
}

/** Renders the Map of a company that has `units`, and waits until it receives live updates. */
export async function renderFleet(
  units: Unit[],
  { role = 'manager', map, handlers }: FleetOptions = {},
) {
  const api = await startTestApi();
  const socketServer = startFakeSocketServer(api, {});
  api.data.units.push(...units);
  Object.assign(api.handlers, handlers);
  const phone = await startPhone(api);
  Object.assign(phone.services.map, map);
  await phone.signIn(addUser(api, role));
  await phone.render();
  await waitFor(() => {
    const { store } = phone.runtime;
    const state = store.getState();
    expect(selectSocketState(state)).toBe('connected');
    expect(selectUnitListQuery(state).isLoading).toBe(false);
    // Connecting refetches the units, but only once every other query has settled.
    expect(store.dispatch(queryApi.util.getRunningQueriesThunk())).toHaveLength(
      0,
    );
  });
  return {
    api,
    phone,
    socketServer,
    map: phone.services.map,
    publishUnit: (unit: Unit) =>
      socketServer.replayEvents({
        name: 'unit:update',
        payload: { units: [unit] },
      }),
  };
}
