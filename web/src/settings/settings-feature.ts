import { Settings } from 'lucide-react';
import { ALL_ROLES, type ConsoleFeature } from '../app/feature';
import { createLazyRoute } from '../app/lazy-route';

export const settingsFeature: ConsoleFeature = {
  roles: ALL_ROLES,
  routes: [
    {
      path: '/settings',
      lazy: createLazyRoute(
        async () => (await import('./SettingsLayout')).SettingsLayout,
      ),
      children: [
        {
          index: true,
          lazy: createLazyRoute(
            async () => (await import('./GeneralPage')).GeneralPage,
          ),
        },
        {
          path: 'tracking-notice',
          lazy: createLazyRoute(
            async () =>
              (await import('../privacy/TrackingNoticePage'))
                .TrackingNoticePage,
          ),
        },
        {
          path: 'access-log',
          lazy: createLazyRoute(
            async () =>
              (await import('../privacy/AccessLogPage')).AccessLogPage,
          ),
        },
        {
          path: 'my-data',
          lazy: createLazyRoute(
            async () =>
              (await import('../privacy/PersonalDataPage')).PersonalDataPage,
          ),
        },
      ],
    },
  ],
  railItem: {
    path: '/settings',
    icon: Settings,
    getLabel: t => t('settings.title'),
    isInFooter: true,
  },
};
