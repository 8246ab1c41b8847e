import { useVirtualizer } from '@tanstack/react-virtual';
import { useRef } from 'react';
import { UnitActionRow } from './UnitActionRow';

const ROW_HEIGHT = 56;
/** The half row shows that the list scrolls. */
const MAX_HEIGHT = 5.5 * ROW_HEIGHT;

interface UnitActionListProps {
  unitIds: string[];
  onSelect: (unitId: string) => void;
}

/** Virtualized, because a cluster can hold every unit of the company. */
export function UnitActionList({ unitIds, onSelect }: UnitActionListProps) {
  const scrollRef = useRef<HTMLDivElement>(null);
  const virtualizer = useVirtualizer({
    count: unitIds.length,
    getScrollElement: () => scrollRef.current,
    estimateSize: () => ROW_HEIGHT,
    overscan: 4,
  });
  return (
    <div ref={scrollRef} style={{ maxHeight: MAX_HEIGHT, overflowY: 'auto' }}>
      <div
        role="list"
        style={{ position: 'relative', height: virtualizer.getTotalSize() }}
      >
        {virtualizer.getVirtualItems().map(({ index, start }) => {
          const unitId = unitIds[index] as string;
          return (
            <div
              key={unitId}
              role="listitem"
              style={{ position: 'absolute', top: start, insetInline: 0 }}
            >
              <UnitActionRow unitId={unitId} onSelect={onSelect} />
            </div>
          );
        })}
      </div>
    </div>
  );
}
