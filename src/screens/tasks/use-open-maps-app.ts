import type { Task } from '@crewlight/client-core/api/generated-api';
import { getTargetPoint } from '@crewlight/client-core/tasks/task-target';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useToast } from '../../components/overlays/toast-context';
import { useServices } from '../../hooks/use-runtime';

/** On Android, a geo URI opens whichever maps app the user has chosen. */
function createMapsUrl(destination: string): string {
  const encodedDestination = encodeURIComponent(destination);
  return Platform.OS === 'ios'
    ? `maps://?daddr=${encodedDestination}`
    : `geo:0,0?q=${encodedDestination}`;
}

/** Returns the function that hands the task's target to the maps app, or null without a target. */
export function useOpenMapsApp(task: Task): (() => void) | null {
  const { t } = useTranslation();
  const { externalApps } = useServices();
  const { showErrorToast } = useToast();
  const point = getTargetPoint(task);
  const destination = point ? `${point.lat},${point.lon}` : task.targetAddress;
  if (!destination) {
    return null;
  }
  return () => {
    externalApps
      .openUrl(createMapsUrl(destination))
      .catch(() => showErrorToast(t('tasks.navigateFailed')));
  };
}
