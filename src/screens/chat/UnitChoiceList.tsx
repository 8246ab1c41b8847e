import type { Unit } from '@crewlight/client-core/api/generated-api';
import { useUnitCountQuery } from '@crewlight/client-core/units/use-units';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ListSearchField } from '../../components/inputs/ListSearchField';
import { ScreenList } from '../../components/layout/ScreenList';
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
  const query = useUnitCountQuery();
  return (
    <View style={styles.list}>
      <ListSearchField
        value={searchText}
        onChangeText={onSearchTextChange}
        placeholder={searchPlaceholder}
      />
      {children}
      <QueryContent query={query}>
        {() => (
          <ScreenList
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
            emptyState={emptyState}
          />
        )}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
});
