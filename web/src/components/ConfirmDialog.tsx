import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import { Button, Group, Stack, Text } from '@mantine/core';
import { useState, useTransition, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';
import { FormError } from './form/FormError';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog closes when this resolves, and shows the failure when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  description,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const [isPending, startTransition] = useTransition();
  const [failureMessage, setFailureMessage] = useState<string>();

  async function confirmAndClose() {
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setFailureMessage(getFailureMessage(t, error));
    }
  }

  return (
    <Dialog title={title} isDismissible={!isPending} onClose={onClose}>
      <Stack gap="lg">
        <Text size="sm" c="dimmed">
          {description}
        </Text>
        {children}
        <FormError message={failureMessage} />
        <Group justify="flex-end" gap="sm" mt="sm">
          <Button variant="default" onClick={onClose} data-autofocus>
            {cancelLabel ?? t('common.cancel')}
          </Button>
          <Button
            color={isDestructive ? 'danger' : 'accent'}
            loading={isPending}
            onClick={() => startTransition(confirmAndClose)}
          >
            {confirmLabel}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
