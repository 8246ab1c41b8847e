import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import type { DecodedTrack } from '@crewlight/client-core/history/decoded-track';
import { useIsMultiDay } from '@crewlight/client-core/history/use-is-multi-day';
import type {
  Playback,
  PlaybackSpeed,
} from '@crewlight/client-core/history/use-playback';
import {
  MIN_TOUCH_TARGET_SIZE,
  radii,
  spacing,
} from '@crewlight/client-core/theme/tokens';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { Text } from '../../components/display/Text';
import { ErrorLine } from '../../components/feedback/ErrorLine';
import { Scrubber } from './Scrubber';

const NEXT_SPEEDS: Record<PlaybackSpeed, PlaybackSpeed> = {
  1: 4,
  4: 16,
  16: 1,
};

export function PlaybackControls({
  track,
  playback,
}: {
  track: DecodedTrack;
  playback: Playback;
}) {
  const { t } = useTranslation();
  const { formatTime, formatShortDate, formatDateAndTime } = useFormatters();
  const { timeMs, cursor, isPlaying, speed, error } = playback;
  const isMultiDay = useIsMultiDay(track);
  const formatLimit = isMultiDay ? formatShortDate : formatTime;
  const cursorLabel = isMultiDay
    ? formatDateAndTime(timeMs)
    : formatTime(timeMs);

  return (
    <>
      <View style={styles.controls}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={t(
            isPlaying ? 'history.playback.pause' : 'history.playback.play',
          )}
          variant="accent"
          isIconFilled
          onPress={playback.togglePlaying}
        />
        <View style={styles.scrubber}>
          <Scrubber track={track} playback={playback} />
          <View aria-hidden style={styles.times}>
            <Text variant="caption" color="textSecondary">
              {formatLimit(track.startMs)}
            </Text>
            {cursor && (
              <Text variant="caption" isStrong>
                {cursorLabel}
              </Text>
            )}
            <Text variant="caption" color="textSecondary">
              {formatLimit(track.endMs)}
            </Text>
          </View>
        </View>
        <Touchable
          aria-label={t('history.playback.changeSpeed', { speed })}
          onPress={() => playback.setSpeed(NEXT_SPEEDS[speed])}
          style={styles.speed}
        >
          <Text
            variant="label"
            color={speed === 1 ? 'textSecondary' : 'accentText'}
            isStrong
          >
            {t('history.playback.speed', { speed })}
          </Text>
        </Touchable>
      </View>
      <ErrorLine message={error && getFailureMessage(t, error)} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  scrubber: {
    flex: 1,
    marginLeft: 20,
    marginRight: spacing.sm,
    marginTop: -spacing.sm,
  },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
  speed: {
    minWidth: MIN_TOUCH_TARGET_SIZE,
    height: MIN_TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
