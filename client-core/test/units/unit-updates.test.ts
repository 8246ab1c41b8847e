import { MINUTE_MS } from '../../src/format/durations';
import { clockOffsetMeasured } from '../../src/realtime/connection-slice';
import { selectUnit } from '../../src/units/unit-selectors';
import {
  applyFix,
  buildLocatedUnit,
  getOffsetPoint,
} from '../support/unit-factories';
import { createUnitStore } from '../support/unit-store';

let unit;
let otherUnit;
let store;

const getCachedUnit = ({ id }) => selectUnit(store.getState(), id);
const archiveUnit = ({ version, ...fields }) => ({
  ...fields,
  version: version + 1,
  archivedAt: new Date().toISOString(),
});

beforeEach(async () => {
  jest.useFakeTimers();
  unit = buildLocatedUnit();
  otherUnit = buildLocatedUnit({ name: 'Van 07' });
  store = await createUnitStore([unit, otherUnit]);
});
afterEach(() => jest.useRealTimers());

it('moves a unit to the position in its update', () => {
  const movedUnit = applyFix(unit, getOffsetPoint(500));

  store.receiveUpdates(movedUnit);

  expect(getCachedUnit(unit)).toEqual(movedUnit);
});

it('keeps the identity of the units that an update does not name', () => {
  const cachedOtherUnit = getCachedUnit(otherUnit);

  store.receiveUpdates(applyFix(unit));

  expect(getCachedUnit(otherUnit)).toBe(cachedOtherUnit);
});

it('discards an update that is older than the cached unit', () => {
  const olderUpdate = applyFix(unit, getOffsetPoint(100));
  const newerUpdate = applyFix(olderUpdate, getOffsetPoint(200));
  store.receiveUpdates(newerUpdate);

  store.receiveUpdates(olderUpdate);

  expect(getCachedUnit(unit)).toEqual(newerUpdate);
});

it('keeps the newest of two reordered updates in one batch', () => {
  const olderUpdate = applyFix(unit, getOffsetPoint(100));
  const newerUpdate = applyFix(olderUpdate, getOffsetPoint(200));

  store.receiveUpdates(newerUpdate, olderUpdate);

  expect(getCachedUnit(unit)).toEqual(newerUpdate);
});

it('adds a unit that the list does not have', () => {
  const newUnit = buildLocatedUnit({ name: 'Van 11' });

  store.receiveUpdates(newUnit);

  expect(getCachedUnit(newUnit)).toEqual(newUnit);
});

it('removes an archived unit', () => {
  store.receiveUpdates(archiveUnit(unit));

  expect(getCachedUnit(unit)).toBeUndefined();
});

it('does not restore an archived unit from a late update', () => {
  store.receiveUpdates(archiveUnit(unit));

  store.receiveUpdates(unit);

  expect(getCachedUnit(unit)).toBeUndefined();
});

it('keeps an update that arrives while an older list is in flight', async () => {
  const movedUnit = applyFix(unit, getOffsetPoint(500));
  const sendResponse = store.startRefetch();
  store.receiveUpdates(movedUnit);

  await sendResponse([unit, otherUnit]);

  expect(getCachedUnit(unit)).toEqual(movedUnit);
});

it('keeps the status of a unit whose last fix is 9 minutes old', () => {
  jest.advanceTimersByTime(9 * MINUTE_MS);

  expect(getCachedUnit(unit).status).toBe('stopped');
});

it('turns a unit offline when its last fix is 11 minutes old', () => {
  jest.advanceTimersByTime(11 * MINUTE_MS);

  expect(getCachedUnit(unit).status).toBe('offline');
});

it("compares offlineAt with the server's clock when the device's is 20 minutes ahead", () => {
  store.dispatch(clockOffsetMeasured(-20 * MINUTE_MS));

  jest.advanceTimersByTime(21 * MINUTE_MS);

  expect(getCachedUnit(unit).status).toBe('stopped');
});
