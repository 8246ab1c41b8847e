import { Shield } from 'lucide-react';
import { redirect } from 'react-router';
import type { ConsoleFeature } from '../app/feature';
import { ADMIN_TABS } from './admin-tabs';
import { PendingDeletionBadge } from './deletion/PendingDeletionBadge';

export const adminFeature: ConsoleFeature = {
  roles: ['admin'],
  routes: [
    { path: '/admin', element: null, loader: () => redirect('/admin/users') },
    {
      lazy: {
        Component: async () => (await import('./AdminLayout')).AdminLayout,
      },
      children: ADMIN_TABS.map(({ path, loadPage }) => ({
        path,
        lazy: { Component: loadPage },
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
