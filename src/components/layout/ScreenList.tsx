import { spacing } from '@crewlight/client-core/theme/tokens';
import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { PullToRefresh } from '../feedback/PullToRefresh';
import { ScrollContent } from './ScrollContent';
import { useBottomInset } from './use-bottom-inset';

interface ScreenListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'onRefresh' | 'contentContainerStyle'
> {
  data: readonly Item[];
  /** Replaces the list, with its header and footer, while `data` is empty. */
  emptyState: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
  contentContainerStyle?: ViewStyle;
}

/** A screen's virtualized list. A press on the screen's tab scrolls it to the top. */
export function ScreenList<Item>({
  emptyState,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: ScreenListProps<Item>) {
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  if (listProps.data.length === 0) {
    return <ScrollContent onRefresh={onRefresh}>{emptyState}</ScrollContent>;
  }
  return (
    <FlashList
      ref={listRef}
      // The default would keep a row in place when a filter is cleared, hiding the rows above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={{
        paddingBottom: bottomInset + spacing.sm,
        ...contentContainerStyle,
      }}
      {...listProps}
    />
  );
}
