import type { Task } from '@crewlight/client-core/api/generated-api';
import { joinDetails } from '@crewlight/client-core/format/text';
import { getTargetPoint } from '@crewlight/client-core/tasks/task-target';
import { useTaskLabels } from '@crewlight/client-core/tasks/use-task-labels';
import { useTaskList } from '@crewlight/client-core/tasks/use-task-list';
import { useTranslation } from 'react-i18next';
import { PinMarker } from '../map/PinMarker';

function TaskMarker({ task }: { task: Task }) {
  const { t } = useTranslation();
  const { dueText } = useTaskLabels(task);
  const point = getTargetPoint(task);
  return (
    point && (
      <PinMarker point={point} label={joinDetails(t('tasks.task'), dueText)} />
    )
  );
}

/** Marks the targets of a unit's open tasks on the surrounding map. */
export function UnitTaskMarkers({ unitId }: { unitId: string }) {
  const { tasks } = useTaskList({ filter: 'open', unitId });
  // After the arrival, the pin would cover the unit's own marker.
  return tasks
    .filter(task => task.state !== 'arrived')
    .map(task => <TaskMarker key={task.id} task={task} />);
}
