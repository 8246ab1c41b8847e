import type { TFunction } from 'i18next';
import type { Address, GeocodeResult } from '../api/generated-api';
import { joinDetails } from '../format/text';

function appendSettlement(
  t: TFunction,
  name: string,
  settlement: string | null,
): string {
  return settlement ? t('geo.nameInSettlement', { name, settlement }) : name;
}

/** Formats the address of a point without its settlement: "Markt 5" or "Near Markt". */
export function formatShortAddress(t: TFunction, address: Address): string {
  return address.precision === 'street'
    ? t('geo.nearStreet', { street: address.name })
    : address.name;
}

/** Formats the address of a point in the user's language. The server's `formattedAddress` is English. */
export function formatAddress(t: TFunction, address: Address): string {
  return appendSettlement(
    t,
    formatShortAddress(t, address),
    address.settlement,
  );
}

/** Adds a typed house number that the map lacks to the result's texts, so that a task keeps it. */
export function includeUnmappedNumber(
  t: TFunction,
  result: GeocodeResult,
): GeocodeResult {
  const { name: street, unmappedHouseNumber: number, settlement } = result;
  if (!number) {
    return result;
  }
  const name = t('geo.streetWithNumber', { street, number });
  return {
    ...result,
    name,
    formattedAddress: appendSettlement(t, name, settlement),
  };
}

/** Returns the line under a search result's name. */
export function describeSearchResult(
  t: TFunction,
  result: GeocodeResult,
): string {
  return joinDetails(
    result.settlement,
    result.unmappedHouseNumber && t('geo.unmappedNumber'),
  );
}
