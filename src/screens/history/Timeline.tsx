import type { DecodedTrack } from '@crewlight/client-core/history/decoded-track';
import type { PlaybackCursor } from '@crewlight/client-core/history/playback-cursor';
import {
  findRowIndex,
  type TimelineRow,
} from '@crewlight/client-core/history/timeline-rows';
import { useTimelineRows } from '@crewlight/client-core/history/use-timeline-rows';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useBottomInset } from '../../components/layout/use-bottom-inset';
import { TimelineItem } from './TimelineItem';

interface TimelineProps {
  track: DecodedTrack;
  isOngoing: boolean;
  cursor: PlaybackCursor | null;
  /** Must keep its identity, or every row renders at each playback step. */
  onRowPress: (row: TimelineRow) => void;
}

/** Stops joined by legs and gaps. Highlights, and scrolls to, the row that holds `cursor`. */
export function Timeline({
  track,
  isOngoing,
  cursor,
  onRowPress,
}: TimelineProps) {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const bottomInset = useBottomInset();
  const isMotionReduced = useReducedMotion();
  const rows = useTimelineRows(track, isOngoing);
  const activeIndex = cursor ? findRowIndex(rows, cursor.timeMs) : -1;

  useEffect(() => {
    if (activeIndex >= 0) {
      void listRef.current?.scrollToIndex({
        index: activeIndex,
        viewPosition: 0.3,
        animated: !isMotionReduced,
      });
    }
  }, [activeIndex, isMotionReduced]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item: row, index }) => (
        <TimelineItem
          row={row}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          cursor={index === activeIndex ? cursor : null}
          onPress={onRowPress}
        />
      )}
      contentContainerStyle={{
        paddingTop: spacing.xs,
        paddingBottom: bottomInset + spacing.sm,
      }}
    />
  );
}
