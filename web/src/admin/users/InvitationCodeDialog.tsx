import { useInvitationMessage } from '@crewlight/client-core/admin/use-invitation-message';
import type { Invitation } from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { Button, Group, Stack, Text } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { Check, Copy, Info } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useHref } from 'react-router';
import { Dialog } from '../../components/Dialog';
import { FormError } from '../../components/form/FormError';
import { Notice } from '../../components/Notice';
import { TwoLineText } from '../../components/TwoLineText';
import classes from './InvitationCodeDialog.module.css';

interface InvitationCodeDialogProps {
  invitation: Invitation;
  onClose: () => void;
}

/** The server cannot return the code again, so Escape and a click outside do not close this dialog. */
export function InvitationCodeDialog({
  invitation,
  onClose,
}: InvitationCodeDialogProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { user, activationCode, expiresAt } = invitation;
  const message = useInvitationMessage(
    invitation,
    window.location.origin + useHref('/activate'),
  );
  const clipboard = useClipboard();
  return (
    <Dialog
      title={t('admin.code.heading', { name: user.displayName })}
      width={500}
      isDismissible={false}
      onClose={onClose}
    >
      <Stack gap="lg">
        <Text size="sm" c="dimmed">
          {t('admin.code.instructions')}
        </Text>
        <output className={classes.code} aria-label={t('admin.code.title')}>
          {activationCode}
        </output>
        <Group align="flex-start">
          <TwoLineText
            title={user.login}
            subtitle={t('auth.login')}
            isWrapped
          />
          <TwoLineText
            title={formatDayAndTime(expiresAt)}
            subtitle={t('admin.code.validUntil')}
          />
        </Group>
        <Notice icon={Info} color="warning" message={t('admin.code.warning')} />
        <FormError message={clipboard.error && t('admin.code.copyFailed')} />
        <Group justify="flex-end" gap="sm" mt="sm">
          <Button variant="default" onClick={onClose}>
            {t('common.done')}
          </Button>
          <Button
            leftSection={
              clipboard.copied ? <Check size={16} /> : <Copy size={16} />
            }
            onClick={() => clipboard.copy(message)}
            data-autofocus
          >
            {t(clipboard.copied ? 'admin.code.copied' : 'admin.code.copy')}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
