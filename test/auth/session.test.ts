import { api as queryApi } from '@crewlight/client-core/api/generated-api';
import { preferencesChanged } from '@crewlight/client-core/settings/preferences-slice';
import { waitFor } from '@testing-library/react-native';
import { buildUnit } from '../../dev/api-stand-in/factories';
import { StandInError } from '../../dev/api-stand-in/handler';
import { addUser, PASSWORD, startTestApi } from '../support/test-api';
import { startPhone } from '../support/test-phone';

const { listUnits } = queryApi.endpoints;

const fetchUnits = ({ runtime }) =>
  runtime.store.dispatch(listUnits.initiate(undefined, { forceRefetch: true }));
const getCachedUnits = ({ runtime }) =>
  listUnits.select()(runtime.store.getState()).data;
const getSession = ({ runtime }) => runtime.sessionService.getSession();
const getSecureText = phone => JSON.stringify(phone.getSecureValues());
const getStoredText = ({ services }) =>
  JSON.stringify(services.keyValueStorage.getValues());
const waitForSessionEnd = phone =>
  waitFor(() => expect(getSession(phone)).toBeNull());

/** Signs a manager in and caches one unit. */
async function startSignedIn(signInOptions = {}) {
  const api = await startTestApi();
  const user = addUser(api, 'manager');
  api.data.units.push(buildUnit({ name: 'Van 04' }));
  const phone = await startPhone(api);
  await phone.signIn(user, signInOptions);
  await fetchUnits(phone);
  return { api, user, phone };
}

describe('with Remember me on', () => {
  it('keeps the password and the token out of the persisted store', async () => {
    const { phone } = await startSignedIn();

    await phone.runtime.flushStore();

    expect(getSecureText(phone)).toContain(PASSWORD);
    expect(getStoredText(phone)).not.toContain(PASSWORD);
    expect(getStoredText(phone)).not.toContain(
      phone.runtime.sessionService.getToken(),
    );
  });

  it('restores the session and its cached reads after an offline restart', async () => {
    const { phone, user } = await startSignedIn();
    phone.setOnline(false);

    const restarted = await phone.restart();

    expect(getSession(restarted).user).toEqual(user);
    expect(getCachedUnits(restarted)).toMatchObject([{ name: 'Van 04' }]);
  });

  it('keeps a cached read across a restart after its refetch failed', async () => {
    const { phone } = await startSignedIn();
    phone.setOnline(false);
    await fetchUnits(phone);

    const restarted = await phone.restart();

    expect(getCachedUnits(restarted)).toHaveLength(1);
  });

  it('signs in once with the saved password for concurrent requests after a restart', async () => {
    const { api, phone } = await startSignedIn();
    api.data.usersByToken.clear();
    const restarted = await phone.restart();
    const requestUnits = () =>
      restarted.runtime.httpClient.sendRequest({ url: '/units' });

    const responses = await Promise.all([requestUnits(), requestUnits()]);

    expect(responses).toEqual([api.data.units, api.data.units]);
    expect(api.data.usersByToken.size).toBe(1);
  });

  it('signs in when the network returns after an offline restart', async () => {
    const { phone } = await startSignedIn();
    phone.setOnline(false);
    const restarted = await phone.restart();
    await fetchUnits(restarted);

    restarted.setOnline(true);

    await waitFor(() =>
      expect(restarted.runtime.sessionService.getToken()).not.toBeNull(),
    );
  });

  it('keeps the session and the password when the sign-in gets a 503', async () => {
    const { api, phone } = await startSignedIn();
    api.handlers.signIn = () =>
      Promise.reject(new StandInError(503, 'unavailable'));
    const restarted = await phone.restart();

    const { error } = await fetchUnits(restarted);

    expect(error).toMatchObject({ status: 503 });
    expect(getSession(restarted)).not.toBeNull();
    expect(getSecureText(restarted)).toContain(PASSWORD);
  });

  it('clears the saved password when the server refuses it at launch', async () => {
    const { api, phone } = await startSignedIn();
    api.data.accounts[0].password = 'changed elsewhere';

    const restarted = await phone.restart();

    await waitForSessionEnd(restarted);
    expect(getSecureText(restarted)).not.toContain(PASSWORD);
  });

  it('stays signed out after a sign-out and a restart', async () => {
    const { phone } = await startSignedIn();
    await phone.runtime.sessionService.signOut();

    expect(getSession(await phone.restart())).toBeNull();
  });

  it('wipes the saved credentials as soon as it is turned off', async () => {
    const { phone } = await startSignedIn();

    await phone.runtime.sessionService.setRememberEnabled(false);

    expect(phone.getSecureValues()).toEqual({});
  });

  it('signs in and reports the error when secure storage fails', async () => {
    const api = await startTestApi();
    const phone = await startPhone(api);
    const error = new Error('Keystore unavailable');
    jest
      .spyOn(phone.services.secureStorage, 'setItem')
      .mockRejectedValue(error);

    await phone.signIn(addUser(api, 'manager'));

    expect(getSession(phone)).not.toBeNull();
    expect(phone.services.crashReporter.recordError).toHaveBeenCalledWith(
      error,
    );
  });
});

