import { useMessageTime } from '@crewlight/client-core/chat/use-message-time';
import type { CurrentTask } from '@crewlight/client-core/tasks/current-task';
import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Avatar } from '../../components/display/Avatar';
import { Card } from '../../components/display/Card';
import { Text } from '../../components/display/Text';
import { TaskFacts } from './TaskFacts';
import { TaskStateBadge } from './TaskStateBadge';

export function TaskListCard({ task }: { task: CurrentTask }) {
  const navigation = useNavigation();
  const timeText = useMessageTime(task.transitions.at(-1)?.occurredAt ?? null);
  return (
    <Touchable
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      style={styles.touchable}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <Text isStrong numberOfLines={2} style={styles.fill}>
            {task.title}
          </Text>
          <TaskStateBadge task={task} />
        </View>
        <TaskFacts task={task} />
        <View style={styles.assignee}>
          <Avatar name={task.assigneeName} size={28} />
          <Text
            variant="label"
            color="textSecondary"
            numberOfLines={1}
            style={styles.fill}
          >
            {task.assigneeName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {timeText}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: {
    marginHorizontal: spacing.lg,
    marginVertical: 6,
    borderRadius: radii.card,
  },
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  assignee: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  fill: { flex: 1 },
});
