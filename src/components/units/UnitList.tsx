import {
  EMPTY_UNIT_FILTER,
  type UnitFilter,
} from '@crewlight/client-core/units/unit-filter';
import {
  useFilteredUnitIds,
  useUnitCountQuery,
} from '@crewlight/client-core/units/use-units';
import { FlashList } from '@shopify/flash-list';
import { Divider } from '../display/Divider';
import { PullToRefresh } from '../feedback/PullToRefresh';
import { QueryContent } from '../feedback/QueryContent';
import { ScrollContent } from '../layout/ScrollContent';
import { useBottomInset } from '../layout/use-bottom-inset';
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
  const bottomInset = useBottomInset();

  function renderList(unitCount: number) {
    if (unitIds.length === 0) {
      return (
        <ScrollContent onRefresh={query.refetch}>
          {unitCount === 0 ? (
            <NoUnitsState />
          ) : (
            <NoMatchesState onClear={() => onFilterChange(EMPTY_UNIT_FILTER)} />
          )}
        </ScrollContent>
      );
    }
    return (
      <FlashList
        data={unitIds}
        keyExtractor={unitId => unitId}
        renderItem={({ item: unitId }) => (
          <UnitRow unitId={unitId} onPress={onUnitPress} />
        )}
        ItemSeparatorComponent={RowDivider}
        // The default would keep a row in place when a filter is cleared, hiding the rows above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
    );
  }

  return <QueryContent query={query}>{renderList}</QueryContent>;
}
