import { useMessageTime } from '@crewlight/client-core/chat/use-message-time';
import type { CurrentTask } from '@crewlight/client-core/tasks/current-task';
import type { TaskListViewModel } from '@crewlight/client-core/tasks/use-task-list';
import { Badge, Group, Skeleton, Text, Title } from '@mantine/core';
import {
  CircleCheck,
  MapPinCheck,
  Navigation,
  SendHorizontal,
} from 'lucide-react';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { QueryView } from '../../components/QueryView';
import { LoadMoreTasksButton } from '../LoadMoreTasksButton';
import { TaskCard } from '../TaskCard';
import { TaskFacts } from '../TaskFacts';
import classes from './TaskBoard.module.css';

const COLUMN_ICONS = {
  sent: SendHorizontal,
  accepted: Navigation,
  arrived: MapPinCheck,
  done: CircleCheck,
};

function BoardCard({ task }: { task: CurrentTask }) {
  const { t } = useTranslation();
  const timeText = useMessageTime(task.transitions.at(-1)?.occurredAt ?? null);
  return (
    <TaskCard
      task={task}
      header={
        task.state === 'cancelled' && (
          <Badge color="danger">{t('tasks.state.cancelled')}</Badge>
        )
      }
    >
      <TaskFacts task={task} />
      <Group gap="sm" mt={2} wrap="nowrap">
        <Avatar name={task.assigneeName} size={26} />
        <Text flex={1} size="xs" fw={500} truncate>
          {task.assigneeName}
        </Text>
        <Text size="xs" c="dimmed" className={classes.cardTime}>
          {timeText}
        </Text>
      </Group>
    </TaskCard>
  );
}

interface BoardColumnProps extends PropsWithChildren {
  state: keyof typeof COLUMN_ICONS;
  tasks: CurrentTask[];
  hasMoreTasks: boolean;
}

export function BoardColumn({
  state,
  tasks,
  hasMoreTasks,
  children,
}: BoardColumnProps) {
  const { t } = useTranslation();
  const title = t(`tasks.state.${state}`);
  const Icon = COLUMN_ICONS[state];
  return (
    <section className={classes.column} aria-label={title}>
      <div className={classes.columnHeader}>
        <Icon size={16} />
        <Title order={2} fz="sm" c="var(--color-text-primary)">
          {title}
        </Title>
        {tasks.length}
        {hasMoreTasks && '+'}
      </div>
      <div className={classes.cards}>
        {tasks.map(task => (
          <BoardCard key={task.id} task={task} />
        ))}
        {tasks.length === 0 && (
          <div className={classes.emptyColumn}>
            {t('tasks.board.emptyColumn')}
          </div>
        )}
        {children}
      </div>
    </section>
  );
}

/** Done and cancelled tasks, newest first. */
export function ClosedColumn({ list }: { list: TaskListViewModel }) {
  return (
    <QueryView
      query={list.query}
      skeleton={<Skeleton height={184} radius="lg" />}
    >
      {() => (
        <BoardColumn
          state="done"
          tasks={list.tasks}
          hasMoreTasks={list.query.hasNextPage}
        >
          <LoadMoreTasksButton list={list} />
        </BoardColumn>
      )}
    </QueryView>
  );
}
