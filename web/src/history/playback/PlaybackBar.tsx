import { PLAYBACK_SPEEDS } from '@crewlight/client-core/history/use-playback';
import { ActionIcon, Group, SegmentedControl, Text } from '@mantine/core';
import { Pause, Play, SkipBack, SkipForward } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { PlaybackProps } from './playback-props';
import classes from './PlaybackBar.module.css';
import { PlaybackReadout } from './PlaybackReadout';
import { Scrubber } from './Scrubber';

export function PlaybackBar({ track, playback }: PlaybackProps) {
  const { t } = useTranslation();
  const { isPlaying } = playback;
  const ToggleIcon = isPlaying ? Pause : Play;

  return (
    <div className={classes.bar}>
      <div className={classes.controls}>
        <Group gap="sm" wrap="nowrap">
          <ActionIcon
            variant="filled"
            size={44}
            aria-label={t(
              isPlaying ? 'history.playback.pause' : 'history.playback.play',
            )}
            onClick={playback.togglePlaying}
          >
            <ToggleIcon size={18} fill="currentColor" />
          </ActionIcon>
          <ActionIcon
            size={36}
            aria-label={t('history.playback.previousFix')}
            onClick={playback.stepBackward}
          >
            <SkipBack size={16} />
          </ActionIcon>
          <ActionIcon
            size={36}
            aria-label={t('history.playback.nextFix')}
            onClick={playback.stepForward}
          >
            <SkipForward size={16} />
          </ActionIcon>
        </Group>
        <div className={classes.readout}>
          <PlaybackReadout track={track} playback={playback} />
        </div>
        <Group gap="sm" wrap="nowrap">
          <Text size="xs" c="dimmed" visibleFrom="lg" aria-hidden>
            {t('webConsole.history.playbackSpeed')}
          </Text>
          <SegmentedControl
            aria-label={t('webConsole.history.playbackSpeed')}
            data={PLAYBACK_SPEEDS.map(speed => ({
              value: speed,
              label: t('history.playback.speed', { speed }),
            }))}
            value={playback.speed}
            onChange={playback.setSpeed}
          />
        </Group>
      </div>
      <Scrubber track={track} playback={playback} />
    </div>
  );
}
