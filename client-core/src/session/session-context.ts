import { createContext, useContext } from 'react';
import type { Session } from '../api/generated-api';

/** Each client provides this around its signed-in screens. */
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession requires a SessionContext provider');
  }
  return session;
}
