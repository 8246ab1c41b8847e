import { MapIcon } from 'lucide-react';
import { MANAGER_ROLES, type ConsoleFeature } from '../app/feature';

export const liveMapFeature: ConsoleFeature = {
  roles: MANAGER_ROLES,
  routes: [
    {
      path: '/map',
      lazy: {
        Component: async () => (await import('./LiveMapPage')).LiveMapPage,
      },
    },
  ],
  railItem: {
    path: '/map',
    icon: MapIcon,
    getLabel: t => t('webConsole.rail.map'),
  },
};
