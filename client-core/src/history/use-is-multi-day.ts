import { useFormatters } from '../format/formatters';
import type { DecodedTrack } from './decoded-track';

/** True when a time in `track` is ambiguous without its date. */
export function useIsMultiDay({ startMs, endMs }: DecodedTrack): boolean {
  return !useFormatters().isSameDay(startMs, endMs);
}
