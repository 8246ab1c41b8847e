import { ChartColumn } from 'lucide-react';
import { redirect } from 'react-router';
import { MANAGER_ROLES, type ConsoleFeature } from '../app/feature';
import { createLazyRoute } from '../app/lazy-route';

export const reportsFeature: ConsoleFeature = {
  roles: MANAGER_ROLES,
  routes: [
    {
      path: '/reports',
      element: null,
      loader: () => redirect('/reports/mileage'),
    },
    {
      path: '/reports/presence',
      lazy: createLazyRoute(
        async () => (await import('./presence/PresencePage')).PresencePage,
      ),
    },
    {
      path: '/reports/:reportName',
      lazy: createLazyRoute(
        async () => (await import('./ReportsPage')).ReportsPage,
      ),
    },
  ],
  railItem: {
    path: '/reports',
    icon: ChartColumn,
    getLabel: t => t('reports.title'),
  },
};
