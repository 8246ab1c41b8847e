import { Shield } from 'lucide-react';
import { redirect } from 'react-router';
import type { ConsoleFeature } from '../app/feature';
import { createLazyRoute } from '../app/lazy-route';
import { ADMIN_TABS } from './admin-tabs';
import { PendingDeletionBadge } from './deletion/PendingDeletionBadge';

export const adminFeature: ConsoleFeature = {
  roles: ['admin'],
  routes: [
    { path: '/admin', element: null, loader: () => redirect('/admin/users') },
    {
      lazy: createLazyRoute(
        async () => (await import('./AdminLayout')).AdminLayout,
      ),
      children: ADMIN_TABS.map(({ path, loadPage }) => ({
        path,
        lazy: createLazyRoute(loadPage),
      })),
    },
  ],
  railItem: {
    path: '/admin',
    icon: Shield,
    getLabel: t => t('webConsole.rail.admin'),
    Badge: PendingDeletionBadge,
  },
};
