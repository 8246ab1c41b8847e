import type { CurrentTask } from '@crewlight/client-core/tasks/current-task';
import { formatTarget } from '@crewlight/client-core/tasks/task-target';
import { useTaskLabels } from '@crewlight/client-core/tasks/use-task-labels';
import { useWaitingActionCount } from '@crewlight/client-core/tasks/use-waiting-action-count';
import { spacing } from '@crewlight/client-core/theme/tokens';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Flag from 'lucide-react-native/icons/flag';
import Van from 'lucide-react-native/icons/van';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ArrivalFact } from './ArrivalFact';
import { TaskFact } from './TaskFact';

/** Where, when and with which vehicle. Lines without a value are left out. */
export function TaskFacts({ task }: { task: CurrentTask }) {
  const { t } = useTranslation();
  const { dueCountdownText, isOverdue } = useTaskLabels(task);
  const isWaiting = useWaitingActionCount() > 0 && task.isUploadPending;
  const targetText = formatTarget(task);
  if (!targetText && !dueCountdownText && !task.vehicleName && !isWaiting) {
    return null;
  }
  return (
    <View style={styles.facts}>
      <TaskFact icon={Flag} text={targetText} />
      <TaskFact
        icon={Clock}
        text={dueCountdownText}
        color={isOverdue ? 'danger' : undefined}
      />
      <TaskFact icon={Van} text={task.vehicleName} />
      <ArrivalFact task={task} />
      <TaskFact
        icon={CloudUpload}
        text={isWaiting && t('tasks.uploadPending')}
        color="textSecondary"
      />
    </View>
  );
}

const styles = StyleSheet.create({ facts: { gap: spacing.xs } });
