import {
  useGetConsoleSessionQuery,
  useUpdateConsoleSessionMutation,
} from '@crewlight/client-core/api/generated-api';
import { Switch } from '@mantine/core';
import { KeyRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../components/SettingsSection';
import { showFailureToast } from '../components/toasts';

export function RememberMeRow() {
  const { t } = useTranslation();
  const { data: session } = useGetConsoleSessionQuery();
  const [updateSession] = useUpdateConsoleSessionMutation();

  function handleChange(remember: boolean) {
    updateSession({ remember })
      .unwrap()
      .catch((error: unknown) => showFailureToast(t, error));
  }

  return (
    <SettingsRow
      icon={KeyRound}
      title={t('auth.rememberMe')}
      description={t('settings.rememberBrowserHint')}
    >
      <Switch
        aria-label={t('auth.rememberMe')}
        disabled={!session}
        checked={session?.remember ?? false}
        onChange={event => handleChange(event.currentTarget.checked)}
      />
    </SettingsRow>
  );
}
