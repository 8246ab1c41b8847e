import { ALERT_KINDS } from '@crewlight/client-core/alerts/alert-kinds';
import { useAlertToggle } from '@crewlight/client-core/alerts/use-alert-toggle';
import {
  useGetAlertSettingsQuery,
  type AlertKind,
} from '@crewlight/client-core/api/generated-api';
import { Switch, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../components/ListSkeleton';
import { QueryView } from '../components/QueryView';
import { SettingsRow, SettingsSection } from '../components/SettingsSection';
import { showFailureToast } from '../components/toasts';
import { ALERT_ICONS } from './alert-icons';

function AlertKindRow({
  kind,
  isEnabled,
}: {
  kind: AlertKind;
  isEnabled: boolean;
}) {
  const { t } = useTranslation();
  const setAlertEnabled = useAlertToggle();
  const title = t(`alerts.settings.kind.${kind}`);

  function handleChange() {
    setAlertEnabled(kind, !isEnabled).catch((error: unknown) =>
      showFailureToast(t, error),
    );
  }

  return (
    <SettingsRow
      icon={ALERT_ICONS[kind]}
      title={title}
      description={t(`alerts.settings.hint.${kind}`)}
    >
      <Switch aria-label={title} checked={isEnabled} onChange={handleChange} />
    </SettingsRow>
  );
}

export function AlertSettingsSection() {
  const { t } = useTranslation();
  const query = useGetAlertSettingsQuery();
  return (
    <>
      <SettingsSection title={t('alerts.settings.heading')}>
        <QueryView
          query={query}
          skeleton={<ListSkeleton rowCount={ALERT_KINDS.length} />}
        >
          {settings =>
            ALERT_KINDS.map(kind => (
              <AlertKindRow key={kind} kind={kind} isEnabled={settings[kind]} />
            ))
          }
        </QueryView>
      </SettingsSection>
      <Text mt="sm" size="xs" c="dimmed">
        {t('alerts.settings.footnote')}
      </Text>
    </>
  );
}
