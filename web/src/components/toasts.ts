import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import { notifications } from '@mantine/notifications';
import type { TFunction } from 'i18next';

export function showSuccessToast(message: string): void {
  notifications.show({ message, role: 'status', withCloseButton: false });
}

export function showFailureToast(t: TFunction, error: unknown): void {
  notifications.show({
    message: getFailureMessage(t, error),
    color: 'danger',
    autoClose: 8_000,
    closeButtonProps: { 'aria-label': t('common.close') },
  });
}
