import type { GeocodeResult } from '@crewlight/client-core/api/generated-api';
import { describeSearchResult } from '@crewlight/client-core/geo/address-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Row } from '../display/Row';
import { RowGroup } from '../display/RowGroup';

interface AddressListProps {
  results: readonly GeocodeResult[];
  onSelect: (result: GeocodeResult) => void;
}

/** Renders nothing without `results`. */
export function AddressList({ results, onSelect }: AddressListProps) {
  const { t } = useTranslation();
  if (results.length === 0) {
    return null;
  }
  return (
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
  );
}
