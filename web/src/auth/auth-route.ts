import type { RouteObject } from 'react-router';
import { createLazyRoute } from '../app/lazy-route';

export const authRoute: RouteObject = {
  lazy: createLazyRoute(async () => (await import('./AuthLayout')).AuthLayout),
  children: [
    {
      path: '/sign-in',
      lazy: createLazyRoute(
        async () => (await import('./SignInPage')).SignInPage,
      ),
    },
    {
      path: '/activate',
      lazy: createLazyRoute(
        async () => (await import('./ActivationPage')).ActivationPage,
      ),
    },
  ],
};
