import type { TrackPeriod } from '@crewlight/client-core/history/decoded-track';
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
