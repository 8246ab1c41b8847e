import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { useReverseGeocodeQuery, type Address } from '../api/generated-api';
import { formatCoordinates } from '../format/text';
import { formatAddress } from './address-text';
import { roundPoint, type Point } from './points';

interface AddressLookup {
  address: Address | null;
  /** The coordinates when the lookup fails. Null without a point and during the first lookup. */
  addressText: string | null;
  isLoading: boolean;
}

/** Looks up the address of `point`. While a moved point is looked up, the previous address stays. */
export function useAddress(point: Point | null | undefined): AddressLookup {
  const { t } = useTranslation();
  const { data, currentData, isError } = useReverseGeocodeQuery(
    point ? roundPoint(point) : skipToken,
  );
  if (!point) {
    return { address: null, addressText: null, isLoading: false };
  }
  const address = isError ? currentData : data;
  if (address) {
    const addressText = formatAddress(t, address);
    return { address, addressText, isLoading: false };
  }
  return {
    address: null,
    addressText: isError ? formatCoordinates(point) : null,
    isLoading: !isError,
  };
}
