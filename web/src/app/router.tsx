import { createBrowserRouter } from 'react-router';
import { authRoute } from '../auth/auth-route';
import { SessionGuard } from '../auth/SessionGuard';
import { FEATURES } from './features';
import { HomeRedirect } from './HomeRedirect';
import { NotFoundPage } from './NotFoundPage';
import { RoleGuard } from './RoleGuard';
import { RouteErrorPage } from './RouteErrorPage';
import { SignedInLayout } from './SignedInLayout';
import { SplashScreen } from './SplashScreen';

export function createConsoleRouter() {
  const pageRoutes = [
    { index: true, Component: HomeRedirect },
    ...FEATURES.map(({ roles, routes }) => ({
      element: <RoleGuard roles={roles} />,
      children: routes,
    })),
    { path: '*', Component: NotFoundPage },
  ];

  const signedInRoute = {
    element: (
      <SessionGuard>
        <SignedInLayout />
      </SessionGuard>
    ),
    // A page's error leaves the rail usable.
    children: [{ ErrorBoundary: RouteErrorPage, children: pageRoutes }],
  };

  return createBrowserRouter(
    [
      {
        ErrorBoundary: RouteErrorPage,
        HydrateFallback: SplashScreen,
        children: [authRoute, signedInRoute],
      },
    ],
    { basename: '/console' },
  );
}
