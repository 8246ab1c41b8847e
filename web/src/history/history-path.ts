import type { HistoryRange } from '@crewlight/client-core/history/history-range';

/** Without `range`, the page shows today. */
export function getHistoryPath(unitId: string, range?: HistoryRange): string {
  return `/history?${new URLSearchParams({ unit: unitId, ...range })}`;
}
