import { buildUnit } from '../../../dev/api-stand-in/factories';
import { EMPTY_UNIT_FILTER } from '../../src/units/unit-filter';
import {
  selectFilteredUnits,
  selectStatusCounts,
  selectUnmappedUnitIds,
} from '../../src/units/unit-selectors';
import { buildLocatedUnit } from '../support/unit-factories';
import { createUnitStore } from '../support/unit-store';

const unreportedUnit = buildUnit({
  name: 'Van 10',
  deviceId: '356938035643802',
});
const approximateUnit = buildLocatedUnit(
  { name: 'Ömer Çelik', phoneNumber: '+4915112345678' },
  { accuracyM: 800, isDrawn: false },
);
const drivenUnit = buildLocatedUnit({
  name: 'Van 2',
  status: 'moving',
  driver: { userId: 'driver', displayName: 'Lena Hoffmann' },
});

let store;

function findNames(filter) {
  return selectFilteredUnits(store.getState(), {
    ...EMPTY_UNIT_FILTER,
    ...filter,
  }).map(({ name }) => name);
}

beforeEach(async () => {
  jest.useFakeTimers();
  store = await createUnitStore([unreportedUnit, drivenUnit, approximateUnit]);
});
afterEach(() => jest.useRealTimers());

it('sorts by name without accents, and numbers by value', () => {
  expect(findNames({})).toEqual(['Ömer Çelik', 'Van 2', 'Van 10']);
});

it.each([
  ['in another case and without accents', ' OMER ', ['Ömer Çelik']],
  ['by words in any order', 'cel ome', ['Ömer Çelik']],
  ["by its driver's name", 'hoffmann', ['Van 2']],
  ['by part of its device id', '43802', ['Van 10']],
  ['by a phone number with spaces', '151 1234', ['Ömer Çelik']],
  ['by name alone when a number is short', '2', ['Van 2']],
])('finds a unit %s', (_description, query, expectedNames) => {
  expect(findNames({ query })).toEqual(expectedNames);
});

it('finds a unit by its new name after a rename', () => {
  findNames({ query: 'crane' });

  store.receiveUpdates({
    ...drivenUnit,
    name: 'Crane',
    version: drivenUnit.version + 1,
  });

  expect(findNames({ query: 'crane' })).toEqual(['Crane']);
});

it('keeps the units of every selected status', () => {
  expect(findNames({ statuses: ['moving', 'noFix'] })).toEqual([
    'Van 2',
    'Van 10',
  ]);
});

it('counts the search results of unselected statuses too', () => {
  const counts = selectStatusCounts(store.getState(), {
    ...EMPTY_UNIT_FILTER,
    query: 'van',
    statuses: ['moving'],
  });

  expect(counts).toEqual({ moving: 1, stopped: 0, offline: 0, noFix: 1 });
});

it('lists the units with no fix, or only an approximate one, as unmapped', () => {
  expect(selectUnmappedUnitIds(store.getState(), EMPTY_UNIT_FILTER)).toEqual([
    approximateUnit.id,
    unreportedUnit.id,
  ]);
});
