import type { RangePreset } from '@crewlight/client-core/history/history-range';
import { useRangeControls } from '@crewlight/client-core/history/use-range-controls';
import { useSearchParams } from 'react-router';

function parseTimeParam(text: string | null): string | null {
  const timeMs = Date.parse(text ?? '');
  return Number.isNaN(timeMs) ? null : new Date(timeMs).toISOString();
}

/** Describes the range in the `from` and `to` query parameters, or `defaultPreset` when either is missing or invalid. */
export function useUrlRange(defaultPreset: RangePreset = 'today') {
  const [params] = useSearchParams();
  const from = parseTimeParam(params.get('from'));
  const to = parseTimeParam(params.get('to'));
  return useRangeControls(from && to ? { from, to } : null, defaultPreset);
}
