import type { Unit } from '@crewlight/client-core/api/generated-api';
import { getUnavailableReason } from '@crewlight/client-core/chat/unit-recipient';
import { useTaskList } from '@crewlight/client-core/tasks/use-task-list';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/display/RowGroup';
import { SectionHeader } from '../../components/display/SectionHeader';
import { TaskRow } from './TaskRow';
import { TaskSectionStatus } from './TaskSectionStatus';
import { TaskStateBadge } from './TaskStateBadge';

/** A unit's open tasks on Unit detail. */
export function UnitTaskSection({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const list = useTaskList({ filter: 'open', unitId: unit.id });
  const { tasks, openCount } = list;
  if (tasks.length === 0 && getUnavailableReason(unit) !== null) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('tasks.title')}
        detail={
          openCount ? t('tasks.openCount', { total: openCount }) : undefined
        }
      />
      {tasks.length > 0 && (
        <RowGroup dividerInset={spacing.lg}>
          {tasks.map(task => (
            <TaskRow
              key={task.id}
              task={task}
              trailing={<TaskStateBadge task={task} />}
            />
          ))}
        </RowGroup>
      )}
      <TaskSectionStatus list={list} emptyDescription={t('tasks.empty.unit')} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
