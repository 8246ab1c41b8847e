import { SECOND_MS } from '@crewlight/client-core/format/durations';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { joinDetails } from '@crewlight/client-core/format/text';
import type { DecodedTrack } from '@crewlight/client-core/history/decoded-track';
import {
  formatCursorLabel,
  type PlaybackCursor,
} from '@crewlight/client-core/history/playback-cursor';
import {
  findRowIndex,
  type TimelineRow,
} from '@crewlight/client-core/history/timeline-rows';
import { useIsMultiDay } from '@crewlight/client-core/history/use-is-multi-day';
import { Box, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../components/SectionHeader';
import { VirtualListbox } from '../components/VirtualListbox';
import { TimelineEntry } from './TimelineEntry';

const getRowKey = (row: TimelineRow) => row.key;

interface TimelineProps {
  track: DecodedTrack;
  rows: TimelineRow[];
  cursor: PlaybackCursor | null;
  onSeek: (timeMs: number) => void;
}

export function Timeline({ track, rows, cursor, onSeek }: TimelineProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isMultiDay = useIsMultiDay(track);
  const { startMs, endMs } = track;
  const formatBoundary = isMultiDay
    ? formatters.formatShortDate
    : formatters.formatTime;
  const spanText = joinDetails(
    t('history.period', {
      start: formatBoundary(startMs),
      end: formatBoundary(endMs),
    }),
    !isMultiDay && formatters.formatDuration((endMs - startMs) / SECOND_MS),
  );

  return (
    <>
      <Box px="lg" pt="lg" pb="xs">
        <SectionHeader title={t('history.timeline')}>
          <Text size="xs" c="dimmed">
            {spanText}
          </Text>
        </SectionHeader>
      </Box>
      <VirtualListbox
        label={t('history.timeline')}
        items={rows}
        getKey={getRowKey}
        getHeading={row => row.dayLabel}
        estimatedRowHeight={43}
        selectedIndex={cursor ? findRowIndex(rows, cursor.timeMs) : -1}
        onSelect={row => onSeek(row.startMs)}
        renderItem={(row, isSelected) => (
          <TimelineEntry
            row={row}
            isFirst={row === rows[0]}
            isLast={row === rows.at(-1)}
            cursorLabel={
              isSelected && cursor
                ? formatCursorLabel(cursor, formatters)
                : undefined
            }
          />
        )}
      />
    </>
  );
}
