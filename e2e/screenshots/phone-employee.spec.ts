import { createApiClient } from '../support/api-client';
import { clickButton } from '../support/user-actions';
import { phoneClient, phoneClientWithoutMap } from './support/phone-client';
import { defineScenes } from './support/scenes';

const GRANTED_PERMISSIONS = {
  location: 'always',
  isLocationPrecise: true,
  isLocationServiceEnabled: true,
  areNotificationsEnabled: true,
  canShowSharingNotice: true,
  isBatteryOptimized: false,
};

/** Returns a step that changes the system settings, then returns to the app. */
const setPermissions = changes => async page => {
  await page.getByRole('tab', { name: 'My Day' }).click();
  await page.evaluate(
    status => {
      const { permissions, appState } = window.previewServices;
      permissions.setStatus(status);
      appState.setForeground(true);
    },
    { ...GRANTED_PERMISSIONS, ...changes },
  );
};

/** The preview's position starts in the demo town, which a map extract does not contain. */
async function moveToLastFix(page) {
  const token = await page.evaluate(() =>
    window.previewRuntime.sessionService.getToken(),
  );
  const api = createApiClient(token);
  const { user } = await api.get('/auth/session');
  const { lastFix } = await api.get(`/units/${user.unitId}`);
  await page.evaluate(
    ({ lat, lon }) => window.previewServices.movement.setRoute([{ lat, lon }]),
    lastFix,
  );
}

/** The disclosure appears only before the employee's first shift. */
async function startShift(page) {
  await setPermissions({})(page);
  await moveToLastFix(page);
  await clickButton(page, 'Start shift');
  const acceptButton = page.getByRole('button', {
    name: 'Agree and start shift',
  });
  const stopButton = page.getByRole('button', { name: 'Stop shift' });
  await acceptButton.or(stopButton).waitFor();
  if (await acceptButton.isVisible()) {
    await acceptButton.click();
  }
  await page.getByText('Visible to your managers').waitFor();
}

defineScenes(phoneClient, 'jonas.weber', [
  { name: 'my-day', emptyPath: /tasks/ },
  { name: 'disclosure', steps: ['Start shift'], isStatic: true },
  {
    name: 'my-day-location-off',
    steps: [setPermissions({ location: 'denied' })],
    isStatic: true,
  },
  { name: 'my-day-sharing', steps: [startShift] },
  {
    name: 'my-day-paused',
    steps: [startShift, 'Share my location'],
    isStatic: true,
  },
  {
    name: 'my-day-foreground-only',
    steps: [startShift, setPermissions({ location: 'whileInUse' })],
    isStatic: true,
  },
  {
    name: 'my-day-advisories',
    steps: [
      startShift,
      setPermissions({
        areNotificationsEnabled: false,
        isBatteryOptimized: true,
      }),
    ],
    isStatic: true,
  },
  {
    name: 'stop-shift-sheet',
    steps: [startShift, 'Stop shift'],
    isStatic: true,
  },
]);

// The fleet simulator runs this employee's shift, as another phone would.
defineScenes(phoneClient, 'kwame.mensah', [
  { name: 'my-day-other-phone', isStatic: true },
]);

defineScenes(phoneClientWithoutMap, 'jonas.weber', [
  { name: 'my-history', steps: ['My History'], emptyPath: /shifts/ },
  {
    name: 'employee-conversation',
    steps: [startShift, 'Chats', 'Marta Roth'],
    isStatic: true,
  },
  { name: 'employee-settings', steps: ['Settings'], isStatic: true },
  { name: 'tracking-notice', steps: ['Settings', 'Tracking notice'] },
  {
    name: 'access-log',
    steps: ['Settings', 'Who viewed my location'],
    emptyPath: /access-events/,
  },
  { name: 'data-deletion', steps: ['Settings', 'Delete my data'] },
]);
