import { shallowEqual } from 'react-redux';
import { useSession } from '../session/session-context';
import { useSharedSelector } from '../store/shared-store';
import type { TaskAction } from './task-action-slice';

/** Omits the actions that earlier users of the phone left in the queue. */
export function useQueuedTaskActions(): TaskAction[] {
  const { user } = useSession();
  return useSharedSelector(
    state => state.taskActions.queue.filter(({ userId }) => userId === user.id),
    shallowEqual,
  );
}
