import type { Task } from '@crewlight/client-core/api/generated-api';
import { joinDetails } from '@crewlight/client-core/format/text';
import { formatShortTarget } from '@crewlight/client-core/tasks/task-target';
import { useTaskLabels } from '@crewlight/client-core/tasks/use-task-labels';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Text } from '../../components/display/Text';

interface TaskRowProps {
  task: Task;
  trailing: ReactNode;
}

/** A task in two lines, for use in a RowGroup. Opens the task. */
export function TaskRow({ task, trailing }: TaskRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dueText, isOverdue } = useTaskLabels(task);
  const details = joinDetails(formatShortTarget(task), dueText);
  return (
    <View style={styles.row}>
      <Touchable
        hasRipple={false}
        onPress={() =>
          navigation.navigate('TaskDetail', { taskId: task.id }, { pop: true })
        }
        style={styles.texts}
      >
        <Text isStrong numberOfLines={2}>
          {task.title}
        </Text>
        <Text
          variant="label"
          color={isOverdue ? 'danger' : 'textSecondary'}
          numberOfLines={2}
        >
          {details || t('tasks.sentBy', { name: task.creatorName })}
        </Text>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, paddingVertical: spacing.lg },
});
