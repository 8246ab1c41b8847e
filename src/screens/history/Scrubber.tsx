import { useFormatters } from '@crewlight/client-core/format/formatters';
import type {
  DecodedTrack,
  TrackPeriod,
} from '@crewlight/client-core/history/decoded-track';
import type { Playback } from '@crewlight/client-core/history/use-playback';
import {
  MIN_TOUCH_TARGET_SIZE,
  radii,
  type ColorName,
} from '@crewlight/client-core/theme/tokens';
import { memo, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { getPanelStyle } from '../../themes/surfaces';
import { createThemedStyles, useTheme } from '../../themes/theme';

const THUMB_SIZE = 22;
const BAR_HEIGHT = 6;
const PERIOD_GAP = 1.5;
const PERIOD_COLORS: Record<TrackPeriod['type'], ColorName> = {
  leg: 'statusMoving',
  stop: 'statusStopped',
  gap: 'statusOffline',
  break: 'border',
};
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Separates a period from the next one, unless that would hide it. */
function subtractGap(periodWidth: number): number {
  return periodWidth > 3 * PERIOD_GAP ? periodWidth - PERIOD_GAP : periodWidth;
}

const PeriodBar = memo(function PeriodBar({
  track,
  width,
}: {
  track: DecodedTrack;
  width: number;
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const pixelsPerMs = width / (track.endMs - track.startMs);
  return (
    <View style={styles.bar}>
      <Svg width={width} height={BAR_HEIGHT}>
        {track.periods.map(({ type, startMs, endMs }) => (
          <Rect
            key={`${type}:${startMs}`}
            x={(startMs - track.startMs) * pixelsPerMs}
            width={subtractGap((endMs - startMs) * pixelsPerMs)}
            height={BAR_HEIGHT}
            fill={colors[PERIOD_COLORS[type]]}
          />
        ))}
      </Svg>
    </View>
  );
});

interface ScrubberProps {
  /** Must have a duration. */
  track: DecodedTrack;
  playback: Playback;
}

/** A slider over the track's time, colored by its legs, stops and gaps. */
export function Scrubber({ track, playback }: ScrubberProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const styles = useStyles();
  const { startMs, endMs } = track;
  const { timeMs, seekTo, stepForward, stepBackward } = playback;
  const progress = (timeMs - startMs) / (endMs - startMs);
  const [width, setWidth] = useState(0);

  // During a drag the thumb follows the finger on the UI thread, ahead of the map.
  const thumbProgress = useSharedValue(progress);
  const isDragging = useSharedValue(false);
  useEffect(() => {
    if (!isDragging.get()) {
      thumbProgress.set(progress);
    }
  }, [progress, isDragging, thumbProgress]);
  const remainderStyle = useAnimatedStyle(() => ({
    left: `${thumbProgress.get() * 100}%`,
  }));

  const dragGesture = useMemo(() => {
    function moveThumb({ x }: { x: number }) {
      'worklet';
      isDragging.set(true);
      thumbProgress.set(clamp(x / width, 0, 1));
      scheduleOnRN(seekTo, startMs + thumbProgress.get() * (endMs - startMs));
    }
    return Gesture.Pan()
      .withTestId('scrubber')
      .minDistance(0)
      .onBegin(moveThumb)
      .onUpdate(moveThumb)
      .onFinalize(() => isDragging.set(false));
  }, [width, startMs, endMs, seekTo, isDragging, thumbProgress]);

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="slider"
        aria-label={t('history.playback.scrubber')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        aria-valuetext={formatTimestamp(timeMs)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'increment'
            ? stepForward()
            : stepBackward()
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.scrubber}
      >
        <PeriodBar track={track} width={width} />
        <Animated.View style={[styles.remainder, remainderStyle]}>
          {playback.cursor && <View style={styles.dimmer} />}
          <View style={styles.thumb} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors, colorScheme) => {
  const panelColor = getPanelStyle(colors, colorScheme).backgroundColor;
  return {
    scrubber: { height: MIN_TOUCH_TARGET_SIZE, justifyContent: 'center' },
    bar: { overflow: 'hidden', borderRadius: radii.full },
    remainder: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    dimmer: { height: BAR_HEIGHT, opacity: 0.55, backgroundColor: panelColor },
    thumb: {
      position: 'absolute',
      left: -THUMB_SIZE / 2,
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderWidth: 2,
      borderRadius: radii.full,
      borderColor: panelColor,
      backgroundColor: colors.textPrimary,
    },
  };
});
