import { HOUR_MS, MINUTE_MS } from '@crewlight/client-core/format/durations';
import {
  createPhoneOnShift,
  createSimulatedPhone,
  START_TIME_MS,
  USER_ID,
} from './support/simulated-phone';

const toShiftMinute = time =>
  Math.round((Date.parse(time) - START_TIME_MS) / MINUTE_MS);
const listFixMinutes = ({ server }) =>
  server.fixes.map(fix => toShiftMinute(fix.recordedAt));

async function recordFixesMinutely(phone, fixCount) {
  for (let index = 0; index < fixCount; index += 1) {
    phone.emitPosition();
    await phone.advanceTime(MINUTE_MS);
  }
}

/** Time passes on the phone and on the server, and no timer fires. */
function suspendApp(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

it.each([20, -20])(
  'corrects times on a phone whose clock is off by %i minutes',
  async errorMinutes => {
    const phone = createSimulatedPhone();
    phone.changeDeviceClock(errorMinutes * MINUTE_MS);
    phone.signIn();
    await phone.getSession().startShift();
    await phone.advanceTime(MINUTE_MS);

    phone.emitPosition();
    await phone.advanceTime();

    expect(Date.parse(phone.server.fixes[0].recordedAt)).toBe(
      START_TIME_MS + MINUTE_MS,
    );
  },
);

it('keeps fixes a minute apart when the device clock is set back', async () => {
  const phone = await createPhoneOnShift();
  phone.emitPosition();

  phone.changeDeviceClock(-HOUR_MS);
  phone.emitPosition();
  await phone.advanceTime(MINUTE_MS);
  phone.emitPosition();
  await phone.advanceTime();

  const [firstTimeMs, secondTimeMs] = phone.server.fixes.map(fix =>
    Date.parse(fix.recordedAt),
  );
  expect(secondTimeMs - firstTimeMs).toBe(MINUTE_MS);
});

it('keeps every fix at its true time when the clock is set forward', async () => {
  const phone = await createPhoneOnShift();
  await recordFixesMinutely(phone, 2);

  phone.changeDeviceClock(HOUR_MS);
  await recordFixesMinutely(phone, 2);

  expect(listFixMinutes(phone)).toEqual([0, 1, 2, 3]);
});

it('corrects two clock changes that were made offline', async () => {
  const phone = await createPhoneOnShift();
  phone.setNetwork('offline');
  await recordFixesMinutely(phone, 1);
  phone.changeDeviceClock(10 * MINUTE_MS);
  await recordFixesMinutely(phone, 2);
  phone.changeDeviceClock(HOUR_MS);
  await recordFixesMinutely(phone, 1);

  phone.setNetwork('online');
  await phone.advanceTime();

  expect(listFixMinutes(phone)).toEqual([0, 1, 2, 3]);
});

it('distinguishes a clock change from a suspension in the same offline period', async () => {
  const phone = await createPhoneOnShift();
  phone.setNetwork('offline');
  phone.changeDeviceClock(HOUR_MS);
  await recordFixesMinutely(phone, 1);
  suspendApp(2 * HOUR_MS);
  await recordFixesMinutely(phone, 1);

  phone.setNetwork('online');
  await phone.advanceTime();

  expect(listFixMinutes(phone)).toEqual([0, 121]);
});

it('keeps the length of a pause during which the clock was set back', async () => {
  const phone = await createPhoneOnShift();
  phone.getSession().setPaused(true);
  await phone.advanceTime();

  suspendApp(30 * MINUTE_MS);
  phone.changeDeviceClock(-HOUR_MS);
  phone.getSession().setPaused(false);
  await phone.advanceTime();

  const [{ pauses }] = phone.server.listShifts(USER_ID);
  expect(toShiftMinute(pauses[0].endedAt)).toBe(30);
});

it('stores a fix once when the clock changes between a lost reply and the retry', async () => {
  const phone = await createPhoneOnShift();
  phone.network = 'losesReplies';
  phone.emitPosition();
  await phone.advanceTime();

  phone.changeDeviceClock(HOUR_MS);
  phone.network = 'online';
  await phone.advanceTime(MINUTE_MS);

  expect(phone.getSnapshot().queuedFixCount).toBe(0);
  expect(listFixMinutes(phone)).toEqual([0]);
});

it('measures the offset again when the app was suspended during the request', async () => {
  const phone = createSimulatedPhone();
  phone.signIn();
  await phone.getSession().startShift();
  await phone.advanceTime(1);

  phone.changeDeviceClock(-20 * MINUTE_MS);
  suspendApp(HOUR_MS);
  await phone.advanceTime();
  await recordFixesMinutely(phone, 1);

  expect(listFixMinutes(phone)).toEqual([60]);
});

it('does not count a clock change toward the 16-hour limit', async () => {
  const phone = await createPhoneOnShift();
  phone.changeDeviceClock(10 * HOUR_MS);
  await recordFixesMinutely(phone, 1);

  suspendApp(8 * HOUR_MS);
  await recordFixesMinutely(phone, 1);

  expect(phone.getSnapshot().state).toBe('sharing');
});

it('moves the 12-hour reminder with the device clock', async () => {
  const phone = await createPhoneOnShift();

  phone.changeDeviceClock(HOUR_MS);
  await recordFixesMinutely(phone, 1);

  expect(phone.getNotifications().scheduledAlerts).toMatchObject([
    { timeMs: START_TIME_MS + 13 * HOUR_MS },
  ]);
});

it('ends the shift at its true time when the clock jumps past the 16-hour limit', async () => {
  const phone = await createPhoneOnShift();
  await recordFixesMinutely(phone, 3);
  phone.emitPosition();
  await phone.advanceTime();

  phone.changeDeviceClock(24 * HOUR_MS);
  await recordFixesMinutely(phone, 1);

  const [{ endedAt, automaticEndReason }] = phone.getSnapshot().shifts;
  expect(toShiftMinute(endedAt)).toBe(3);
  expect(automaticEndReason).toBe('clockChanged');
});
