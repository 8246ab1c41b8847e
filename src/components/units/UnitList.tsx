import {
  EMPTY_UNIT_FILTER,
  type UnitFilter,
} from '@crewlight/client-core/units/unit-filter';
import {
  useFilteredUnitIds,
  useUnitCountQuery,
} from '@crewlight/client-core/units/use-units';
import { Divider } from '../display/Divider';
import { QueryContent } from '../feedback/QueryContent';
import { ScreenList } from '../layout/ScreenList';
import { NoMatchesState, NoUnitsState } from './UnitEmptyStates';
import { UnitRow } from './UnitRow';

interface UnitListProps {
  filter: UnitFilter;
  onFilterChange: (filter: UnitFilter) => void;
  /** Must keep its identity, or every row renders again. */
  onUnitPress: (unitId: string) => void;
}

function RowDivider() {
  return <Divider inset={76} />;
}

/** The units that match `filter`, with the list's loading, error, cached and empty states. */
export function UnitList({
  filter,
  onFilterChange,
  onUnitPress,
}: UnitListProps) {
  const query = useUnitCountQuery();
  const unitIds = useFilteredUnitIds(filter);

  return (
    <QueryContent query={query}>
      {unitCount => (
        <ScreenList
          data={unitIds}
          keyExtractor={unitId => unitId}
          renderItem={({ item: unitId }) => (
            <UnitRow unitId={unitId} onPress={onUnitPress} />
          )}
          ItemSeparatorComponent={RowDivider}
          emptyState={
            unitCount === 0 ? (
              <NoUnitsState />
            ) : (
              <NoMatchesState
                onClear={() => onFilterChange(EMPTY_UNIT_FILTER)}
              />
            )
          }
          onRefresh={query.refetch}
        />
      )}
    </QueryContent>
  );
}
