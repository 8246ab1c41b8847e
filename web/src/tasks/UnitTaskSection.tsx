import type { Unit } from '@crewlight/client-core/api/generated-api';
import { getUnavailableReason } from '@crewlight/client-core/chat/unit-recipient';
import { useTaskList } from '@crewlight/client-core/tasks/use-task-list';
import { Skeleton, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../components/QueryView';
import { SectionHeader } from '../components/SectionHeader';
import { LoadMoreTasksButton } from './LoadMoreTasksButton';
import { TaskCard } from './TaskCard';
import { TaskFacts } from './TaskFacts';
import { TaskProgressLine } from './TaskProgressLine';

/** A unit's open tasks, and the reason when it cannot get any. */
export function UnitTaskSection({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const list = useTaskList({ filter: 'open', unitId: unit.id });
  const reason = getUnavailableReason(unit);
  const hasTasks = list.tasks.length > 0;
  return (
    <Stack gap="sm">
      <SectionHeader title={t('tasks.title')}>
        {hasTasks && (
          <Text size="xs" c="dimmed">
            {t('tasks.openCount', { total: list.openCount ?? 0 })}
          </Text>
        )}
      </SectionHeader>
      <QueryView
        query={list.query}
        isCompact
        skeleton={<Skeleton height={64} radius="lg" />}
      >
        {() => (
          <>
            {(reason !== null || !hasTasks) && (
              <Text size="sm" c="dimmed">
                {reason
                  ? t(`chat.unavailable.${reason}`)
                  : t('tasks.empty.unit')}
              </Text>
            )}
            {list.tasks.map(task => (
              <TaskCard key={task.id} task={task}>
                <TaskFacts task={task} />
                <TaskProgressLine task={task} />
              </TaskCard>
            ))}
            <LoadMoreTasksButton list={list} />
          </>
        )}
      </QueryView>
    </Stack>
  );
}
