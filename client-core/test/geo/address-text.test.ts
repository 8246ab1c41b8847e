import { formatAddress, formatShortAddress } from '../../src/geo/address-text';
import { createI18n } from '../../src/locales/i18n';

const { t } = createI18n('en');

const HOUSE = {
  formattedAddress: 'Markt 5, Aachen',
  precision: 'house',
  name: 'Markt 5',
  settlement: 'Aachen',
} as const;

describe('formatAddress', () => {
  it('adds the settlement to a house', () => {
    expect(formatAddress(t, HOUSE)).toBe('Markt 5, Aachen');
  });

  it('omits an unknown settlement', () => {
    expect(formatAddress(t, { ...HOUSE, settlement: null })).toBe('Markt 5');
  });

  it('marks a street without a house as approximate', () => {
    const street = { ...HOUSE, precision: 'street', name: 'Markt' } as const;

    expect(formatAddress(t, street)).toBe('Near Markt, Aachen');
  });
});

describe('formatShortAddress', () => {
  it('omits the settlement', () => {
    expect(formatShortAddress(t, HOUSE)).toBe('Markt 5');
  });
});
