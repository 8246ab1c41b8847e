import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../format/formatters';
import type { DecodedTrack } from './decoded-track';
import { buildTimelineRows, type TimelineRow } from './timeline-rows';

export function useTimelineRows(
  track: DecodedTrack,
  isOngoing: boolean,
): TimelineRow[] {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(
    () => buildTimelineRows(track, { t, formatters, isOngoing }),
    [track, t, formatters, isOngoing],
  );
}
