import {
  formatPhoneNumber,
  formatUnitIdentifier,
} from '../../src/units/unit-identifier';

it.each([
  ['+4915112345678', ['+49', '1511', '2345678']],
  ['+34612345678', ['+34', '612', '34', '56', '78']],
  ['+79161234567', ['+7', '916', '123', '45', '67']],
])('groups %s with no-break spaces', (phoneNumber, expectedGroups) => {
  expect(formatPhoneNumber(phoneNumber).split('\u00a0')).toEqual(
    expectedGroups,
  );
});

it('keeps a number whose country code is unknown', () => {
  expect(formatPhoneNumber('+99912345678')).toBe('+99912345678');
});

it("does not group a tracker's device id", () => {
  const tracker = { deviceId: '356938035643809', phoneNumber: null };

  expect(formatUnitIdentifier(tracker)).toBe('356938035643809');
});
