import { useRequestDeletionMutation } from '@crewlight/client-core/api/generated-api';
import { useOwnDeletionStatus } from '@crewlight/client-core/privacy/use-deletion-requests';
import { useSession } from '@crewlight/client-core/session/session-context';
import { Badge, Button, Group, Stack, Text, Title } from '@mantine/core';
import { ClipboardList, MapPin, MessageCircle } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { SettingsRow, SettingsSection } from '../components/SettingsSection';
import { useUrlDialog } from '../hooks/use-url-dialog';
import { getColorVariable } from '../theme/css-variables';
import { DELETION_STATE_STYLES } from './deletion-state-styles';

const DELETED_DATA = [
  { name: 'locations', Icon: MapPin },
  { name: 'tasks', Icon: ClipboardList },
  { name: 'messages', Icon: MessageCircle },
] as const;

export function OwnDeletionSection() {
  const { t } = useTranslation();
  const { company } = useSession();
  const { dialogName, openDialog, closeDialog } =
    useUrlDialog<'requestDeletion'>();
  const [requestDeletion] = useRequestDeletionMutation();
  const status = useOwnDeletionStatus();
  return (
    <SettingsSection title={t('privacy.deletion.title')}>
      {status && (
        <SettingsRow
          icon={DELETION_STATE_STYLES[status.state].icon}
          title={status.title}
          description={status.description}
        >
          <Badge color={DELETION_STATE_STYLES[status.state].color}>
            {status.label}
          </Badge>
        </SettingsRow>
      )}
      <Stack gap="sm">
        <Text size="sm" mb="sm">
          {t('privacy.deletion.description', { company: company.name })}
        </Text>
        <Title order={3}>{t('privacy.deletion.scope.title')}</Title>
        {DELETED_DATA.map(({ name, Icon }) => (
          <Group key={name} gap="md">
            <Icon size={16} color={getColorVariable('textSecondary')} />
            {t(`privacy.deletion.scope.${name}`)}
          </Group>
        ))}
      </Stack>
      <Group gap="xl" wrap="nowrap">
        <Text flex={1} size="xs" c="dimmed">
          {t('privacy.deletion.scope.footnote')}
        </Text>
        {status?.state !== 'pending' && (
          <Button
            variant="light"
            color="danger"
            onClick={() => openDialog('requestDeletion')}
          >
            {t('privacy.deletion.action')}
          </Button>
        )}
      </Group>
      {dialogName === 'requestDeletion' && (
        <ConfirmDialog
          title={t('privacy.deletion.confirmTitle')}
          description={t('privacy.deletion.confirmDescription')}
          confirmLabel={t('privacy.deletion.confirm')}
          isDestructive
          onConfirm={() => requestDeletion({}).unwrap()}
          onClose={closeDialog}
        />
      )}
    </SettingsSection>
  );
}
