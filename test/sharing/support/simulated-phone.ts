import { createI18n } from '@crewlight/client-core/locales/i18n';
import { createFakeConnectivity } from '../../../dev/fakes/fake-connectivity';
import { createMemoryStorage } from '../../../dev/fakes/fake-storage';
import { createFakeSharingServices } from '../../../dev/fakes/sharing/fake-sharing-services';
import { createSharingEngine } from '../../../src/services/sharing/sharing-engine';
import { createSyncScheduler } from '../../../src/services/sync/sync-scheduler';
import {
  createFakeShiftServer,
  createRequestError,
} from '../../fakes/fake-shift-server';
import { addCleanup } from '../../support/cleanup';

export const START_TIME_MS = Date.parse('2027-01-12T08:00:00Z');
export const USER_ID = 'jonas';

const ONE_WAY_LATENCY_MS = 20;
const METERS_PER_LAT_DEGREE = 111_195;
const { t } = createI18n('en');

/** Runs the sharing engine on fake timers, against a fake server behind a network with latency. */
export function createSimulatedPhone() {
  jest.useFakeTimers({ now: START_TIME_MS });
  const reportedErrors = [];
  addCleanup(() => {
    jest.useRealTimers();
    expect(reportedErrors).toEqual([]);
  });

  let deviceClockErrorMs = 0;
  const keyValueStorage = createMemoryStorage();
  const server = createFakeShiftServer(() => Date.now() - deviceClockErrorMs);

  async function transmitPacket(signal, isLost) {
    await new Promise(resolve => setTimeout(resolve, ONE_WAY_LATENCY_MS));
    if (isLost || signal?.aborted) {
      throw createRequestError(null, 'unreachable');
    }
  }

  async function sendRequest(request) {
    const { userId, network } = phone;
    // An aborted request that was already sent still reaches the server.
    await transmitPacket(
      null,
      network === 'offline' || request.signal?.aborted,
    );
    if (network === 'refusesToken') {
      if (userId === phone.userId) {
        phone.endSession();
      }
      throw createRequestError(401, 'invalidToken');
    }
    const response = server.handleRequest(userId, request);
    await transmitPacket(request.signal, network === 'losesReplies');
    return response;
  }

  function launchProcess({ isForeground = true } = {}) {
    // clearAllTimers also rewinds the fake clock.
    const nowMs = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
    const services = {
      ...createFakeSharingServices(),
      keyValueStorage,
      connectivity: createFakeConnectivity(),
      crashReporter: { recordError: error => reportedErrors.push(error) },
    };
    services.appState.setForeground(isForeground);
    phone.services = services;
    phone.syncScheduler = createSyncScheduler(services);
    phone.engine = createSharingEngine({
      services,
      httpClient: { sendRequest },
      syncScheduler: phone.syncScheduler,
      t,
      getClockOffsetMs: () => 0,
    });
  }

  const phone = {
    server,
    services: null,
    syncScheduler: null,
    engine: null,
    userId: null,
    network: 'online',
    takeReportedErrors: () => reportedErrors.splice(0),
    getSnapshot: () => phone.engine.getSnapshot(),
    getSession: () => phone.engine.getSession(),
    getNotifications: () => phone.services.notifications.getState(),

    /** The default is long enough for pending uploads to finish. */
    advanceTime: (durationMs = 2_000) =>
      jest.advanceTimersByTimeAsync(durationMs),

    signIn(userId = USER_ID) {
      phone.userId = userId;
      phone.engine.attachUser(userId);
    },
    endSession() {
      phone.engine.detachUser();
      phone.userId = null;
    },
    /** `network` is online, offline, losesReplies or refusesToken. */
    setNetwork(network) {
      phone.network = network;
      phone.services.connectivity.setOnline(network !== 'offline');
    },
    changeDeviceClock(deltaMs) {
      deviceClockErrorMs += deltaMs;
      jest.setSystemTime(Date.now() + deltaMs);
    },
    /** Kills the process, with its requests in flight, and restores the session in a new one. */
    restartApp(options) {
      launchProcess(options);
      if (phone.userId) {
        phone.signIn(phone.userId);
      }
    },
    /** Reports a position `northM` meters north of a fixed origin. */
    emitPosition(northM = 0, overrides = {}) {
      phone.services.location.emitPosition({
        lat: 52 + northM / METERS_PER_LAT_DEGREE,
        lon: 7,
        ...overrides,
      });
    },
  };
  launchProcess();
  return phone;
}

export async function createPhoneOnShift({
  network = 'online',
  permissions = {},
} = {}) {
  const phone = createSimulatedPhone();
  phone.setNetwork(network);
  phone.services.permissions.setStatus(permissions);
  phone.signIn();
  await phone.getSession().startShift();
  await phone.advanceTime();
  return phone;
}
