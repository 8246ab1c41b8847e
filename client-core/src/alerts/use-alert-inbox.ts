import { useMarkAlertsReadMutation, type Alert } from '../api/generated-api';
import { useFormatters } from '../format/formatters';
import { groupIntoSections } from '../format/sections';
import {
  useListAlertPagesInfiniteQuery,
  type AlertFilter,
} from './alert-pages-api';

export function useAlertInbox(filter: AlertFilter) {
  const { formatDay } = useFormatters();
  const query = useListAlertPagesInfiniteQuery(filter);
  const [markAlertsRead] = useMarkAlertsReadMutation();
  const alerts = query.currentData?.pages.flatMap(page => page.alerts) ?? [];
  // The server lists alerts as it raised them, which for a late upload is long after they occurred.
  const sortedAlerts = [...alerts].sort(
    (first, second) =>
      Date.parse(second.occurredAt) - Date.parse(first.occurredAt),
  );

  /** Opening an alert does not wait for this. After a failure, the alert stays unread. */
  function markRead({ id, isRead }: Alert): void {
    if (!isRead) {
      void markAlertsRead({ alertId: id });
    }
  }

  /** Leaves out the alerts that were raised after the list was loaded. */
  async function markAllRead(): Promise<void> {
    const [latestAlert] = alerts;
    if (latestAlert) {
      await markAlertsRead({
        alertId: latestAlert.id,
        includesEarlier: true,
      }).unwrap();
    }
  }

  return {
    query: { ...query, data: query.currentData },
    sections: groupIntoSections(sortedAlerts, alert =>
      formatDay(alert.occurredAt),
    ),
    markRead,
    markAllRead,
  };
}

export type AlertInbox = ReturnType<typeof useAlertInbox>;
