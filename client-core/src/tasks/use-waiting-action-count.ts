import { selectSocketState } from '../realtime/connection-slice';
import { useSession } from '../session/session-context';
import { useSharedSelector } from '../store/shared-store';

/** Counts the user's queued task actions while there is no connection to send them on. */
export function useWaitingActionCount(): number {
  const { user } = useSession();
  return useSharedSelector(state =>
    selectSocketState(state) === 'connected'
      ? 0
      : state.taskActions.queue.filter(({ userId }) => userId === user.id)
          .length,
  );
}
