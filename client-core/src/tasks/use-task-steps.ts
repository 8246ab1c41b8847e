import { useTranslation } from 'react-i18next';
import type { Task } from '../api/generated-api';
import { useFormatters } from '../format/formatters';
import { getTaskSteps, type TaskStep } from './task-states';

interface LabeledTaskStep extends TaskStep {
  label: string;
  timeText: string | null;
  /** Null when the task was sent today. */
  dateText: string | null;
}

export function useTaskSteps(task: Task): LabeledTaskStep[] {
  const { t } = useTranslation();
  const { formatTime, formatShortDate, isSameDay } = useFormatters();
  const isFromToday = isSameDay(task.createdAt, Date.now());
  return getTaskSteps(task).map(({ state, occurredAt }) => ({
    state,
    occurredAt,
    label: t(`tasks.state.${state}`),
    timeText: occurredAt && formatTime(occurredAt),
    dateText: occurredAt && !isFromToday ? formatShortDate(occurredAt) : null,
  }));
}
