import { joinDetails } from '@crewlight/client-core/format/text';
import type { CurrentTask } from '@crewlight/client-core/tasks/current-task';
import { formatTarget } from '@crewlight/client-core/tasks/task-target';
import { useTaskLabels } from '@crewlight/client-core/tasks/use-task-labels';
import {
  MIN_TOUCH_TARGET_SIZE,
  spacing,
} from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Navigation from 'lucide-react-native/icons/navigation';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Touchable } from '../../components/buttons/Touchable';
import { Card } from '../../components/display/Card';
import { Text } from '../../components/display/Text';
import { useIsShortWindow } from '../../hooks/use-is-short-window';
import { ArrivalFact } from './ArrivalFact';
import { TaskActionButton } from './TaskActionButton';
import { TaskFact } from './TaskFact';
import { TaskStateBadge } from './TaskStateBadge';
import { useOpenMapsApp } from './use-open-maps-app';

interface NextTaskCardProps {
  task: CurrentTask;
  /** Off shift, the screen's main action is Start shift, so the task's button is outlined. */
  isOnShift: boolean;
  /** Receives the row of buttons. */
  actionsRef: Ref<View>;
}

export function NextTaskCard({
  task,
  isOnShift,
  actionsRef,
}: NextTaskCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dueCountdownText, isOverdue } = useTaskLabels(task);
  const isCompact = useIsShortWindow();
  const openMapsApp = useOpenMapsApp(task);
  return (
    <Card isCompact={isCompact} role="group" aria-label={task.title}>
      <Touchable
        accessibilityHint={t('tasks.detail.open')}
        hasRipple={false}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        style={styles.summary}
      >
        <View style={styles.header}>
          <Text
            variant="caption"
            color={isOverdue ? 'danger' : 'textSecondary'}
            style={styles.dueText}
          >
            {joinDetails(t('tasks.nextTask'), dueCountdownText)}
          </Text>
          <TaskStateBadge task={task} />
        </View>
        <Text variant="title" numberOfLines={2}>
          {task.title}
        </Text>
        {task.note ? (
          <Text
            variant="label"
            color="textSecondary"
            numberOfLines={isCompact ? 1 : 2}
          >
            {task.note}
          </Text>
        ) : null}
        <TaskFact icon={Flag} text={formatTarget(task)} />
        <ArrivalFact task={task} />
      </Touchable>
      <View
        ref={actionsRef}
        style={[styles.actions, isCompact && styles.compactActions]}
      >
        <TaskActionButton
          task={task}
          variant={isOnShift ? 'primary' : 'outline'}
          style={[styles.mainAction, isCompact && styles.compactMainAction]}
        />
        {openMapsApp && task.state !== 'arrived' && (
          <Button
            label={t('tasks.navigate')}
            icon={Navigation}
            variant="neutral"
            size="small"
            onPress={openMapsApp}
            style={styles.secondaryAction}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dueText: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  compactActions: { paddingTop: 0 },
  mainAction: { flexGrow: 8 },
  compactMainAction: {
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
  },
  secondaryAction: { flexGrow: 1 },
});
