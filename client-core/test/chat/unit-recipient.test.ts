import { buildUnit } from '../../../dev/api-stand-in/factories';
import {
  getCallNumber,
  getUnavailableReason,
  getUnitRecipientId,
} from '../../src/chat/unit-recipient';

const driver = { userId: 'driver-id', displayName: 'Deniz Kaya' };

describe('the recipient of a unit', () => {
  it("is a vehicle's driver", () => {
    const unit = buildUnit({
      kind: 'vehicle',
      source: 'tracker',
      userId: null,
      driver,
    });

    expect(getUnitRecipientId(unit)).toBe('driver-id');
  });

  it.each([
    ['noDriver', { kind: 'vehicle', source: 'tracker' }],
    ['basicPhone', { kind: 'employee', source: 'network' }],
    ['tracker', { kind: 'employee', source: 'tracker' }],
    ['deactivated', { kind: 'employee', source: 'app' }],
    [
      'removed',
      { kind: 'vehicle', driver, archivedAt: '2027-01-12T10:00:00Z' },
    ],
  ] as const)('is missing with the reason %s', (expectedReason, overrides) => {
    const unit = buildUnit({ userId: null, ...overrides });

    expect(getUnavailableReason(unit)).toBe(expectedReason);
  });
});

describe('getCallNumber', () => {
  const basicPhone = buildUnit({
    source: 'network',
    phoneNumber: '+4915112345678',
  });

  it("returns a basic phone's number", () => {
    expect(getCallNumber(basicPhone)).toBe('+4915112345678');
  });

  it('returns null when a driver gets the messages', () => {
    expect(getCallNumber({ ...basicPhone, driver })).toBeNull();
  });
});
