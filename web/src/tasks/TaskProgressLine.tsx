import type { Task } from '@crewlight/client-core/api/generated-api';
import { useTaskSteps } from '@crewlight/client-core/tasks/use-task-steps';
import { Check, X } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import classes from './TaskProgressLine.module.css';

interface TaskProgressLineProps {
  task: Task;
  /** Shows when each step was reached. */
  hasTimes?: boolean;
}

export function TaskProgressLine({
  task,
  hasTimes = false,
}: TaskProgressLineProps) {
  const { t } = useTranslation();
  const steps = useTaskSteps(task);
  return (
    <ol
      className={classes.steps}
      aria-label={t('tasks.progress', {
        state: t(`tasks.state.${task.state}`),
      })}
    >
      {steps.map(({ state, label, occurredAt, timeText, dateText }) => {
        const Icon = state === 'cancelled' ? X : Check;
        return (
          <li
            key={state}
            className={classes.step}
            data-state={state}
            data-reached={occurredAt !== null}
            aria-current={state === task.state ? 'step' : undefined}
          >
            <span className={classes.marker}>
              {occurredAt && <Icon size={12} strokeWidth={3} />}
            </span>
            <span className={classes.label}>{label}</span>
            {hasTimes && <span>{timeText}</span>}
            {hasTimes && <span>{dateText}</span>}
          </li>
        );
      })}
    </ol>
  );
}
