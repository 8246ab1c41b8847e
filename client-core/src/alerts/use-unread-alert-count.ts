import { useCountUnreadAlertsQuery } from '../api/generated-api';

export function useUnreadAlertCount(): number {
  return useCountUnreadAlertsQuery().data?.unreadCount ?? 0;
}
