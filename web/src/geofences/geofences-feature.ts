import { Building2 } from 'lucide-react';
import { MANAGER_ROLES, type ConsoleFeature } from '../app/feature';
import { createLazyRoute } from '../app/lazy-route';

export const geofencesFeature: ConsoleFeature = {
  roles: MANAGER_ROLES,
  routes: [
    {
      path: '/sites',
      lazy: createLazyRoute(
        async () => (await import('./GeofencesPage')).GeofencesPage,
      ),
    },
  ],
  railItem: {
    path: '/sites',
    icon: Building2,
    getLabel: t => t('geofences.title'),
  },
};