describe('with Remember me off', () => {
  it('saves no credentials', async () => {
    const { phone } = await startSignedIn({ isRememberEnabled: false });

    expect(phone.getSecureValues()).toEqual({});
  });

  it('drops the session and its company data at the next launch', async () => {
    const { phone } = await startSignedIn({ isRememberEnabled: false });

    const restarted = await phone.restart();

    expect(getSession(restarted)).toBeNull();
    expect(getStoredText(restarted)).not.toContain('Van 04');
  });

  it('remembers the running session once it is turned on', async () => {
    const { phone, user } = await startSignedIn({ isRememberEnabled: false });

    await phone.runtime.sessionService.setRememberEnabled(true);

    expect(getSession(await phone.restart()).user).toEqual(user);
  });
});

describe('ending a session', () => {
  it('revokes the token at sign-out', async () => {
    const { api, phone } = await startSignedIn();

    await phone.runtime.sessionService.signOut();

    await waitFor(() =>
      expect(api.getRequestInputs('signOut')).toHaveLength(1),
    );
  });

  it('wipes company data at an offline sign-out', async () => {
    const { phone } = await startSignedIn();
    await phone.runtime.flushStore();
    phone.setOnline(false);

    await phone.runtime.sessionService.signOut();

    expect(getCachedUnits(phone)).toBeUndefined();
    expect(getStoredText(phone)).not.toMatch(/Van 04|Veldmark/);
  });

  it('keeps the preferences', async () => {
    const { phone } = await startSignedIn();
    phone.runtime.store.dispatch(preferencesChanged({ theme: 'light' }));

    await phone.runtime.sessionService.signOut();

    expect(phone.runtime.store.getState().preferences.theme).toBe('light');
  });

  it('clears the saved password and company data on a 401', async () => {
    const { api, phone } = await startSignedIn();
    api.data.usersByToken.clear();

    await fetchUnits(phone);

    await waitForSessionEnd(phone);
    expect(getSecureText(phone)).not.toContain(PASSWORD);
    expect(getCachedUnits(phone)).toBeUndefined();
  });

  it('wipes company data but keeps the saved password on suspension', async () => {
    const { api, phone } = await startSignedIn();
    api.data.company.serviceStatus = 'suspended';

    await fetchUnits(phone);

    await waitForSessionEnd(phone);
    expect(getSecureText(phone)).toContain(PASSWORD);
    expect(getCachedUnits(phone)).toBeUndefined();
  });

  it('lets an onEnding listener send a request with the token', async () => {
    const { api, phone } = await startSignedIn();
    const { sessionService, httpClient } = phone.runtime;
    let response;
    sessionService.addListener({
      async onEnding() {
        response = await httpClient.sendRequest({ url: '/units' });
      },
    });

    await sessionService.signOut();

    expect(response).toEqual(api.data.units);
  });

  it('signs out although an onEnding listener rejects', async () => {
    const { phone } = await startSignedIn();
    const { sessionService } = phone.runtime;
    sessionService.addListener({
      onEnding: () => Promise.reject(new Error('Upload failed')),
    });

    await sessionService.signOut();

    expect(getSession(phone)).toBeNull();
  });
});
