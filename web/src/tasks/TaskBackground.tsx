import { useSession } from '@crewlight/client-core/session/session-context';
import { startTaskSync } from '@crewlight/client-core/tasks/task-sync';
import { lazy, Suspense, useEffect } from 'react';
import { useConsoleDispatch } from '../store/hooks';
import { useTaskParams } from './use-task-params';

const TaskEditorDialog = lazy(async () => ({
  default: (await import('./editor/TaskEditorDialog')).TaskEditorDialog,
}));
const TaskDetailDrawer = lazy(async () => ({
  default: (await import('./detail/TaskDetailDrawer')).TaskDetailDrawer,
}));

/** Applies live task updates, and shows the editor or the detail that the URL names. */
export function TaskBackground() {
  const dispatch = useConsoleDispatch();
  const userId = useSession().user.id;
  const { isEditorOpen, initialValues, detailTaskId, closeTask } =
    useTaskParams();
  useEffect(() => dispatch(startTaskSync(userId)).stop, [dispatch, userId]);
  return (
    <Suspense>
      {isEditorOpen && (
        <TaskEditorDialog initialValues={initialValues} onClose={closeTask} />
      )}
      {detailTaskId && (
        <TaskDetailDrawer
          key={detailTaskId}
          taskId={detailTaskId}
          onClose={closeTask}
        />
      )}
    </Suspense>
  );
}
