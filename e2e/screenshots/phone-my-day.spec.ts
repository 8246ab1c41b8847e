import {
  dispatchAction,
  phoneClient,
  phoneClientWithoutMap,
} from './support/phone-client';
import {
  setPermissions,
  simulateEndedShift,
  simulateShift,
  startShift,
} from './support/phone-shift-steps';
import { findOpenTask } from './support/phone-steps';
import { replaceResponse } from './support/response-states';
import { defineScenes } from './support/scenes';
import { toScrolledScenes, toStaticScenes } from './support/phone-scenes';

const changeNotice = replaceResponse('/company/tracking-notice', {
  text: 'From next month, we also use your arrival times to update customers.',
  version: 99,
  isAcknowledged: false,
});

async function simulateCancellation(page) {
  const { id } = await findOpenTask(page, 'Replace boiler valve');
  await dispatchAction(page, 'tasks/cancellationReceived', id);
}

defineScenes(phoneClient, 'jonas.weber', [
  { name: 'my-day', emptyPath: /tasks/ },
  ...toStaticScenes({
    disclosure: ['Start shift'],
    'my-day-location-off': [setPermissions({ location: 'denied' })],
  }),
  { name: 'my-day-sharing', steps: [startShift], states: ['offline', 'long'] },
  ...toScrolledScenes({ 'my-day-end': [simulateShift({})] }),
]);

defineScenes(
  phoneClientWithoutMap,
  'jonas.weber',
  toStaticScenes({
    'my-day-paused': [startShift, 'Share my location'],
    'my-day-foreground-only': [
      startShift,
      setPermissions({ location: 'whileInUse' }),
    ],
    'my-day-location-withdrawn': [
      startShift,
      setPermissions({ location: 'denied' }),
    ],
    'my-day-location-services-off': [
      setPermissions({ isLocationServiceEnabled: false }),
    ],
    'my-day-limits': [
      startShift,
      setPermissions({ canShowSharingNotice: false, isLocationPrecise: false }),
    ],
    'my-day-advisories': [
      startShift,
      setPermissions({
        areNotificationsEnabled: false,
        isBatteryOptimized: true,
      }),
    ],
    'my-day-long-shift': [simulateShift({ ageHours: 12.5 })],
    'my-day-no-signal': [simulateShift({ signalState: 'lost' })],
    'my-day-interrupted': [simulateShift({ wasInterrupted: true })],
    'my-day-queue-overflow': [
      simulateShift({
        queuedFixCount: 5_000,
        droppedFixCount: 40,
        hasUploadFailed: true,
      }),
    ],
    'my-day-time-limit': [simulateEndedShift('timeLimit')],
    'my-day-ended-by-server': [simulateEndedShift('endedByServer')],
    'my-day-clock-changed': [simulateEndedShift('clockChanged')],
    'stop-shift-sheet': [startShift, 'Stop shift'],
    'disclosure-changed': [
      startShift,
      phoneClient.cleanUp,
      changeNotice,
      'Start shift',
    ],
    'start-refused-toast': [
      setPermissions({ location: 'denied' }),
      'Start shift',
    ],
    'my-day-task-cancelled': [startShift, simulateCancellation],
  }),
);

// The fleet simulator runs this employee's shift, as another phone would.
defineScenes(
  phoneClientWithoutMap,
  'kwame.mensah',
  toStaticScenes({ 'my-day-other-phone': [] }),
);
