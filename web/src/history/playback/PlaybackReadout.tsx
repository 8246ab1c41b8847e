import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { joinDetails } from '@crewlight/client-core/format/text';
import { useAddress } from '@crewlight/client-core/geo/use-address';
import { useIsMultiDay } from '@crewlight/client-core/history/use-is-multi-day';
import { Text } from '@mantine/core';
import { useThrottledValue } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { TwoLineText } from '../../components/TwoLineText';
import { getColorVariable } from '../../theme/css-variables';
import { getPeriodName, PERIOD_COLORS } from './period-labels';
import type { PlaybackProps } from './playback-props';

const ADDRESS_LOOKUP_INTERVAL_MS = 600;

function FixDetails({ track, playback: { cursor, error } }: PlaybackProps) {
  const { t } = useTranslation();
  const { formatSpeed, formatDistance } = useFormatters();
  const period = cursor && track.periods[cursor.periodIndex];
  if (error) {
    return (
      <Text span inherit c="danger" role="alert">
        {getFailureMessage(t, error)}
      </Text>
    );
  }
  if (!period) {
    return t('webConsole.history.playbackHint');
  }
  const { fix } = cursor;
  const hasReadings = fix && (period.type === 'leg' || period.type === 'stop');
  const readings =
    hasReadings &&
    joinDetails(
      fix.speedKmh !== null && formatSpeed(fix.speedKmh),
      t('webConsole.history.accuracy', {
        distance: formatDistance(fix.accuracyM),
      }),
      fix.batteryPct !== null &&
        t('webConsole.history.battery', { percent: fix.batteryPct }),
    );
  return (
    <>
      <Text
        span
        inherit
        fw={500}
        c={getColorVariable(PERIOD_COLORS[period.type])}
      >
        {getPeriodName(t, period)}
      </Text>
      {readings && ` · ${readings}`}
    </>
  );
}

export function PlaybackReadout({ track, playback }: PlaybackProps) {
  const { formatTime, formatDay } = useFormatters();
  const isMultiDay = useIsMultiDay(track);
  const point = useThrottledValue(
    playback.cursor?.point ?? track.firstPosition,
    ADDRESS_LOOKUP_INTERVAL_MS,
  );
  const { addressText } = useAddress(point);
  return (
    <>
      <Text size="xl" fw={600}>
        {formatTime(playback.timeMs)}
      </Text>
      <TwoLineText
        title={joinDetails(
          isMultiDay && formatDay(playback.timeMs),
          addressText,
        )}
        subtitle={<FixDetails track={track} playback={playback} />}
      />
    </>
  );
}
