import { useSharedSelector } from '@crewlight/client-core/store/shared-store';
import type { TaskListViewModel } from '@crewlight/client-core/tasks/use-task-list';
import { useWaitingActionCount } from '@crewlight/client-core/tasks/use-waiting-action-count';
import { spacing } from '@crewlight/client-core/theme/tokens';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/display/RowGroup';
import { Notice } from '../../components/feedback/Notice';
import { StaleDataNotice } from '../../components/feedback/StaleDataNotice';
import { CancellationNotice } from './CancellationNotice';
import { NextTaskCard } from './NextTaskCard';
import { TaskActionButton } from './TaskActionButton';
import { TaskRow } from './TaskRow';
import { TaskSectionStatus } from './TaskSectionStatus';

interface MyTaskSectionProps {
  list: TaskListViewModel;
  isOnShift: boolean;
  nextTaskActionsRef: Ref<View>;
}

/** The employee's open tasks on My Day. */
export function MyTaskSection({
  list,
  isOnShift,
  nextTaskActionsRef,
}: MyTaskSectionProps) {
  const { t } = useTranslation();
  const cancelledTaskIds = useSharedSelector(
    state => state.tasks.cancelledTaskIds,
  );
  const waitingActionCount = useWaitingActionCount();
  const [nextTask, ...otherTasks] = list.tasks;
  return (
    <View style={styles.section}>
      <StaleDataNotice query={list.query} />
      {cancelledTaskIds.map(taskId => (
        <CancellationNotice key={taskId} taskId={taskId} />
      ))}
      {nextTask && (
        <NextTaskCard
          task={nextTask}
          isOnShift={isOnShift}
          actionsRef={nextTaskActionsRef}
        />
      )}
      {waitingActionCount > 0 && (
        <Notice
          icon={CloudUpload}
          message={t('tasks.waitingActions', { count: waitingActionCount })}
        />
      )}
      {otherTasks.length > 0 && (
        <RowGroup dividerInset={spacing.lg}>
          {otherTasks.map(task => (
            <TaskRow
              key={task.id}
              task={task}
              trailing={
                <TaskActionButton task={task} variant="tonal" size="small" />
              }
            />
          ))}
        </RowGroup>
      )}
      <TaskSectionStatus
        list={list}
        emptyDescription={t('tasks.empty.employee')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
