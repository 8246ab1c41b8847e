import { useFormatters } from '@crewlight/client-core/format/formatters';
import { getHotkeyHandler, useMove } from '@mantine/hooks';
import { Box } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { getTimePct } from './chart-geometry';
import type { PlaybackProps } from './playback-props';
import classes from './Scrubber.module.css';
import { SpeedChart } from './SpeedChart';

/** The speed chart as a slider. The arrow keys step through the fixes. */
export function Scrubber({ track, playback }: PlaybackProps) {
  const { t } = useTranslation();
  const { formatTime, formatDayAndTime } = useFormatters();
  const { timeMs, seekTo, stepBackward, stepForward, togglePlaying } = playback;
  const durationMs = track.endMs - track.startMs;
  const progressPct = getTimePct(track, timeMs);
  const { ref } = useMove(({ x }) => seekTo(track.startMs + x * durationMs));

  const handleKeyDown = getHotkeyHandler([
    ['ArrowLeft', stepBackward],
    ['ArrowDown', stepBackward],
    ['ArrowRight', stepForward],
    ['ArrowUp', stepForward],
    ['PageDown', () => seekTo(timeMs - durationMs / 10)],
    ['PageUp', () => seekTo(timeMs + durationMs / 10)],
    ['Home', () => seekTo(track.startMs)],
    ['End', () => seekTo(track.endMs)],
    ['space', togglePlaying],
  ]);

  return (
    <Box
      ref={ref}
      className={classes.scrubber}
      style={{ '--progress': `${progressPct}%` }}
      role="slider"
      tabIndex={0}
      aria-label={t('history.playback.scrubber')}
      aria-valuenow={Math.round(progressPct)}
      aria-valuetext={formatDayAndTime(timeMs)}
      onKeyDown={handleKeyDown}
    >
      <SpeedChart track={track} />
      <div className={classes.progress} />
      <div className={classes.playhead}>
        <span className={classes.time}>{formatTime(timeMs)}</span>
        <span className={classes.thumb} />
      </div>
    </Box>
  );
}
