import type { Point } from '@crewlight/client-core/geo/points';
import { useAddressSearch } from '@crewlight/client-core/geo/use-address-search';
import type { GeofenceForm } from '@crewlight/client-core/geofences/use-geofence-form';
import { Autocomplete, Loader } from '@mantine/core';
import { Search } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { preventSubmitOnEnter } from '../../components/form/prevent-submit';
import { useFieldProps } from '../../components/form/use-field-props';

interface AddressFieldProps {
  geofenceForm: GeofenceForm;
  onSelect: (point: Point) => void;
}

/** An address that the map does not know is kept as text. */
export function AddressField({
  geofenceForm: { form, rules, defaultAddress },
  onSelect,
}: AddressFieldProps) {
  const { t } = useTranslation();
  const fieldProps = useFieldProps({
    control: form.control,
    name: 'address',
    rules: rules.address,
  });
  const { results, isSearching } = useAddressSearch(fieldProps.value);
  const resultsByAddress = new Map(
    results.map(result => [result.formattedAddress, result]),
  );

  function handleOptionSubmit(address: string) {
    const result = resultsByAddress.get(address);
    if (result) {
      onSelect({ lat: result.lat, lon: result.lon });
    }
  }

  return (
    <Autocomplete
      {...fieldProps}
      label={t('geofences.editor.address')}
      placeholder={defaultAddress ?? t('geofences.editor.addressPlaceholder')}
      leftSection={isSearching ? <Loader size={16} /> : <Search size={18} />}
      data={[...resultsByAddress.keys()]}
      // The server's matches tolerate typos, which the default filter would drop.
      filter={({ options }) => options}
      onOptionSubmit={handleOptionSubmit}
      onKeyDown={preventSubmitOnEnter}
    />
  );
}
