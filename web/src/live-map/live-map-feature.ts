import { MapIcon } from 'lucide-react';
import { MANAGER_ROLES, type ConsoleFeature } from '../app/feature';
import { createLazyRoute } from '../app/lazy-route';

export const liveMapFeature: ConsoleFeature = {
  roles: MANAGER_ROLES,
  routes: [
    {
      path: '/map',
      lazy: createLazyRoute(
        async () => (await import('./LiveMapPage')).LiveMapPage,
      ),
    },
  ],
  railItem: {
    path: '/map',
    icon: MapIcon,
    getLabel: t => t('webConsole.rail.map'),
  },
};
