import { SessionContext } from '@crewlight/client-core/session/session-context';
import { Flex } from '@mantine/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, useLocation } from 'react-router';
import { SplashScreen } from '../app/SplashScreen';
import { ErrorState } from '../components/ErrorState';
import { getSignInPath } from './return-path';
import { useSessionQuery } from './use-session-query';

export function SessionGuard({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { pathname, search } = useLocation();
  const { status, session, error, refetch } = useSessionQuery();

  if (status !== 'open') {
    // After a sign-out the next user must not land on the previous user's page.
    const returnPath = status === 'signedOut' ? '/' : pathname + search;
    return <Navigate to={getSignInPath(returnPath)} replace />;
  }
  if (session) {
    return (
      <SessionContext key={session.user.id} value={session}>
        {children}
      </SessionContext>
    );
  }
  if (error) {
    return (
      <Flex component="main" h="100dvh">
        <ErrorState
          title={t('webConsole.startupFailed')}
          error={error}
          onRetry={refetch}
        />
      </Flex>
    );
  }
  return <SplashScreen />;
}
