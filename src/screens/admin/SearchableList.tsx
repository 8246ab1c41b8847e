import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSearchField } from '../../components/inputs/ListSearchField';
import { ScreenList } from '../../components/layout/ScreenList';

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
  const [query, setQuery] = useState('');

  return (
    <>
      <ListSearchField
        value={query}
        onChangeText={setQuery}
        placeholder={placeholder}
      />
      <ScreenList
        data={searchItems(items, query)}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t('admin.noMatches.title')}
            description={t('admin.noMatches.description')}
          />
        }
        onRefresh={onRefresh}
      />
    </>
  );
}
