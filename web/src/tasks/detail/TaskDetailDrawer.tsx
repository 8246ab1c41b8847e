import { getTaskCopyValues } from '@crewlight/client-core/tasks/task-copy';
import type { TaskFormValues } from '@crewlight/client-core/tasks/use-task-form';
import { useTaskQuery } from '@crewlight/client-core/tasks/use-task-query';
import { Drawer, Skeleton, Stack } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { useFocusRestore } from '../../hooks/use-focus-restore';
import { TaskEditorDialog } from '../editor/TaskEditorDialog';
import { CancelTaskDialog } from './CancelTaskDialog';
import { TaskDetail } from './TaskDetail';
import classes from './TaskDetailDrawer.module.css';

function TaskDetailSkeleton() {
  const { t } = useTranslation();
  return (
    <Stack gap="lg" role="status" aria-label={t('common.loading')}>
      <Skeleton height={20} width="60%" />
      <Skeleton height={12} width="45%" />
      <Skeleton height={260} radius="lg" />
      <Skeleton height={88} radius="lg" />
    </Stack>
  );
}

interface TaskDetailDrawerProps {
  taskId: string;
  onClose: () => void;
}

export function TaskDetailDrawer({ taskId, onClose }: TaskDetailDrawerProps) {
  const { t } = useTranslation();
  const query = useTaskQuery(taskId);
  const [isCancelling, setIsCancelling] = useState(false);
  const [copyValues, setCopyValues] = useState<TaskFormValues | null>(null);
  useFocusRestore();
  if (copyValues) {
    return <TaskEditorDialog initialValues={copyValues} onClose={onClose} />;
  }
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
          skeleton={<TaskDetailSkeleton />}
        >
          {task => (
            <TaskDetail
              task={task}
              onCopyClick={() =>
                setCopyValues(getTaskCopyValues(task, Date.now()))
              }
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
