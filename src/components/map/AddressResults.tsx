import type { GeocodeResult } from '@crewlight/client-core/api/generated-api';
import { useAddressSearch } from '@crewlight/client-core/geo/use-address-search';
import { Text } from '../display/Text';
import { Spinner } from '../feedback/Spinner';
import { ScrollContent } from '../layout/ScrollContent';
import { AddressList } from './AddressList';

interface AddressResultsProps {
  query: string;
  onSelect: (result: GeocodeResult) => void;
}

export function AddressResults({ query, onSelect }: AddressResultsProps) {
  const { results, isSearching, message } = useAddressSearch(query);
  return (
    <ScrollContent>
      <AddressList results={results} onSelect={onSelect} />
      {isSearching && results.length === 0 && <Spinner />}
      {message ? (
        <Text
          variant="label"
          color="textSecondary"
          align="center"
          aria-live="polite"
        >
          {message}
        </Text>
      ) : null}
    </ScrollContent>
  );
}
