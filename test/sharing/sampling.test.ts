import { MINUTE_MS, SECOND_MS } from '@crewlight/client-core/format/durations';
import { createPhoneOnShift, START_TIME_MS } from './support/simulated-phone';

const createOfflinePhone = () => createPhoneOnShift({ network: 'offline' });

it('records a still phone once a minute', async () => {
  const phone = await createOfflinePhone();

  for (let elapsedS = 0; elapsedS <= 180; elapsedS += 5) {
    phone.emitPosition();
    await phone.advanceTime(5 * SECOND_MS);
  }

  expect(phone.getSnapshot().queuedFixCount).toBe(4);
});

it.each([
  [99, 1],
  [101, 2],
])(
  'after %i m within a minute, has recorded %i fixes',
  async (distanceM, expectedFixCount) => {
    const phone = await createOfflinePhone();

    phone.emitPosition(0);
    phone.emitPosition(distanceM);

    expect(phone.getSnapshot().queuedFixCount).toBe(expectedFixCount);
  },
);

it('sends the readings and the battery level with a fix', async () => {
  const phone = await createPhoneOnShift();
  const readings = { accuracyM: 12, speedKmh: 30, headingDeg: 90 };
  phone.services.battery.setLevelPct(41);

  phone.emitPosition(0, readings);
  await phone.advanceTime();

  expect(phone.server.fixes).toMatchObject([{ ...readings, batteryPct: 41 }]);
});

it('discards a cached position from before the shift', async () => {
  const phone = await createOfflinePhone();

  phone.emitPosition(0, { measuredAtMs: START_TIME_MS - MINUTE_MS });

  expect(phone.getSnapshot().queuedFixCount).toBe(0);
});

it('records positions whose satellite time is behind the device clock', async () => {
  const phone = await createOfflinePhone();
  await phone.advanceTime(10 * SECOND_MS);

  phone.emitPosition(0, { measuredAtMs: Date.now() - 20 * MINUTE_MS });

  expect(phone.getSnapshot().queuedFixCount).toBe(1);
});

it('creates the watch again after a minute without a position', async () => {
  const phone = await createOfflinePhone();
  const watchPosition = jest.spyOn(phone.services.location, 'watchPosition');

  await phone.advanceTime(1.5 * MINUTE_MS);

  expect(watchPosition).toHaveBeenCalledTimes(1);
});

it('reports a lost signal after three minutes without a position', async () => {
  const phone = await createOfflinePhone();
  phone.emitPosition();

  await phone.advanceTime(3.5 * MINUTE_MS);

  expect(phone.getSnapshot().signalState).toBe('lost');
});
