import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useSuggestAssigneesQuery } from '../api/generated-api';
import { useFormatters } from '../format/formatters';
import type { Point } from '../geo/points';

export interface AssigneeSuggestionView {
  unitId: string;
  /** Null without a road route. */
  durationText: string | null;
  distanceText: string;
  workloadText: string;
}

/** Lists the on-shift employees who can reach `target` soonest. */
export function useAssigneeSuggestions(target: Point | null) {
  const { t } = useTranslation();
  const { formatDistance, formatApproximateDuration } = useFormatters();
  const { currentData, isError } = useSuggestAssigneesQuery(
    target ?? skipToken,
    { refetchOnMountOrArgChange: true },
  );
  const suggestions = (currentData ?? []).map(
    ({
      unitId,
      distanceM,
      durationS,
      openTaskCount,
    }): AssigneeSuggestionView => ({
      unitId,
      durationText:
        durationS === null ? null : formatApproximateDuration(durationS),
      distanceText: formatDistance(distanceM),
      workloadText:
        openTaskCount === 0
          ? t('tasks.noOpenTasks')
          : t('tasks.openTaskCount', { count: openTaskCount }),
    }),
  );

  function getStatus() {
    if (!currentData) {
      return isError ? 'failed' : 'loading';
    }
    if (currentData.length === 0) {
      return 'empty';
    }
    return currentData.some(({ durationS }) => durationS !== null)
      ? 'byRoad'
      : 'byDistance';
  }

  return {
    suggestions,
    /** Explains the order of the suggestions, or why there are none. */
    caption: t(`tasks.suggestions.${target ? getStatus() : 'noTarget'}`),
  };
}
