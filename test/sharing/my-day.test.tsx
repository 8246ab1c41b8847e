import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AccessibilityInfo } from 'react-native';
import { addUser, startTestApi } from '../support/test-api';
import { startPhone } from '../support/test-phone';
import { pressButton, pressControl } from '../support/user-actions';
import { buildShift } from './support/shift-factories';

const LOCATION_OFF_HINT = 'Location off – enable in settings';

/** `arrange` runs before the sign-in. */
async function renderMyDay(arrange?) {
  const api = await startTestApi();
  const user = addUser(api, 'employee');
  const phone = await startPhone(api);
  const context = { api, user, phone, permissions: phone.services.permissions };
  arrange?.(context);
  await phone.signIn(user);
  await phone.render();
  await screen.findByText('Off shift');
  return context;
}

async function startFirstShift() {
  await pressButton('Start shift');
  await pressButton('Agree and start shift');
}

async function renderMyDayOnShift(arrange?) {
  const context = await renderMyDay(arrange);
  await startFirstShift();
  await screen.findByRole('heading', { name: 'Sharing your location' });
  return context;
}

async function stopShift() {
  await pressButton('Stop shift');
  await pressButton('Stop now');
}

describe('starting a shift', () => {
  it('shows the disclosure before any system prompt', async () => {
    const { permissions } = await renderMyDay(({ permissions }) =>
      permissions.resetPrompts([]),
    );

    await pressButton('Start shift');

    expect(await screen.findByText('Before you start')).toBeVisible();
    expect(permissions.requestedNames).toEqual([]);
  });

  it('stays off shift and shows the settings hint when the prompt is refused', async () => {
    await renderMyDay(({ permissions }) => permissions.resetPrompts([]));

    await startFirstShift();

    expect(await screen.findByText(LOCATION_OFF_HINT)).toBeVisible();
    expect(screen.getByText('Off shift')).toBeVisible();
  });

  it('removes the refusal when the next attempt starts the shift', async () => {
    const { permissions } = await renderMyDay(({ permissions }) =>
      permissions.resetPrompts([]),
    );
    await startFirstShift();
    await screen.findByText(/^Your shift did not start/);
    permissions.setStatus({ location: 'always' });

    await pressButton('Start shift');

    await screen.findByText('On shift');
    expect(screen.queryByText(/^Your shift did not start/)).toBeNull();
  });

  it('announces the start of sharing through VoiceOver', async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await renderMyDayOnShift();

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'Sharing your location',
      ),
    );
  });

  it('prompts again after a dismissed prompt', async () => {
    const { permissions } = await renderMyDay(({ permissions }) =>
      permissions.resetPrompts([]),
    );
    await startFirstShift();
    await screen.findByText(LOCATION_OFF_HINT);
    permissions.resetPrompts(['foregroundLocation']);
    permissions.setStatus({ location: 'denied' });

    await pressButton('Start shift');

    expect(await screen.findByText('On shift')).toBeVisible();
  });

  it('needs no disclosure and no network the second time', async () => {
    const { phone } = await renderMyDayOnShift();
    await stopShift();
    phone.setOnline(false);

    await pressButton('Start shift');

    expect(await screen.findByText('On shift')).toBeVisible();
  });

  it('asks to acknowledge a changed tracking notice', async () => {
    const { api } = await renderMyDayOnShift();
    await stopShift();
    api.data.trackingNotice = {
      text: 'Tracks are kept for 90 days.',
      version: 2,
      isAcknowledged: false,
    };

    await pressButton('Start shift');
    await screen.findByText('Tracks are kept for 90 days.');
    await pressButton('Agree and start shift');

    await waitFor(() =>
      expect(api.data.trackingNotice.isAcknowledged).toBe(true),
    );
  });
});

describe('during a shift', () => {
  it('pauses sharing with the switch', async () => {
    const { api } = await renderMyDayOnShift();

    await pressControl('switch', 'Share my location');

    expect(await screen.findByText('Sharing is paused')).toBeVisible();
    await waitFor(() =>
      expect(api.data.shifts).toMatchObject([{ pauses: [{ endedAt: null }] }]),
    );
  });

  it('counts the positions that wait while offline', async () => {
    const { phone } = await renderMyDayOnShift();
    phone.setOnline(false);

    phone.services.location.emitPosition({ lat: 52, lon: 7 });
    phone.services.location.emitPosition({ lat: 52.01, lon: 7 });

    expect(
      await screen.findByText('2 positions waiting to upload'),
    ).toBeVisible();
  });

  it('shows a banner on another screen, which leads back to My Day', async () => {
    await renderMyDayOnShift();
    await pressControl('tab', 'My History');

    await pressButton('Sharing your location');

    expect(await screen.findByRole('switch', { checked: true })).toBeVisible();
  });

  it.each([
    [{ location: 'denied' }, LOCATION_OFF_HINT, 'application'],
    [
      { isLocationServiceEnabled: false },
      LOCATION_OFF_HINT,
      'locationServices',
    ],
    [
      { location: 'whileInUse' },
      'Sharing only while the app is open',
      'application',
    ],
    [
      { canShowSharingNotice: false },
      'Sharing only while the app is open',
      'notifications',
    ],
    [
      { isLocationPrecise: false },
      'Your location is approximate',
      'application',
    ],
    [
      { areNotificationsEnabled: false },
      'Notifications are off',
      'notifications',
    ],
    [
      { isBatteryOptimized: true },
      'Battery saving can stop sharing',
      'batteryOptimization',
    ],
  ])(
    'explains %j and opens its settings page',
    async (changes, expectedText, expectedPage) => {
      const { phone, permissions } = await renderMyDayOnShift();

      permissions.setStatus(changes);
      phone.services.appState.setForeground(true);
      await pressButton(/^(Open settings|Fix)$/);

      expect(screen.getByText(expectedText)).toBeVisible();
      expect(permissions.openedPages).toEqual([expectedPage]);
    },
  );

  it('uploads the end of the shift before signing out', async () => {
    const { api, phone } = await renderMyDayOnShift();

    await phone.runtime.sessionService.signOut();

    expect(api.data.shifts).toMatchObject([{ endedAt: expect.any(String) }]);
  });
});

it('offers to end a shift that another phone left open', async () => {
  const { api } = await renderMyDay(({ api, user }) =>
    api.data.shifts.push(buildShift({ unitId: user.unitId, endedAt: null })),
  );

  await pressButton('End that shift');

  expect(await screen.findByText('Your shift has not started')).toBeVisible();
  expect(api.data.shifts).toMatchObject([{ endedAt: expect.any(String) }]);
});

it('names the assigned vehicle while off shift', async () => {
  await renderMyDay(({ api, user }) => {
    api.handlers.getOwnVehicle = () => ({
      assignment: {
        id: randomUUID(),
        unitId: randomUUID(),
        vehicleName: 'Van 04',
        userId: user.id,
        driverName: user.displayName,
        startedAt: new Date().toISOString(),
        endedAt: null,
      },
    });
  });

  expect(
    await screen.findByText('Your vehicle, Van 04, is tracked at all hours'),
  ).toBeVisible();
});
