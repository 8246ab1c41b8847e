import { MINUTE_MS } from '@crewlight/client-core/format/durations';
import {
  createPhoneOnShift,
  createSimulatedPhone,
} from './support/simulated-phone';

async function createLockedPhone(permissions = {}) {
  const phone = await createPhoneOnShift({ permissions });
  phone.services.appState.setForeground(false);
  await phone.advanceTime();
  return phone;
}

it('keeps uploading in the background, under the notice', async () => {
  const phone = await createLockedPhone();

  phone.emitPosition();
  await phone.advanceTime();

  expect(phone.server.fixes).toHaveLength(1);
  expect(phone.getNotifications().sharingNotice.title).toBe(
    'Sharing your location',
  );
});

it.each([{ location: 'whileInUse' }, { canShowSharingNotice: false }])(
  'turns location updates off in the background with %j',
  async permissions => {
    const phone = await createLockedPhone(permissions);

    expect(phone.services.location.isWatching()).toBe(false);
  },
);

it('resumes foreground-only sharing when the app opens', async () => {
  const phone = await createLockedPhone({ location: 'whileInUse' });

  phone.services.appState.setForeground(true);

  expect(phone.services.location.isWatching()).toBe(true);
});

it('turns location updates off in the background when the system refuses the notice', async () => {
  const phone = createSimulatedPhone();
  const refusal = new Error('Foreground service not allowed');
  jest
    .spyOn(phone.services.notifications, 'showSharingNotice')
    .mockRejectedValue(refusal);
  phone.signIn();
  await phone.getSession().startShift();
  await phone.advanceTime();

  phone.services.appState.setForeground(false);

  expect(phone.services.location.isWatching()).toBe(false);
  expect(phone.takeReportedErrors()).toEqual([refusal]);
});

it('ends the shift from the Stop action of the notice', async () => {
  const phone = await createLockedPhone();

  phone.services.notifications.pressSharingNoticeStop();

  expect(phone.getSnapshot().state).toBe('offShift');
});

it('ends the shift from a Stop action that launched the app', async () => {
  const phone = await createLockedPhone();
  phone.userId = null;
  phone.restartApp({ isForeground: false });

  phone.services.notifications.pressSharingNoticeStop();
  phone.signIn();

  expect(phone.getSnapshot()).toMatchObject({
    state: 'offShift',
    shifts: [{ endedAt: expect.any(String) }],
  });
});

it('alerts instead of locating when a killed app starts in the background', async () => {
  const phone = await createLockedPhone();

  phone.restartApp({ isForeground: false });
  await phone.advanceTime();

  expect(phone.services.location.isWatching()).toBe(false);
  expect(phone.getNotifications().alerts).toMatchObject([
    { title: 'Sharing has stopped' },
  ]);
});

it('replaces the notice with an alert when the permission is withdrawn', async () => {
  const phone = await createLockedPhone();

  phone.services.permissions.setStatus({ location: 'denied' });
  phone.services.location.emitError();
  await phone.advanceTime();

  expect(phone.getNotifications()).toMatchObject({
    sharingNotice: null,
    alerts: [{ title: 'Sharing has stopped' }],
  });
});

it('records no fix in the background once the notice is blocked', async () => {
  const phone = await createLockedPhone();

  phone.services.permissions.setStatus({ canShowSharingNotice: false });
  phone.emitPosition();
  await phone.advanceTime();

  expect(phone.server.fixes).toEqual([]);
  expect(phone.getSnapshot().queuedFixCount).toBe(0);
});

describe('the check of the notice before a background fix', () => {
  it('records nothing when it fails', async () => {
    const phone = await createLockedPhone();
    const failure = new Error('Settings unavailable');
    jest
      .spyOn(phone.services.permissions, 'getStatus')
      .mockRejectedValueOnce(failure);

    phone.emitPosition();
    await phone.advanceTime();

    expect(phone.server.fixes).toEqual([]);
    expect(phone.takeReportedErrors()).toEqual([failure]);
  });

  it('records nothing when sharing is paused before it ends', async () => {
    const phone = await createLockedPhone();
    phone.setNetwork('offline');

    phone.emitPosition();
    phone.getSession().setPaused(true);
    await phone.advanceTime();

    expect(phone.getSnapshot().queuedFixCount).toBe(0);
  });

  it('records one fix when a second position arrives before it ends', async () => {
    const phone = await createLockedPhone();

    phone.emitPosition(0);
    phone.emitPosition(5);
    await phone.advanceTime();

    expect(phone.server.fixes).toHaveLength(1);
  });
});

describe('when location services are turned off', () => {
  let phone;

  beforeEach(async () => {
    phone = await createLockedPhone();
    phone.services.permissions.setStatus({ isLocationServiceEnabled: false });
    phone.services.location.emitError();
    await phone.advanceTime();
  });

  it('says in the notice that nothing is shared', () => {
    expect(phone.getNotifications().sharingNotice.title).toBe(
      'Not sharing: location is off',
    );
  });

  it('does not record under the outdated notice when its update fails', async () => {
    const refusal = new Error('Foreground service not allowed');
    jest
      .spyOn(phone.services.notifications, 'showSharingNotice')
      .mockRejectedValue(refusal);

    phone.services.permissions.setStatus({ isLocationServiceEnabled: true });
    await phone.advanceTime(MINUTE_MS);

    expect(phone.services.location.isWatching()).toBe(false);
    expect(phone.takeReportedErrors()).toEqual([refusal]);
  });

  it('resumes by itself once they are on again', async () => {
    phone.services.permissions.setStatus({ isLocationServiceEnabled: true });
    await phone.advanceTime(MINUTE_MS);

    expect(phone.services.location.isWatching()).toBe(true);
  });
});
