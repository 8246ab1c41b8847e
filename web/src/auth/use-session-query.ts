import { useGetSessionQuery } from '@crewlight/client-core/api/generated-api';
import { useConsoleSelector } from '../store/hooks';

/** Asks the server whose session the cookie holds, unless the session is known to have ended. */
export function useSessionQuery() {
  const status = useConsoleSelector(state => state.session.status);
  const { currentData, error, refetch } = useGetSessionQuery(undefined, {
    skip: status !== 'open',
  });
  return { status, session: currentData, error, refetch };
}
