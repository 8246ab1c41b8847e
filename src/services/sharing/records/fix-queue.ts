import type { FixInput } from '@crewlight/client-core/api/generated-api';
import type { KeyValueStorage } from '../../app-services';
import { createStoredValue } from '../../stored-value';

const MAX_QUEUED_FIX_COUNT = 5_000;

export interface RecordedFix {
  shiftId: string;
  /** On the shift clock. */
  recordedAtMs: number;
  reading: Omit<FixInput, 'recordedAt'>;
}

export interface FixBatch {
  fixes: RecordedFix[];
  /** The queue index that follows the batch. */
  endIndex: number;
}

/**
 * Stores each fix under its own key, so appending takes constant time. The
 * order of writes keeps the queue valid if the process ends between any two.
 */
export function createFixQueue(storage: KeyValueStorage, key: string) {
  const header = createStoredValue(storage, key, {
    headIndex: 0,
    tailIndex: 0,
    droppedCount: 0,
  });
  const getFixKey = (index: number) => `${key}:${index}`;

  function readFix(index: number): RecordedFix | null {
    const json = storage.getItem(getFixKey(index));
    return json === null ? null : (JSON.parse(json) as RecordedFix);
  }

  /** Takes an index, not a count, because an overflow can advance the head during an upload. */
  function removeFixesBefore(endIndex: number): void {
    const { headIndex } = header.read();
    for (let index = headIndex; index < endIndex; index += 1) {
      storage.removeItem(getFixKey(index));
    }
    header.write({
      ...header.read(),
      headIndex: Math.max(headIndex, endIndex),
    });
  }

  function appendFix(fix: RecordedFix): void {
    const { headIndex, tailIndex, droppedCount } = header.read();
    const isFull = tailIndex - headIndex >= MAX_QUEUED_FIX_COUNT;
    const overflowCount = isFull ? 1 : 0;
    storage.setItem(getFixKey(tailIndex), JSON.stringify(fix));
    if (isFull) {
      storage.removeItem(getFixKey(headIndex));
    }
    header.write({
      headIndex: headIndex + overflowCount,
      tailIndex: tailIndex + 1,
      droppedCount: droppedCount + overflowCount,
    });
  }

  /** Returns the oldest fixes, up to the first one of another shift. */
  function peekBatch(shiftId: string, maxFixCount: number): FixBatch {
    const { headIndex, tailIndex } = header.read();
    const fixes: RecordedFix[] = [];
    let endIndex = headIndex;
    for (; endIndex < tailIndex && fixes.length < maxFixCount; endIndex += 1) {
      const fix = readFix(endIndex);
      if (fix && fix.shiftId !== shiftId) {
        break;
      }
      if (fix) {
        fixes.push(fix);
      }
    }
    return { fixes, endIndex };
  }

  function countFixes(): number {
    const { headIndex, tailIndex } = header.read();
    return tailIndex - headIndex;
  }

  return {
    appendFix,
    peekBatch,
    removeFixesBefore,
    countFixes,
    countDroppedFixes: () => header.read().droppedCount,
    resetDroppedCount: () =>
      header.write({ ...header.read(), droppedCount: 0 }),
  };
}
