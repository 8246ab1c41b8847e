import type { Handlers } from '../handler';
import type { StandInData } from '../stand-in-data';

/** All managers share one inbox here. */
export function createAlertHandlers(data: StandInData): Handlers {
  const listUnreadAlerts = () => data.alerts.filter(alert => !alert.isRead);
  return {
    listGeofences: () => data.geofences,

    listAlerts: ({ filter }) => ({
      alerts: filter === 'unread' ? listUnreadAlerts() : data.alerts,
      nextCursor: null,
    }),

    countUnreadAlerts: () => ({ unreadCount: listUnreadAlerts().length }),

    markAlertsRead({ alertId, includesEarlier }) {
      for (const alert of data.alerts) {
        alert.isRead ||= includesEarlier
          ? Number(alert.id) <= Number(alertId)
          : alert.id === alertId;
      }
      return undefined;
    },

    getAlertSettings: () => data.alertSettings,

    changeAlertSettings: changes => Object.assign(data.alertSettings, changes),
  };
}
