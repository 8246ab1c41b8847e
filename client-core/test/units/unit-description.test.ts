import { buildUnit } from '../../../dev/api-stand-in/factories';
import { describeUnit } from '../../src/units/unit-description';
import { textContext } from '../support/text-context';
import { buildLocatedUnit } from '../support/unit-factories';

const context = { ...textContext, nowMs: Date.parse('2027-01-12T10:42:00Z') };
const SHIFT = { shiftId: 'shift', shiftStartedAt: '2027-01-12T08:00:00.000Z' };

it.each([
  ['On shift since 08:00', { sharing: { ...SHIFT, state: 'onShift' } }],
  ['Paused', { sharing: { ...SHIFT, state: 'paused' } }],
  [
    'Off shift',
    { sharing: { state: 'offShift', shiftId: null, shiftStartedAt: null } },
  ],
  ['Waiting for consent', { consentState: 'pending' }],
  ['Consent withdrawn', { consentState: 'withdrawn' }],
  [null, { consentState: 'granted' }],
])('returns the sharing label %p for %j', (expectedLabel, overrides) => {
  expect(describeUnit(buildUnit(overrides), context).sharingLabel).toBe(
    expectedLabel,
  );
});

it.each([
  ['2027-01-12T10:41:30Z', 'Last seen just now'],
  ['2027-01-12T10:38:00Z', 'Last seen 4 min ago'],
])('describes a fix of %s as %p', (recordedAt, expectedLabel) => {
  expect(
    describeUnit(buildLocatedUnit({}, { recordedAt }), context).lastSeenLabel,
  ).toBe(expectedLabel);
});

it('says that a unit without a fix never reported', () => {
  expect(describeUnit(buildUnit(), context).ageLabel).toBe('Never reported');
});

it('omits the last speed of an offline unit', () => {
  const unit = buildLocatedUnit({ status: 'offline' }, { speedKmh: 50 });

  expect(describeUnit(unit, context).speedLabel).toBeNull();
});

it.each([
  [19, true],
  [20, false],
  [null, false],
])('reports a battery of %p percent as low: %p', (batteryPct, expected) => {
  expect(
    describeUnit(buildLocatedUnit({}, { batteryPct }), context).isBatteryLow,
  ).toBe(expected);
});
