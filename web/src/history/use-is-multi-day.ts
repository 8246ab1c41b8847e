import { useFormatters } from '@crewlight/client-core/format/formatters';
import type { DecodedTrack } from '@crewlight/client-core/history/decoded-track';

/** True when a time in `track` is ambiguous without its date. */
export function useIsMultiDay({ startMs, endMs }: DecodedTrack): boolean {
  const { formatShortDate } = useFormatters();
  return formatShortDate(startMs) !== formatShortDate(endMs);
}
