import type { RouteObject } from 'react-router';

export const authRoute: RouteObject = {
  lazy: { Component: async () => (await import('./AuthLayout')).AuthLayout },
  children: [
    {
      path: '/sign-in',
      lazy: {
        Component: async () => (await import('./SignInPage')).SignInPage,
      },
    },
    {
      path: '/activate',
      lazy: {
        Component: async () =>
          (await import('./ActivationPage')).ActivationPage,
      },
    },
  ],
};
