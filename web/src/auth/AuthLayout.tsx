import { Group, Text } from '@mantine/core';
import { Globe } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Navigate, Outlet, useSearchParams } from 'react-router';
import { SplashScreen } from '../app/SplashScreen';
import { Logo } from '../components/Logo';
import { LanguageSelect } from '../settings/LanguageSelect';
import classes from './AuthLayout.module.css';
import { MapIllustration } from './MapIllustration';
import { getReturnPath } from './return-path';
import { useSessionQuery } from './use-session-query';

export function AuthLayout() {
  const { t } = useTranslation();
  const [params] = useSearchParams();
  const { status, session, error } = useSessionQuery();

  if (session) {
    return <Navigate to={getReturnPath(params)} replace />;
  }
  if (status === 'open' && !error) {
    return <SplashScreen />;
  }
  return (
    <main className={classes.layout}>
      <div className={classes.column}>
        <Group gap="sm">
          <Logo size={44} />
          <Text size="lg" fw={600} flex={1}>
            {t('common.appName')}
          </Text>
          <LanguageSelect w={150} leftSection={<Globe size={18} />} />
        </Group>
        <Outlet />
        <Text size="xs" c="dimmed">
          {t('common.tagline')}
        </Text>
      </div>
      <div className={classes.illustration}>
        <MapIllustration />
      </div>
    </main>
  );
}
