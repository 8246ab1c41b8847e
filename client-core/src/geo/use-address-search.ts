import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureMessage } from '../api/failure-message';
import { useGeocodeQuery, type GeocodeResult } from '../api/generated-api';
import { useDebouncedValue } from '../hooks/use-debounced-value';
import { includeUnmappedNumber } from './address-text';

const DEBOUNCE_DELAY_MS = 250;
const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;

interface AddressSearch {
  /** The previous results stay while `isSearching`. */
  results: GeocodeResult[];
  isSearching: boolean;
  /** Tells the user why a finished search has no results. */
  message: string | null;
  /** True when `message` describes a failed request. */
  isError?: boolean;
}

/** Searches for an address or pasted coordinates once `text` stops changing. */
export function useAddressSearch(text: string): AddressSearch {
  const { t } = useTranslation();
  const query = text.trim().slice(0, MAX_QUERY_LENGTH);
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);
  const isEnabled = debouncedQuery.length >= MIN_QUERY_LENGTH;
  const { data, error, isFetching } = useGeocodeQuery(
    isEnabled ? debouncedQuery : skipToken,
  );
  const matches = useMemo(
    () => data?.map(result => includeUnmappedNumber(t, result)),
    [data, t],
  );

  if (query.length < MIN_QUERY_LENGTH) {
    return { results: [], isSearching: false, message: null };
  }
  const results = isEnabled && !error && matches ? matches : [];
  if (query !== debouncedQuery || isFetching) {
    return { results, isSearching: true, message: null };
  }
  const emptyMessage = error ? getFailureMessage(t, error) : t('geo.noResults');
  return {
    results,
    isSearching: false,
    message: results.length === 0 ? emptyMessage : null,
    isError: error !== undefined,
  };
}
