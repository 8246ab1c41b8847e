import type { HistoryRange } from '@crewlight/client-core/history/history-range';

/** Without `range`, the page shows today. `time` is the playback position. */
export function getHistoryPath(
  unitId: string,
  range?: HistoryRange,
  time?: string,
): string {
  const params = { unit: unitId, ...range, ...(time && { time }) };
  return `/history?${new URLSearchParams(params)}`;
}
