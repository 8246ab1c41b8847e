import type { Task } from '@crewlight/client-core/api/generated-api';
import { useSession } from '@crewlight/client-core/session/session-context';
import { isTaskOpen } from '@crewlight/client-core/tasks/task-states';
import { getTargetPoint } from '@crewlight/client-core/tasks/task-target';
import { useCurrentTask } from '@crewlight/client-core/tasks/use-current-task';
import { useTaskQuery } from '@crewlight/client-core/tasks/use-task-query';
import { spacing } from '@crewlight/client-core/theme/tokens';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/display/Card';
import { Divider } from '../../components/display/Divider';
import { LinkedText } from '../../components/display/LinkedText';
import { Text } from '../../components/display/Text';
import { LoadingRegion } from '../../components/feedback/LoadingRegion';
import { QueryContent } from '../../components/feedback/QueryContent';
import { TextCardSkeleton } from '../../components/feedback/TextCardSkeleton';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import type { StackScreenProps } from '../../navigation/navigators';
import { CancelTaskRow } from './CancelTaskRow';
import { CopyTaskRow } from './CopyTaskRow';
import { TargetMap } from './TargetMap';
import { TaskActionButton } from './TaskActionButton';
import { TaskFacts } from './TaskFacts';
import { TaskParticipants } from './TaskParticipants';
import { TaskProgressLine } from './TaskProgressLine';
import { useOpenMapsApp } from './use-open-maps-app';

interface TaskDetailProps {
  task: Task;
  onRefresh: () => unknown;
}

function TaskDetail({ task: storedTask, onRefresh }: TaskDetailProps) {
  const { t } = useTranslation();
  const { user } = useSession();
  const task = useCurrentTask(storedTask);
  const openMapsApp = useOpenMapsApp(task);
  const point = getTargetPoint(task);
  const hasAction = task.assigneeId === user.id && isTaskOpen(task);
  return (
    <>
      <ScrollContent
        onRefresh={onRefresh}
        contentContainerStyle={styles.content}
      >
        {point && <TargetMap point={point} height={168} />}
        <Card>
          <View style={styles.texts}>
            <Text role="heading" variant="title" selectable>
              {task.title}
            </Text>
            {task.note ? (
              <LinkedText color="textSecondary">{task.note}</LinkedText>
            ) : null}
          </View>
          <TaskFacts task={task} />
          {hasAction && openMapsApp && (
            <Button
              label={t('tasks.navigate')}
              icon={Navigation}
              variant="neutral"
              size="small"
              onPress={openMapsApp}
            />
          )}
          <Divider />
          <TaskProgressLine task={task} />
        </Card>
        <TaskParticipants task={task} />
        {user.role !== 'employee' && <CopyTaskRow task={task} />}
        <CancelTaskRow task={task} />
      </ScrollContent>
      {hasAction && (
        <ScreenFooter>
          <TaskActionButton task={task} />
        </ScreenFooter>
      )}
    </>
  );
}

function TaskDetailSkeleton() {
  return (
    <LoadingRegion style={styles.skeleton}>
      <TextCardSkeleton height={200} />
      <TextCardSkeleton height={74} lineCount={1} />
    </LoadingRegion>
  );
}

export function TaskDetailScreen({ route }: StackScreenProps<'TaskDetail'>) {
  const { t } = useTranslation();
  const query = useTaskQuery(route.params.taskId);
  return (
    <Screen>
      <ScreenHeader title={t('tasks.task')} />
      <QueryContent query={query} skeleton={<TaskDetailSkeleton />}>
        {task => <TaskDetail task={task} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  texts: { gap: spacing.xs },
  skeleton: {
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
  },
});
