import { Bell } from 'lucide-react';
import { MANAGER_ROLES, type ConsoleFeature } from '../app/feature';
import { createLazyRoute } from '../app/lazy-route';
import { UnreadAlertBadge } from './UnreadAlertBadge';

export const alertsFeature: ConsoleFeature = {
  roles: MANAGER_ROLES,
  routes: [
    {
      path: '/alerts',
      lazy: createLazyRoute(
        async () => (await import('./AlertsPage')).AlertsPage,
      ),
    },
  ],
  railItem: {
    path: '/alerts',
    icon: Bell,
    getLabel: t => t('alerts.title'),
    Badge: UnreadAlertBadge,
  },
};
