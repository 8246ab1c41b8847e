import type { Task } from '@crewlight/client-core/api/generated-api';
import type { TaskActionState } from '@crewlight/client-core/tasks/task-states';
import { useNextTaskAction } from '@crewlight/client-core/tasks/use-task-actions';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/buttons/Button';

const ACTION_ICONS: Record<TaskActionState, LucideIcon> = {
  accepted: Check,
  arrived: MapPinCheck,
  done: CircleCheckBig,
};

interface TaskActionButtonProps extends Pick<
  ButtonProps,
  'variant' | 'size' | 'style'
> {
  task: Task;
}

/** Accept, Arrived or Done. Renders nothing for a closed task or a user other than the assignee. */
export function TaskActionButton({
  task,
  ...buttonProps
}: TaskActionButtonProps) {
  const { t } = useTranslation();
  const action = useNextTaskAction(task);
  if (!action) {
    return null;
  }
  return (
    <Button
      {...buttonProps}
      label={t(`tasks.action.${action.state}`)}
      accessibilityHint={task.title}
      icon={
        buttonProps.size === 'small' ? undefined : ACTION_ICONS[action.state]
      }
      isDisabled={action.isDisabled}
      onPress={action.advanceTask}
    />
  );
}
