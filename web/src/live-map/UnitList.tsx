import { EMPTY_UNIT_FILTER } from '@crewlight/client-core/units/unit-filter';
import { useFilteredUnitIds } from '@crewlight/client-core/units/use-units';
import { Button } from '@mantine/core';
import { SearchX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { VirtualListbox } from '../components/VirtualListbox';
import { AddressMatches } from './AddressMatches';
import type { UnitFilterProps } from './unit-filter-props';
import { UnitRow } from './UnitRow';
import { useMapSelection } from './use-map-selection';

/** Lists the matching units or, when there is none, the addresses that match the search text. */
export function UnitList({ filter, onFilterChange }: UnitFilterProps) {
  const { t } = useTranslation();
  const unitIds = useFilteredUnitIds(filter);
  const { unitId: selectedId, selectUnit, selectAddress } = useMapSelection();

  if (unitIds.length === 0) {
    const emptyState = (
      <EmptyState
        icon={SearchX}
        title={t('units.noMatches.title')}
        description={t('units.noMatches.description')}
        action={
          <Button
            variant="default"
            onClick={() => onFilterChange(EMPTY_UNIT_FILTER)}
          >
            {t('units.noMatches.clear')}
          </Button>
        }
      />
    );
    return (
      <AddressMatches
        query={filter.query}
        emptyState={emptyState}
        onSelect={result => {
          onFilterChange({ ...filter, query: '' });
          selectAddress(result);
        }}
      />
    );
  }
  return (
    <VirtualListbox
      label={t('units.title')}
      items={unitIds}
      getKey={String}
      estimatedRowHeight={60}
      selectedIndex={selectedId ? unitIds.indexOf(selectedId) : -1}
      onSelect={selectUnit}
      renderItem={unitId => <UnitRow unitId={unitId} />}
    />
  );
}
