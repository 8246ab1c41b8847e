import { useTaskQuery } from '@crewlight/client-core/tasks/use-task-query';
import { Drawer, Skeleton } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { useFocusRestore } from '../../hooks/use-focus-restore';
import { CancelTaskDialog } from './CancelTaskDialog';
import { TaskDetail } from './TaskDetail';
import classes from './TaskDetailDrawer.module.css';

interface TaskDetailDrawerProps {
  taskId: string;
  onClose: () => void;
}

export function TaskDetailDrawer({ taskId, onClose }: TaskDetailDrawerProps) {
  const { t } = useTranslation();
  const query = useTaskQuery(taskId);
  const [isCancelling, setIsCancelling] = useState(false);
  useFocusRestore();
  return (
    <>
      <Drawer
        opened
        position="right"
        size={420}
        padding="lg"
        title={t('tasks.task')}
        classNames={classes}
        closeOnEscape={!isCancelling}
        closeButtonProps={{ 'aria-label': t('common.close'), radius: 'xl' }}
        onClose={onClose}
      >
        <QueryView
          query={{ ...query, currentData: query.data }}
          skeleton={<Skeleton height={320} radius="lg" />}
        >
          {task => (
            <TaskDetail
              task={task}
              onCancelClick={() => setIsCancelling(true)}
            />
          )}
        </QueryView>
      </Drawer>
      {isCancelling && query.data && (
        <CancelTaskDialog
          task={query.data}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
