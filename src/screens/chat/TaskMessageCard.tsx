import type { TaskMessageRow } from '@crewlight/client-core/chat/message-rows';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { useCurrentTask } from '@crewlight/client-core/tasks/use-current-task';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Card } from '../../components/display/Card';
import { Divider } from '../../components/display/Divider';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { TaskActionButton } from '../tasks/TaskActionButton';
import { TaskFacts } from '../tasks/TaskFacts';
import { TaskProgressLine } from '../tasks/TaskProgressLine';
import { MessageStatusIcon } from './MessageStatusIcon';

export function TaskMessageCard({ row }: { row: TaskMessageRow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const task = useCurrentTask(row.task);
  const isCancelled = task.state === 'cancelled';
  return (
    <Card
      role="group"
      aria-label={task.title}
      style={[styles.card, row.status ? styles.own : styles.received]}
    >
      <Touchable
        accessibilityHint={t('tasks.detail.open')}
        hasRipple={false}
        onPress={() =>
          navigation.navigate('TaskDetail', { taskId: task.id }, { pop: true })
        }
        style={styles.summary}
      >
        <View style={styles.header}>
          <Icon icon={ClipboardList} size={16} color="accentText" />
          <Text
            variant="caption"
            color="accentText"
            isStrong
            style={styles.kind}
          >
            {t('tasks.task')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatTime(row.time)}
          </Text>
          {row.status && (
            <MessageStatusIcon status={row.status} color="textSecondary" />
          )}
        </View>
        <View>
          <Text
            variant="title"
            color={isCancelled ? 'textSecondary' : 'textPrimary'}
          >
            {task.title}
          </Text>
          {task.note ? (
            <Text variant="label" color="textSecondary" numberOfLines={4}>
              {task.note}
            </Text>
          ) : null}
        </View>
        <TaskFacts task={task} />
      </Touchable>
      <Divider />
      <TaskProgressLine task={task} />
      <TaskActionButton task={task} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '88%', maxWidth: 420 },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  received: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
  summary: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  kind: { flex: 1 },
});
