import moment from 'moment';
import { GRANTED_PERMISSIONS } from '../../../dev/fakes/sharing/fake-permissions';
import { clickButton } from '../../support/user-actions';
import { createSessionApi } from './phone-steps';

/** Returns a step that changes the system settings, then returns to the app. */
export const setPermissions = changes => async page => {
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
  const api = await createSessionApi(page);
  const { user } = await api.get('/auth/session');
  const { lastFix } = await api.get(`/units/${user.unitId}`);
  await page.evaluate(
    ({ lat, lon }) => window.previewServices.movement.setRoute([{ lat, lon }]),
    lastFix,
  );
}

/** The disclosure appears only before the employee's first shift. */
export async function startShift(page) {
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

/** Returns a step that shows a shift of `ageHours`, in a state that takes hours to arise. */
export const simulateShift =
  ({ ageHours = 2.7, automaticEndReason = null, ...snapshotChanges }) =>
  async page => {
    await startShift(page);
    await page.getByText('All positions uploaded').waitFor();
    const shiftChanges = {
      startedAt: moment().subtract(ageHours, 'hours').toISOString(),
      endedAt: automaticEndReason && moment().toISOString(),
      automaticEndReason,
    };
    await page.evaluate(
      changes => {
        const snapshot = window.previewRuntime.sharing.getSnapshot();
        window.overriddenSnapshot = {
          ...snapshot,
          ...changes.snapshot,
          shifts: [{ ...snapshot.shifts.at(-1), ...changes.shift }],
        };
        // Makes the engine notify its subscribers.
        window.previewServices.appState.setForeground(true);
      },
      { snapshot: snapshotChanges, shift: shiftChanges },
    );
  };

export const simulateEndedShift = automaticEndReason =>
  simulateShift({ automaticEndReason, state: 'offShift', recentFixes: [] });
