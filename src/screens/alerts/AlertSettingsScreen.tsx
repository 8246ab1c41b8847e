import { ALERT_KINDS } from '@crewlight/client-core/alerts/alert-kinds';
import { useAlertToggle } from '@crewlight/client-core/alerts/use-alert-toggle';
import {
  useGetAlertSettingsQuery,
  type AlertKind,
} from '@crewlight/client-core/api/generated-api';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/display/Row';
import { RowGroup } from '../../components/display/RowGroup';
import { CardSkeleton } from '../../components/feedback/CardSkeleton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Switch } from '../../components/inputs/Switch';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useAsyncAction } from '../../hooks/use-async-action';
import { ALERT_ICONS } from './alert-icons';

function AlertKindRow({
  kind,
  isEnabled,
}: {
  kind: AlertKind;
  isEnabled: boolean;
}) {
  const { t } = useTranslation();
  const [setAlertEnabled] = useAsyncAction(useAlertToggle());
  const title = t(`alerts.settings.kind.${kind}`);
  return (
    <Row
      icon={ALERT_ICONS[kind]}
      title={title}
      subtitle={t(`alerts.settings.hint.${kind}`)}
      trailing={
        <Switch
          label={title}
          value={isEnabled}
          onValueChange={value => void setAlertEnabled(kind, value)}
        />
      }
    />
  );
}

export function AlertSettingsScreen() {
  const { t } = useTranslation();
  const query = useGetAlertSettingsQuery();
  return (
    <Screen>
      <ScreenHeader title={t('alerts.settings.title')} />
      <QueryContent query={query} skeleton={<CardSkeleton />}>
        {settings => (
          <ScrollContent>
            <RowGroup
              title={t('alerts.settings.heading')}
              footnote={t('alerts.settings.footnote')}
            >
              {ALERT_KINDS.map(kind => (
                <AlertKindRow
                  key={kind}
                  kind={kind}
                  isEnabled={settings[kind]}
                />
              ))}
            </RowGroup>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
