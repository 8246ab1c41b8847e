import type { CurrentTask } from '@crewlight/client-core/tasks/current-task';
import { formatTarget } from '@crewlight/client-core/tasks/task-target';
import { useArrivalEstimate } from '@crewlight/client-core/tasks/use-arrival-estimate';
import { useTaskLabels } from '@crewlight/client-core/tasks/use-task-labels';
import {
  AlarmClock,
  Clock,
  Flag,
  Route,
  TriangleAlert,
  Van,
  type LucideIcon,
} from 'lucide-react';
import classes from './TaskFacts.module.css';

interface FactProps {
  icon: LucideIcon;
  text: string | null | undefined;
  tone?: 'warning' | 'danger';
}

function Fact({ icon: Icon, text, tone }: FactProps) {
  return (
    text && (
      <div className={classes.fact} data-tone={tone}>
        <Icon size="1.1em" />
        {text}
      </div>
    )
  );
}

/** The target, due time, vehicle and estimated arrival, in the parent's font size. */
export function TaskFacts({ task }: { task: CurrentTask }) {
  const { dueCountdownText, isOverdue } = useTaskLabels(task);
  const arrival = useArrivalEstimate(task);
  return (
    <div className={classes.facts}>
      <Fact icon={Flag} text={formatTarget(task)} />
      {isOverdue ? (
        <Fact icon={AlarmClock} text={dueCountdownText} tone="danger" />
      ) : (
        <Fact icon={Clock} text={dueCountdownText} />
      )}
      <Fact icon={Van} text={task.vehicleName} />
      {arrival?.isLate ? (
        <Fact icon={TriangleAlert} text={arrival.text} tone="warning" />
      ) : (
        <Fact icon={Route} text={arrival?.text} />
      )}
    </div>
  );
}
