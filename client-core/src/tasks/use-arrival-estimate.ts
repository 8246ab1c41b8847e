import { useTranslation } from 'react-i18next';
import { useEstimateArrivalQuery } from '../api/generated-api';
import { MINUTE_MS, SECOND_MS } from '../format/durations';
import { useFormatters } from '../format/formatters';
import type { CurrentTask } from './current-task';
import { getTargetPoint } from './task-target';

/** Returns the text for an accepted task's estimated arrival, or null without an estimate. */
export function useArrivalEstimate(task: CurrentTask) {
  const { t } = useTranslation();
  const { formatTime, formatDistance, formatApproximateDuration } =
    useFormatters();
  const isEnRoute =
    task.state === 'accepted' &&
    !task.isUploadPending &&
    getTargetPoint(task) !== null;
  const { currentData, isError } = useEstimateArrivalQuery(task.id, {
    skip: !isEnRoute,
    pollingInterval: MINUTE_MS,
    refetchOnMountOrArgChange: MINUTE_MS / SECOND_MS,
  });
  const estimate = currentData?.estimate;
  if (!isEnRoute || isError || !estimate) {
    return null;
  }
  const { arrivalAt, distanceM, isLate } = estimate;
  const time = formatTime(arrivalAt);
  if (!isLate || !task.dueAt) {
    const distance = formatDistance(distanceM);
    return { isLate, text: t('tasks.arrival.onTime', { time, distance }) };
  }
  const delayMs = Date.parse(arrivalAt) - Date.parse(task.dueAt);
  const delay = formatApproximateDuration(delayMs / SECOND_MS);
  return { isLate, text: t('tasks.arrival.late', { time, delay }) };
}
