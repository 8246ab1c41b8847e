import { History } from 'lucide-react';
import { ALL_ROLES, type ConsoleFeature } from '../app/feature';

export const historyFeature: ConsoleFeature = {
  roles: ALL_ROLES,
  routes: [
    {
      path: '/history',
      lazy: {
        Component: async () => (await import('./HistoryPage')).HistoryPage,
      },
    },
  ],
  railItem: {
    path: '/history',
    icon: History,
    getLabel: t => t('webConsole.rail.history'),
  },
};
