import type { TFunction } from 'i18next';
import type { Address } from '../api/generated-api';

/** Formats the address of a point without its settlement: "Markt 5" or "Near Markt". */
export function formatShortAddress(t: TFunction, address: Address): string {
  return address.precision === 'street'
    ? t('geo.nearStreet', { street: address.name })
    : address.name;
}

/** Formats the address of a point in the user's language. The server's `formattedAddress` is English. */
export function formatAddress(t: TFunction, address: Address): string {
  const name = formatShortAddress(t, address);
  const { settlement } = address;
  return settlement ? t('geo.nameInSettlement', { name, settlement }) : name;
}
