import { useTranslation } from 'react-i18next';
import type { Task } from '../api/generated-api';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../format/durations';
import { useFormatters } from '../format/formatters';
import { useServerTimeMs } from '../hooks/use-server-time';
import { isTaskOpen, isTaskOverdue } from './task-states';

export function useTaskLabels(task: Task) {
  const { t } = useTranslation();
  const { formatTimestamp, formatDuration } = useFormatters();
  const nowMs = useServerTimeMs(30 * SECOND_MS);
  const isOverdue = isTaskOverdue(task, nowMs);

  function formatDueTime(dueAt: string): string {
    return t('tasks.due.at', { time: formatTimestamp(dueAt, nowMs) });
  }

  function formatDueCountdown(dueAt: string): string {
    const remainingMs = Date.parse(dueAt) - nowMs;
    if (!isTaskOpen(task) || remainingMs > 2 * HOUR_MS) {
      return formatDueTime(dueAt);
    }
    const durationMs = Math.max(Math.abs(remainingMs), MINUTE_MS);
    return t(isOverdue ? 'tasks.due.overdue' : 'tasks.due.soon', {
      time: formatTimestamp(dueAt, nowMs),
      duration: formatDuration(durationMs / SECOND_MS),
    });
  }

  return {
    /** `Due 11:00` */
    dueText: task.dueAt && formatDueTime(task.dueAt),
    /** `Due 11:00, in 18 min` */
    dueCountdownText: task.dueAt && formatDueCountdown(task.dueAt),
    isOverdue,
  };
}
