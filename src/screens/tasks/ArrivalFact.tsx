import type { CurrentTask } from '@crewlight/client-core/tasks/current-task';
import { useArrivalEstimate } from '@crewlight/client-core/tasks/use-arrival-estimate';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { TaskFact } from './TaskFact';

export function ArrivalFact({ task }: { task: CurrentTask }) {
  const arrival = useArrivalEstimate(task);
  return arrival?.isLate ? (
    <TaskFact icon={TriangleAlert} text={arrival.text} color="warning" />
  ) : (
    <TaskFact icon={Route} text={arrival?.text} />
  );
}
