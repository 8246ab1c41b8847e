import type { UnitFilter } from '@crewlight/client-core/units/unit-filter';

export interface UnitFilterProps {
  filter: UnitFilter;
  onFilterChange: (filter: UnitFilter) => void;
}
