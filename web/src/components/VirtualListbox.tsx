import { clamp } from '@mantine/hooks';
import { useVirtualizer } from '@tanstack/react-virtual';
import {
  useCallback,
  useEffect,
  useId,
  useRef,
  useState,
  type KeyboardEvent,
  type ReactNode,
} from 'react';
import classes from './VirtualListbox.module.css';

const INDEX_STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowUp: -1,
  PageDown: 10,
  PageUp: -10,
  End: Infinity,
  Home: -Infinity,
};

interface VirtualListboxProps<Item> {
  label: string;
  items: readonly Item[];
  /** Must be stable: a new function measures every row again. */
  getKey: (item: Item) => string;
  estimatedRowHeight: number;
  /** -1 for no selection. */
  selectedIndex: number;
  onSelect: (item: Item) => void;
  renderItem: (item: Item, isSelected: boolean) => ReactNode;
  getHeading?: (item: Item) => string | undefined;
}

/** A single-selection list that mounts only its visible rows. It is one tab stop, and the arrow keys move within it. */
export function VirtualListbox<Item>({
  label,
  items,
  getKey,
  estimatedRowHeight,
  selectedIndex,
  onSelect,
  renderItem,
  getHeading,
}: VirtualListboxProps<Item>) {
  const id = useId();
  const scrollRef = useRef<HTMLDivElement>(null);
  const [focusedIndex, setFocusedIndex] = useState(0);
  const activeIndex = Math.min(focusedIndex, items.length - 1);
  const virtualizer = useVirtualizer({
    count: items.length,
    getScrollElement: () => scrollRef.current,
    getItemKey: useCallback(
      (index: number) => getKey(items[index] as Item),
      [items, getKey],
    ),
    estimateSize: () => estimatedRowHeight,
    overscan: 4,
    paddingEnd: 8,
    scrollPaddingStart: estimatedRowHeight / 2,
    scrollPaddingEnd: estimatedRowHeight / 2,
  });

  useEffect(() => {
    if (selectedIndex >= 0) {
      setFocusedIndex(selectedIndex);
      virtualizer.scrollToIndex(selectedIndex);
    }
  }, [selectedIndex, virtualizer]);

  function handleKeyDown(event: KeyboardEvent) {
    const step = INDEX_STEPS[event.key];
    const activeItem = items[activeIndex];
    if (step) {
      event.preventDefault();
      const nextIndex = clamp(activeIndex + step, 0, items.length - 1);
      setFocusedIndex(nextIndex);
      virtualizer.scrollToIndex(nextIndex);
    } else if (activeItem && (event.key === 'Enter' || event.key === ' ')) {
      event.preventDefault();
      onSelect(activeItem);
    }
  }

  const rows = virtualizer.getVirtualItems();
  const isActiveRowMounted = rows.some(({ index }) => index === activeIndex);
  return (
    <div
      ref={scrollRef}
      className={classes.listbox}
      role="listbox"
      tabIndex={0}
      aria-label={label}
      aria-activedescendant={
        isActiveRowMounted ? `${id}-${activeIndex}` : undefined
      }
      onKeyDown={handleKeyDown}
    >
      <div style={{ position: 'relative', height: virtualizer.getTotalSize() }}>
        {rows.map(({ key, index, start }) => {
          const item = items[index] as Item;
          const heading = getHeading?.(item);
          return (
            <div
              key={key}
              ref={virtualizer.measureElement}
              id={`${id}-${index}`}
              className={classes.option}
              style={{ top: start }}
              role="option"
              aria-selected={index === selectedIndex}
              aria-posinset={index + 1}
              aria-setsize={items.length}
              data-index={index}
              data-active={index === activeIndex}
              onClick={() => onSelect(item)}
            >
              {heading && <div className={classes.heading}>{heading}</div>}
              <div className={classes.row}>
                {renderItem(item, index === selectedIndex)}
              </div>
            </div>
          );
        })}
      </div>
    </div>
  );
}
