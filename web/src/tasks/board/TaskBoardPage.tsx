import { useTaskList } from '@crewlight/client-core/tasks/use-task-list';
import { Skeleton } from '@mantine/core';
import { ClipboardList, Clock } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { QueryView } from '../../components/QueryView';
import { NewTaskButton } from '../NewTaskButton';
import { BoardColumn, ClosedColumn } from './BoardColumn';
import { BoardToolbar } from './BoardToolbar';
import classes from './TaskBoard.module.css';
import { useBoardFilter } from './use-board-filter';

const OPEN_STATES = ['sent', 'accepted', 'arrived'] as const;

function BoardSkeleton() {
  const { t } = useTranslation();
  return (
    <div
      className={classes.board}
      role="status"
      aria-label={t('common.loading')}
    >
      {[...OPEN_STATES, 'done'].map(state => (
        <div key={state} className={classes.column}>
          <Skeleton height={14} width="40%" my={13} />
          <Skeleton height={132} radius="lg" />
          <Skeleton height={132} radius="lg" />
        </div>
      ))}
    </div>
  );
}

export function TaskBoardPage() {
  const { t } = useTranslation();
  const { filter, unitId } = useBoardFilter();
  const openList = useTaskList({ filter, unitId });
  const closedList = useTaskList({ filter: 'closed', unitId });
  const isClosedColumnShown = filter === 'open';
  const isClosedListEmpty =
    closedList.query.currentData !== undefined && closedList.tasks.length === 0;

  function renderBoard() {
    if (
      openList.tasks.length === 0 &&
      (!isClosedColumnShown || isClosedListEmpty)
    ) {
      return (
        <EmptyState
          icon={filter === 'open' ? ClipboardList : Clock}
          title={t(`tasks.emptyTitle.${filter}`)}
          description={t(`tasks.empty.${filter}`)}
          action={filter === 'open' && <NewTaskButton />}
        />
      );
    }
    return (
      <div className={classes.board}>
        {OPEN_STATES.map(state => (
          <BoardColumn
            key={state}
            state={state}
            tasks={openList.tasks.filter(task => task.state === state)}
            hasMoreTasks={openList.query.hasNextPage}
          />
        ))}
        {isClosedColumnShown && <ClosedColumn list={closedList} />}
      </div>
    );
  }

  return (
    <div className={classes.page}>
      <PageHeader
        title={t('tasks.title')}
        subtitle={t('tasks.board.subtitle')}
        actions={<NewTaskButton />}
      />
      <BoardToolbar list={openList} />
      <QueryView query={openList.query} skeleton={<BoardSkeleton />}>
        {renderBoard}
      </QueryView>
    </div>
  );
}
