import {
  api as queryApi,
  type Role,
  type User,
} from '@crewlight/client-core/api/generated-api';
import { cleanupAsync, renderAsync } from '@testing-library/react-native';
import { App } from '../../App';
import type { ApiStandIn } from '../../dev/api-stand-in/api-stand-in';
import {
  createFakeSecureStorage,
  createMemoryStorage,
} from '../../dev/fakes/fake-storage';
import {
  createAppRuntime,
  type AppRuntime,
} from '../../src/services/app-runtime';
import { createFakeServices } from '../fakes/fake-services';
import { addCleanup } from './cleanup';
import { waitForPendingRequests } from './pending-requests';
import { addUser, PASSWORD, startTestApi } from './test-api';

/** Stops the runtime's sockets and timers, as the end of its process would. Sends no request. */
async function stopRuntime({ sessionService, store, flushStore }: AppRuntime) {
  await cleanupAsync();
  sessionService.handleSessionFailure({
    status: 401,
    code: 'invalidToken',
    message: 'Process ended',
  });
  await sessionService.signOut();
  store.dispatch(queryApi.util.resetApiState());
  await flushStore();
}

/** Ends the runtime's requests, which would otherwise start timers after its test. */
async function dropRequests({ store }: AppRuntime, api: ApiStandIn) {
  api.setReachable(false);
  await waitForPendingRequests();
  store.dispatch(queryApi.util.resetApiState());
}

/** Starts the app's runtime on fake services. Nothing is rendered until `render`. */
export async function startPhone(
  api: ApiStandIn,
  { storedValues = {}, secureValues = {}, isOnline = true } = {},
) {
  const secureMemory = createMemoryStorage(secureValues);
  const services = {
    ...createFakeServices(api.url),
    keyValueStorage: createMemoryStorage(storedValues),
    secureStorage: createFakeSecureStorage(secureMemory),
  };
  services.connectivity.setOnline(isOnline);
  const runtime = createAppRuntime(services);
  addCleanup(async () => {
    await stopRuntime(runtime);
    await dropRequests(runtime, api);
  });
  await runtime.ready;

  return {
    services,
    runtime,
    getSecureValues: secureMemory.getValues,
    render: () => renderAsync(<App runtime={runtime} />),
    signIn: ({ login }: User, { isRememberEnabled = true } = {}) =>
      runtime.sessionService.signIn(
        { login, password: PASSWORD },
        isRememberEnabled,
      ),

    setOnline(value: boolean) {
      api.setReachable(value);
      services.connectivity.setOnline(value);
    },

    /** Kills the app and returns a new, unrendered phone with the same storage. */
    async restart() {
      await runtime.flushStore();
      const deviceState = {
        storedValues: services.keyValueStorage.getValues(),
        secureValues: secureMemory.getValues(),
        isOnline: services.connectivity.isOnline(),
      };
      await stopRuntime(runtime);
      return startPhone(api, deviceState);
    },
  };
}

/** Renders the app's home screen for `user`. */
export async function renderSignedIn(api: ApiStandIn, user: User) {
  const phone = await startPhone(api);
  await phone.signIn(user);
  await phone.render();
  return phone;
}

/** Starts an API with one user of `role`, and renders the app's home screen for them. */
export async function renderAppAs(role: Role) {
  const api = await startTestApi();
  const user = addUser(api, role);
  return { api, user, phone: await renderSignedIn(api, user) };
}
