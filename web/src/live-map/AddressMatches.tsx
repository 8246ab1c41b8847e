import type { GeocodeResult } from '@crewlight/client-core/api/generated-api';
import { describeSearchResult } from '@crewlight/client-core/geo/address-text';
import { useAddressSearch } from '@crewlight/client-core/geo/use-address-search';
import { Box, Group } from '@mantine/core';
import { MapPin, MapPinOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../components/Avatar';
import { ListSkeleton } from '../components/ListSkeleton';
import { Notice } from '../components/Notice';
import { TwoLineText } from '../components/TwoLineText';
import { VirtualListbox } from '../components/VirtualListbox';

const getResultKey = ({ name, lat, lon }: GeocodeResult) =>
  `${name}:${lat}:${lon}`;

interface AddressMatchesProps {
  query: string;
  emptyState: ReactNode;
  onSelect: (result: GeocodeResult) => void;
}

export function AddressMatches({
  query,
  emptyState,
  onSelect,
}: AddressMatchesProps) {
  const { t } = useTranslation();
  const { results, isSearching, isError, message } = useAddressSearch(query);
  if (isError && message) {
    return (
      <>
        <Box px="lg">
          <Notice icon={MapPinOff} color="warning" message={message} />
        </Box>
        {emptyState}
      </>
    );
  }
  if (results.length === 0) {
    return isSearching ? <ListSkeleton /> : emptyState;
  }
  return (
    <VirtualListbox
      label={t('geo.places')}
      items={results}
      getKey={getResultKey}
      estimatedRowHeight={60}
      selectedIndex={-1}
      onSelect={onSelect}
      getHeading={result =>
        result === results[0] ? t('geo.places') : undefined
      }
      renderItem={result => (
        <Group wrap="nowrap" mih={60}>
          <Avatar name={result.name} icon={MapPin} />
          <TwoLineText
            title={result.name}
            subtitle={describeSearchResult(t, result)}
          />
        </Group>
      )}
    />
  );
}
