import { HOUR_MS, MINUTE_MS } from '@crewlight/client-core/format/durations';
import {
  createPhoneOnShift,
  START_TIME_MS,
  USER_ID,
} from './support/simulated-phone';

it.each([
  { location: 'denied' },
  { location: 'undetermined' },
  { isLocationServiceEnabled: false },
])('does not start a shift with %j', async permissions => {
  const phone = await createPhoneOnShift({ permissions });

  expect(phone.getSnapshot()).toMatchObject({ state: 'offShift', shifts: [] });
});

it('turns location updates off while paused', async () => {
  const phone = await createPhoneOnShift();

  phone.getSession().setPaused(true);

  expect(phone.services.location.isWatching()).toBe(false);
});

it('stays paused across a restart', async () => {
  const phone = await createPhoneOnShift();
  phone.getSession().setPaused(true);

  phone.restartApp();
  await phone.advanceTime();

  expect(phone.getSnapshot().state).toBe('paused');
  expect(phone.services.location.isWatching()).toBe(false);
});

it('resumes after the app was killed, and reports the interruption', async () => {
  const phone = await createPhoneOnShift();
  jest.setSystemTime(START_TIME_MS + 30 * MINUTE_MS);

  phone.restartApp();
  await phone.advanceTime();

  expect(phone.services.location.isWatching()).toBe(true);
  expect(phone.getSnapshot().wasInterrupted).toBe(true);
});

it('schedules a reminder for the twelfth hour', async () => {
  const phone = await createPhoneOnShift();

  expect(phone.getNotifications().scheduledAlerts).toMatchObject([
    { title: 'Still working?', timeMs: START_TIME_MS + 12 * HOUR_MS },
  ]);
});

it('cancels the reminder when the shift ends', async () => {
  const phone = await createPhoneOnShift();

  phone.getSession().endShift();
  await phone.advanceTime();

  expect(phone.getNotifications().scheduledAlerts).toEqual([]);
});

describe('when a position arrives 17 hours into a shift', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneOnShift();
    jest.setSystemTime(START_TIME_MS + 17 * HOUR_MS);
    phone.emitPosition();
    await phone.advanceTime();
  });

  it('ends the shift at its sixteenth hour', () => {
    const [{ endedAt }] = phone.server.listShifts(USER_ID);
    expect(Date.parse(endedAt)).toBe(START_TIME_MS + 16 * HOUR_MS);
  });

  it('does not send the position', () => {
    expect(
      phone.server.requests.map(request => request.resource),
    ).not.toContain('fixes');
  });

  it('alerts the employee', () => {
    expect(phone.getNotifications().alerts).toMatchObject([
      { title: 'Your shift ended after 16 hours' },
    ]);
  });
});

it('stops location updates and removes the notice when the session ends', async () => {
  const phone = await createPhoneOnShift();

  phone.endSession();
  await phone.advanceTime();

  expect(phone.services.location.isWatching()).toBe(false);
  expect(phone.getNotifications()).toEqual({
    sharingNotice: null,
    alerts: [],
    scheduledAlerts: [],
  });
});
