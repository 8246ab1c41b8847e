import { api as queryApi } from '@crewlight/client-core/api/generated-api';
import { selectSocketState } from '@crewlight/client-core/realtime/connection-slice';
import { waitFor } from '@testing-library/react-native';
import { buildUnit } from '../../dev/api-stand-in/factories';
import { startFakeSocketServer } from '../fakes/fake-socket-server';
import { addUser, startTestApi } from '../support/test-api';
import { startPhone } from '../support/test-phone';

const UNIT_NAME = 'Van 04';

const readStorage = ({ services }) =>
  JSON.stringify(services.keyValueStorage.getValues());

const waitForConnection = ({ runtime }) =>
  waitFor(() =>
    expect(selectSocketState(runtime.store.getState())).toBe('connected'),
  );

/** Returns a connected phone with a subscribed response that holds one unit. */
async function startPhoneWithResponse() {
  const api = await startTestApi();
  const unit = buildUnit({ name: UNIT_NAME });
  api.data.units.push(unit);
  // Every session also caches the list, which would be a second copy of the unit.
  api.handlers.listUnits = () => [];
  const socketServer = startFakeSocketServer(api, {});
  const phone = await startPhone(api);
  await phone.signIn(addUser(api, 'manager'));
  await waitForConnection(phone);
  const { store } = phone.runtime;
  const query = store.dispatch(queryApi.endpoints.getUnit.initiate(unit.id));
  await query;
  return { api, phone, socketServer, unit, refetch: query.refetch };
}

it('saves the cache when the app enters the background', async () => {
  const { phone } = await startPhoneWithResponse();

  phone.services.appState.setForeground(false);

  expect(readStorage(phone)).toContain(UNIT_NAME);
});

it('does not write during a minute of live updates', async () => {
  const { phone, unit } = await startPhoneWithResponse();
  const setItem = jest.spyOn(phone.services.keyValueStorage, 'setItem');

  jest.useFakeTimers();
  for (let version = 1; version <= 60; version += 1) {
    phone.runtime.store.dispatch(
      queryApi.util.updateQueryData('getUnit', unit.id, () => ({
        ...unit,
        version,
      })),
    );
    jest.advanceTimersByTime(1_000);
  }
  jest.useRealTimers();

  expect(setItem).not.toHaveBeenCalledWith(
    expect.anything(),
    expect.stringContaining(UNIT_NAME),
  );
});

it('stores no response from before a deletion, even while its refetch is pending', async () => {
  const { api, phone, socketServer } = await startPhoneWithResponse();
  await phone.runtime.flushStore();
  api.handlers.getUnit = () => new Promise(() => undefined);

  socketServer.replayEvents({
    name: 'cache:resync',
    payload: { isPurgeRequired: true },
  });
  await waitFor(() => expect(api.getRequestInputs('getUnit')).toHaveLength(2));
  await phone.runtime.flushStore();

  expect(readStorage(phone)).not.toContain(UNIT_NAME);
});

it('removes a stored response once the server answers 404', async () => {
  const { api, phone, refetch } = await startPhoneWithResponse();
  await phone.runtime.flushStore();
  api.data.units.length = 0;

  await refetch();
  await phone.runtime.flushStore();

  expect(readStorage(phone)).not.toContain(UNIT_NAME);
});

it('keeps a stored response when its refetch fails offline', async () => {
  const { phone, refetch } = await startPhoneWithResponse();
  phone.setOnline(false);

  await refetch();
  await phone.runtime.flushStore();

  expect(readStorage(phone)).toContain(UNIT_NAME);
});

describe('when the socket connects with no screen mounted', () => {
  async function restartInBackground(phone) {
    const backgroundPhone = await phone.restart();
    await waitForConnection(backgroundPhone);
    return backgroundPhone.runtime.store.getState();
  }

  it("keeps the Map's units", async () => {
    const { listUnits } = queryApi.endpoints;
    const api = await startTestApi();
    api.data.units.push(buildUnit());
    startFakeSocketServer(api, {});
    const phone = await startPhone(api);
    await phone.signIn(addUser(api, 'manager'));
    await phone.runtime.store.dispatch(listUnits.initiate());

    const state = await restartInBackground(phone);

    expect(listUnits.select()(state).data).toEqual(api.data.units);
  });

  it('drops the unit that was open in the previous process', async () => {
    const { phone, unit } = await startPhoneWithResponse();

    const state = await restartInBackground(phone);

    expect(
      queryApi.endpoints.getUnit.select(unit.id)(state).data,
    ).toBeUndefined();
  });
});
