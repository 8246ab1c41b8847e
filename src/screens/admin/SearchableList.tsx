import { spacing } from '@crewlight/client-core/theme/tokens';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PullToRefresh } from '../../components/feedback/PullToRefresh';
import { SearchField } from '../../components/inputs/SearchField';
import { useBottomInset } from '../../components/layout/use-bottom-inset';

interface SearchableListProps<Item> {
  items: readonly Item[];
  placeholder: string;
  searchItems: (items: readonly Item[], query: string) => Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  onRefresh?: () => unknown;
}

export function SearchableList<Item>({
  items,
  placeholder,
  searchItems,
  getKey,
  renderItem,
  onRefresh,
}: SearchableListProps<Item>) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [query, setQuery] = useState('');
  const matches = searchItems(items, query);
  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={placeholder}
        style={styles.search}
      />
      {matches.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('admin.noMatches.title')}
          description={t('admin.noMatches.description')}
        />
      ) : (
        <FlashList
          data={matches}
          keyExtractor={getKey}
          renderItem={({ item }) => renderItem(item)}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          contentContainerStyle={{ paddingBottom: bottomInset + spacing.lg }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
