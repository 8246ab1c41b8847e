import { EMPTY_UNIT_FILTER } from '@crewlight/client-core/units/unit-filter';
import { useUnitCountQuery } from '@crewlight/client-core/units/use-units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSearchField } from '../inputs/ListSearchField';
import { StatusFilterChips } from './StatusFilterChips';
import { UnitList } from './UnitList';

/** A search field and status filters above the unit list. */
export function UnitBrowser({
  onUnitPress,
}: {
  onUnitPress: (unitId: string) => void;
}) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_UNIT_FILTER);
  const { data: unitCount = 0 } = useUnitCountQuery();
  return (
    <>
      <ListSearchField
        value={filter.query}
        onChangeText={query => setFilter({ ...filter, query })}
        placeholder={t('units.searchPlaceholder')}
      />
      {unitCount > 0 && (
        <StatusFilterChips filter={filter} onFilterChange={setFilter} />
      )}
      <UnitList
        filter={filter}
        onFilterChange={setFilter}
        onUnitPress={onUnitPress}
      />
    </>
  );
}
