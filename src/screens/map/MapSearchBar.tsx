import { spacing } from '@crewlight/client-core/theme/tokens';
import type { UnitFilter } from '@crewlight/client-core/units/unit-filter';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountButton } from '../../components/buttons/AccountButton';
import { AlertsButton } from '../../components/buttons/AlertsButton';
import { SearchField } from '../../components/inputs/SearchField';
import { StatusFilterChips } from '../../components/units/StatusFilterChips';

/** The search field and the status chips, below the status bar. */
export const SEARCH_BAR_HEIGHT = 112;

interface MapSearchBarProps {
  filter: UnitFilter;
  hasUnits: boolean;
  onFilterChange: (filter: UnitFilter) => void;
}

export function MapSearchBar({
  filter,
  hasUnits,
  onFilterChange,
}: MapSearchBarProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { top }]}>
      <SearchField
        value={filter.query}
        onChangeText={query => onFilterChange({ ...filter, query })}
        placeholder={t('map.searchPlaceholder')}
        isFloating
        trailing={
          <View style={styles.buttons}>
            <AlertsButton />
            <AccountButton />
          </View>
        }
        style={styles.search}
      />
      {hasUnits && (
        <StatusFilterChips
          filter={filter}
          onFilterChange={onFilterChange}
          isFloating
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  buttons: { flexDirection: 'row' },
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
