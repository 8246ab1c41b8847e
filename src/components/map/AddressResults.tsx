import type { GeocodeResult } from '@crewlight/client-core/api/generated-api';
import { describeSearchResult } from '@crewlight/client-core/geo/address-text';
import { useAddressSearch } from '@crewlight/client-core/geo/use-address-search';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Row } from '../display/Row';
import { RowGroup } from '../display/RowGroup';
import { Text } from '../display/Text';
import { Spinner } from '../feedback/Spinner';
import { ScrollContent } from '../layout/ScrollContent';

interface AddressResultsProps {
  query: string;
  onSelect: (result: GeocodeResult) => void;
}

export function AddressResults({ query, onSelect }: AddressResultsProps) {
  const { t } = useTranslation();
  const { results, isSearching, message } = useAddressSearch(query);
  return (
    <ScrollContent>
      {results.length > 0 && (
        <RowGroup>
          {results.map(result => (
            <Row
              key={`${result.name}:${result.lat}:${result.lon}`}
              icon={MapPin}
              title={result.name}
              subtitle={describeSearchResult(t, result)}
              hasChevron={false}
              onPress={() => onSelect(result)}
            />
          ))}
        </RowGroup>
      )}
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
