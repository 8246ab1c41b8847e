import type { GeocodeResult } from '@crewlight/client-core/api/generated-api';
import { describeSearchResult } from '@crewlight/client-core/geo/address-text';
import { useAddressSearch } from '@crewlight/client-core/geo/use-address-search';
import { Combobox, Loader, Text, TextInput, useCombobox } from '@mantine/core';
import { Search } from 'lucide-react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { preventSubmitOnEnter } from '../components/form/prevent-submit';

interface AddressSearchProps {
  label: string;
  error?: string;
  autoFocus?: boolean;
  onSelect: (result: GeocodeResult) => void;
}

export function AddressSearch({ onSelect, ...inputProps }: AddressSearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { results, isSearching, message } = useAddressSearch(text);
  const combobox = useCombobox();
  const { selectFirstOption } = combobox;

  useEffect(() => {
    selectFirstOption();
  }, [results, selectFirstOption]);

  function handleOptionSubmit(index: string) {
    const result = results[Number(index)];
    if (result) {
      onSelect(result);
      setText('');
      combobox.closeDropdown();
    }
  }

  return (
    <Combobox store={combobox} onOptionSubmit={handleOptionSubmit}>
      <Combobox.Target withExpandedAttribute>
        <TextInput
          {...inputProps}
          role="combobox"
          placeholder={t('map.picker.searchPlaceholder')}
          value={text}
          leftSection={<Search size={18} />}
          rightSection={isSearching && <Loader size={16} />}
          onChange={event => {
            setText(event.currentTarget.value);
            combobox.openDropdown();
          }}
          onKeyDown={preventSubmitOnEnter}
          onBlur={() => combobox.closeDropdown()}
        />
      </Combobox.Target>
      <Combobox.Dropdown hidden={results.length === 0 && !message}>
        <Combobox.Options
          aria-label={inputProps.label}
          mah={280}
          style={{ overflowY: 'auto' }}
        >
          {results.map((result, index) => (
            <Combobox.Option key={index} value={String(index)}>
              <Text size="sm" fw={500}>
                {result.name}
              </Text>
              <Text size="xs" c="dimmed">
                {describeSearchResult(t, result)}
              </Text>
            </Combobox.Option>
          ))}
        </Combobox.Options>
        {message && <Combobox.Empty role="status">{message}</Combobox.Empty>}
      </Combobox.Dropdown>
    </Combobox>
  );
}
