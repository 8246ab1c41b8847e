import { History } from 'lucide-react';
import { ALL_ROLES, type ConsoleFeature } from '../app/feature';
import { createLazyRoute } from '../app/lazy-route';

export const historyFeature: ConsoleFeature = {
  roles: ALL_ROLES,
  routes: [
    {
      path: '/history',
      lazy: createLazyRoute(
        async () => (await import('./HistoryPage')).HistoryPage,
      ),
    },
  ],
  railItem: {
    path: '/history',
    icon: History,
    getLabel: t => t('webConsole.rail.history'),
  },
};
