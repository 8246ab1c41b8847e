import { useUnitCountQuery } from '@crewlight/client-core/units/use-units';
import { useDeferredValue } from 'react';
import { BaseMap } from '../map/BaseMap';
import { MapSkeleton } from '../map/MapSkeleton';
import { UnitDetailPanel } from './detail/UnitDetailPanel';
import { LiveMap } from './LiveMap';
import { UnitListPanel } from './UnitListPanel';
import { useMapSelection } from './use-map-selection';
import { useUrlUnitFilter } from './use-url-unit-filter';

export function LiveMapPage() {
  const [filter, setFilter] = useUrlUnitFilter();
  // A keystroke updates the list first, and the markers after it.
  const mapFilter = useDeferredValue(filter);
  const { unitId } = useMapSelection();
  const { data: unitCount, error } = useUnitCountQuery();
  return (
    <>
      <UnitListPanel filter={filter} onFilterChange={setFilter} />
      {/* Precedes the map, so that Tab goes from the list to the selected unit. */}
      {unitId && <UnitDetailPanel key={unitId} unitId={unitId} />}
      {/* The first camera fits the units, so the map waits for them. */}
      {unitCount === undefined && (error ? <BaseMap /> : <MapSkeleton />)}
      {unitCount !== undefined && <LiveMap filter={mapFilter} />}
    </>
  );
}
