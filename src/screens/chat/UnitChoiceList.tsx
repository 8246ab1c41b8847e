import type { Unit } from '@crewlight/client-core/api/generated-api';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useUnitCountQuery } from '@crewlight/client-core/units/use-units';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryContent } from '../../components/feedback/QueryContent';
import { SearchField } from '../../components/inputs/SearchField';
import { useBottomInset } from '../../components/layout/use-bottom-inset';
import { NoMatches } from './NoMatches';
import { UnitChoiceRow } from './UnitChoiceRow';

interface UnitChoiceListProps {
  unitIds: string[];
  selectedUnitIds: string[];
  role: 'radio' | 'checkbox';
  onPress: (unit: Unit) => void;
  searchText: string;
  searchPlaceholder: string;
  onSearchTextChange: (searchText: string) => void;
  emptyState?: ReactElement;
  /** Between the search field and the list. */
  children?: ReactNode;
}

export function UnitChoiceList({
  unitIds,
  selectedUnitIds,
  role,
  onPress,
  searchText,
  searchPlaceholder,
  onSearchTextChange,
  emptyState = <NoMatches searchText={searchText} />,
  children,
}: UnitChoiceListProps) {
  const bottomInset = useBottomInset();
  const query = useUnitCountQuery();
  return (
    <View style={styles.list}>
      <SearchField
        value={searchText}
        onChangeText={onSearchTextChange}
        placeholder={searchPlaceholder}
        style={styles.search}
      />
      {children}
      <QueryContent query={query}>
        {() => (
          <FlashList
            data={unitIds}
            extraData={selectedUnitIds}
            keyExtractor={unitId => unitId}
            renderItem={({ item: unitId }) => (
              <UnitChoiceRow
                unitId={unitId}
                role={role}
                isSelected={selectedUnitIds.includes(unitId)}
                onPress={onPress}
              />
            )}
            ListEmptyComponent={emptyState}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom: bottomInset }}
          />
        )}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
