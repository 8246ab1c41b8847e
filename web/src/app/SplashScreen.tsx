import { Loader, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Logo } from '../components/Logo';

export function SplashScreen() {
  const { t } = useTranslation();
  return (
    <Stack
      h="100dvh"
      align="center"
      justify="center"
      role="status"
      aria-label={t('common.loading')}
    >
      <Logo size={72} />
      <Loader type="dots" size="sm" />
    </Stack>
  );
}
