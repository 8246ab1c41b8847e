import { useTranslation } from 'react-i18next';
import type { Task } from '../api/generated-api';
import { HOUR_MS, SECOND_MS } from '../format/durations';
import { useFormatters } from '../format/formatters';
import { NO_BREAK_SPACE } from '../format/text';
import { useServerTimeMs } from '../hooks/use-server-time';
import { isTaskOpen, isTaskOverdue } from './task-states';

const COUNTDOWN_DURATION_MS = 2 * HOUR_MS;

export function useTaskLabels(task: Task) {
  const { t } = useTranslation();
  const { formatTime, formatInlineTimestamp, formatApproximateDuration } =
    useFormatters();
  const nowMs = useServerTimeMs(30 * SECOND_MS);
  const isOverdue = isTaskOverdue(task, nowMs);

  function formatDueTime(dueAt: string): string {
    return t('tasks.due.at', { time: formatInlineTimestamp(dueAt, nowMs) });
  }

  function formatDueCountdown(dueAt: string): string {
    const remainingMs = Date.parse(dueAt) - nowMs;
    if (!isTaskOpen(task) || remainingMs > COUNTDOWN_DURATION_MS) {
      return formatDueTime(dueAt);
    }
    const durationMs = Math.abs(remainingMs);
    return t(isOverdue ? 'tasks.due.overdue' : 'tasks.due.soon', {
      time:
        durationMs > COUNTDOWN_DURATION_MS
          ? formatInlineTimestamp(dueAt, nowMs)
          : formatTime(dueAt),
      duration: formatApproximateDuration(durationMs / SECOND_MS),
    });
  }

  return {
    /** `Due 11:00`, which does not break across lines. */
    dueText:
      task.dueAt && formatDueTime(task.dueAt).replace(/ /g, NO_BREAK_SPACE),
    /** `Due 11:00, in 18 min` */
    dueCountdownText: task.dueAt && formatDueCountdown(task.dueAt),
    isOverdue,
  };
}
