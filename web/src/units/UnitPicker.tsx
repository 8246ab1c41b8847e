import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import type { Unit } from '@crewlight/client-core/api/generated-api';
import { EMPTY_UNIT_FILTER } from '@crewlight/client-core/units/unit-filter';
import {
  useFilteredUnitsReader,
  useUnitCountQuery,
} from '@crewlight/client-core/units/use-units';
import { Combobox, Input, InputBase, useCombobox } from '@mantine/core';
import { ChevronsUpDown } from 'lucide-react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnitSummary } from './UnitSummary';

const MAX_OPTION_COUNT = 50;

interface UnitPickerProps {
  label: string;
  isLabelHidden?: boolean;
  placeholder?: string;
  searchPlaceholder?: string;
  /** From `useUnit(unitId)`. */
  value: Unit | undefined;
  error?: string;
  isSelectable?: (unit: Unit) => boolean;
  onChange: (unitId: string) => void;
}

export function UnitPicker({
  label,
  isLabelHidden = false,
  placeholder,
  searchPlaceholder,
  value,
  error,
  isSelectable = () => true,
  onChange,
}: UnitPickerProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const unitCountQuery = useUnitCountQuery();
  const readUnits = useFilteredUnitsReader();
  const combobox = useCombobox({
    onDropdownOpen: () => combobox.focusSearchInput(),
    onDropdownClose: () => {
      combobox.focusTarget();
      setQuery('');
    },
  });
  const { dropdownOpened, selectFirstOption } = combobox;
  const units = dropdownOpened
    ? readUnits({ ...EMPTY_UNIT_FILTER, query }).filter(isSelectable)
    : [];
  const omittedCount = units.length - MAX_OPTION_COUNT;
  const searchLabel = searchPlaceholder ?? t('units.searchPlaceholder');

  useEffect(() => {
    selectFirstOption();
  }, [query, selectFirstOption]);

  return (
    <Combobox
      store={combobox}
      keepMounted={false}
      onOptionSubmit={unitId => {
        onChange(unitId);
        combobox.closeDropdown();
      }}
    >
      <Combobox.Target targetType="button">
        <InputBase
          component="button"
          type="button"
          label={isLabelHidden ? undefined : label}
          aria-label={
            value
              ? t('webConsole.unitPicker.selection', {
                  label,
                  name: value.name,
                })
              : label
          }
          error={error}
          pointer
          multiline
          styles={{ input: { minHeight: 56 } }}
          rightSection={<ChevronsUpDown size={18} />}
          rightSectionPointerEvents="none"
          onClick={() => combobox.toggleDropdown()}
        >
          {value ? (
            <UnitSummary unit={value} />
          ) : (
            <Input.Placeholder>
              {placeholder ?? t('history.chooseUnit')}
            </Input.Placeholder>
          )}
        </InputBase>
      </Combobox.Target>
      <Combobox.Dropdown style={{ overflow: 'hidden' }}>
        <Combobox.Search
          role="combobox"
          aria-expanded
          aria-label={searchLabel}
          placeholder={searchLabel}
          value={query}
          onChange={event => setQuery(event.currentTarget.value)}
        />
        <Combobox.Options
          aria-label={label}
          mah={340}
          style={{ overflowY: 'auto' }}
        >
          {units.slice(0, MAX_OPTION_COUNT).map(unit => (
            <Combobox.Option key={unit.id} value={unit.id} py="sm">
              <UnitSummary unit={unit} />
            </Combobox.Option>
          ))}
        </Combobox.Options>
        {units.length === 0 && (
          <Combobox.Empty py="lg">
            {unitCountQuery.error
              ? getFailureMessage(t, unitCountQuery.error)
              : t('units.noMatches.title')}
          </Combobox.Empty>
        )}
        {omittedCount > 0 && (
          <Combobox.Footer c="dimmed" fz="xs">
            {t('webConsole.unitPicker.omitted', { count: omittedCount })}
          </Combobox.Footer>
        )}
      </Combobox.Dropdown>
    </Combobox>
  );
}
