import { SECOND_MS } from '../format/durations';
import { useDebouncedValue } from '../hooks/use-debounced-value';
import { selectSocketState } from '../realtime/connection-slice';
import { useSharedSelector } from '../store/shared-store';
import { useQueuedTaskActions } from './use-queued-task-actions';

/** An upload that finishes within this time shows no notice. */
const NOTICE_DELAY_MS = 2 * SECOND_MS;

/** Counts the user's task actions that could not be sent at once. */
export function useWaitingActionCount(): number {
  const isConnected = useSharedSelector(selectSocketState) === 'connected';
  const queuedCount = useQueuedTaskActions().length;
  const isDelayed = useDebouncedValue(queuedCount > 0, NOTICE_DELAY_MS);
  return isConnected && !isDelayed ? 0 : queuedCount;
}
