import { screen, waitFor } from '@testing-library/react-native';
import { StandInError } from '../../dev/api-stand-in/handler';
import { addUser, startTestApi } from '../support/test-api';
import { renderAppAs, renderSignedIn } from '../support/test-phone';
import { pressButton, pressControl } from '../support/user-actions';

const LEAVE_SWITCH_NAME = 'Someone leaves a site';

/** Opens an inbox that has one unread alert about `unitId`. */
async function openInbox() {
  const api = await startTestApi();
  const { unitId } = addUser(api, 'employee');
  api.data.alerts.push({
    id: '1',
    kind: 'lowBattery',
    occurredAt: new Date().toISOString(),
    isRead: false,
    unitId,
    unitName: 'Jonas Weber',
    geofenceName: null,
    taskId: null,
    taskTitle: null,
    batteryPct: 14,
  });
  await renderSignedIn(api, addUser(api, 'manager'));
  await pressButton('Alerts, 1 unread');
  return { api, unitId };
}

describe('the alert inbox', () => {
  it("opens an alert's unit and marks the alert as read", async () => {
    const { api, unitId } = await openInbox();

    await pressButton(/Phone battery is down to 14%/);

    await waitFor(() => {
      expect(api.getRequestInputs('getUnit')).toContain(unitId);
      expect(api.data.alerts).toMatchObject([{ isRead: true }]);
    });
  });

  it('empties the unread list with "Mark all as read"', async () => {
    await openInbox();
    await pressControl('radio', 'Unread');
    await screen.findByText('Phone battery is down to 14%');

    await pressButton('Mark all as read');

    expect(await screen.findByText('You are all caught up')).toBeOnTheScreen();
  });

  it('is not offered to an employee', async () => {
    await renderAppAs('employee');

    await pressControl('tab', /Chats/);

    await screen.findByRole('heading', { name: 'Chats' });
    expect(screen.queryByRole('button', { name: /Alerts/ })).toBeNull();
  });
});

describe('the alert settings', () => {
  it('save a switch', async () => {
    const { api } = await openInbox();
    await pressButton('Alert settings');

    await pressControl('switch', LEAVE_SWITCH_NAME);

    await waitFor(() => expect(api.data.alertSettings.geofenceLeft).toBe(true));
  });

  it('move a switch back when saving fails', async () => {
    const { api } = await openInbox();
    api.handlers.changeAlertSettings = () => {
      throw new StandInError(500, 'unknown');
    };
    await pressButton('Alert settings');

    await pressControl('switch', LEAVE_SWITCH_NAME);

    await screen.findByText(/Something went wrong/);
    expect(
      screen.getByRole('switch', { name: LEAVE_SWITCH_NAME }),
    ).not.toBeChecked();
  });
});
