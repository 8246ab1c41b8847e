import { Settings } from 'lucide-react';
import { ALL_ROLES, type ConsoleFeature } from '../app/feature';

export const settingsFeature: ConsoleFeature = {
  roles: ALL_ROLES,
  routes: [
    {
      path: '/settings',
      lazy: {
        Component: async () =>
          (await import('./SettingsLayout')).SettingsLayout,
      },
      children: [
        {
          index: true,
          lazy: {
            Component: async () => (await import('./GeneralPage')).GeneralPage,
          },
        },
        {
          path: 'tracking-notice',
          lazy: {
            Component: async () =>
              (await import('../privacy/TrackingNoticePage'))
                .TrackingNoticePage,
          },
        },
        {
          path: 'access-log',
          lazy: {
            Component: async () =>
              (await import('../privacy/AccessLogPage')).AccessLogPage,
          },
        },
        {
          path: 'my-data',
          lazy: {
            Component: async () =>
              (await import('../privacy/PersonalDataPage')).PersonalDataPage,
          },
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
