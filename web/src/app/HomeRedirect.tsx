import { useSession } from '@crewlight/client-core/session/session-context';
import { Navigate } from 'react-router';
import { getRailItems } from './features';

export function HomeRedirect() {
  const { user } = useSession();
  const [homeItem] = getRailItems(user.role);
  return homeItem && <Navigate to={homeItem.path} replace />;
}
