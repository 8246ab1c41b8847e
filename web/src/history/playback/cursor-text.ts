import type { Formatters } from '@crewlight/client-core/format/formatters';
import { joinDetails } from '@crewlight/client-core/format/text';
import type { TrackPeriod } from '@crewlight/client-core/history/decoded-track';
import type { PlaybackCursor } from '@crewlight/client-core/history/playback-cursor';
import type { ColorName } from '@crewlight/client-core/theme/tokens';
import type { TFunction } from 'i18next';

export const PERIOD_COLORS: Record<TrackPeriod['type'], ColorName> = {
  leg: 'statusMoving',
  stop: 'statusStopped',
  gap: 'warning',
  break: 'textSecondary',
};

export function getPeriodName(t: TFunction, period: TrackPeriod): string {
  switch (period.type) {
    case 'leg':
      return t('units.status.moving');
    case 'stop':
      return t('history.stop', { number: period.stopNumber });
    case 'gap':
      return t('webConsole.history.noData');
    case 'break':
      return t(`units.sharing.${period.reason}`);
  }
}

/** `09:54 · 30 km/h` */
export function formatCursorLabel(
  { timeMs, fix }: PlaybackCursor,
  { formatTime, formatSpeed }: Formatters,
): string {
  const speedKmh = fix?.speedKmh ?? null;
  return joinDetails(
    formatTime(timeMs),
    speedKmh !== null && formatSpeed(speedKmh),
  );
}
