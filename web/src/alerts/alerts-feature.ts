import { Bell } from 'lucide-react';
import { MANAGER_ROLES, type ConsoleFeature } from '../app/feature';
import { UnreadAlertBadge } from './UnreadAlertBadge';

export const alertsFeature: ConsoleFeature = {
  roles: MANAGER_ROLES,
  routes: [
    {
      path: '/alerts',
      lazy: {
        Component: async () => (await import('./AlertsPage')).AlertsPage,
      },
    },
  ],
  railItem: {
    path: '/alerts',
    icon: Bell,
    getLabel: t => t('alerts.title'),
    Badge: UnreadAlertBadge,
  },
};
