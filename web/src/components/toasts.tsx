import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import { notifications } from '@mantine/notifications';
import type { TFunction } from 'i18next';
import { Check, TriangleAlert } from 'lucide-react';
import { getColorVariable } from '../theme/css-variables';

export function showSuccessToast(message: string): void {
  notifications.show({
    message,
    role: 'status',
    icon: <Check size={16} color={getColorVariable('onAccent')} />,
    withCloseButton: false,
  });
}

export function showFailureToast(
  t: TFunction,
  error: unknown,
  title?: string,
): void {
  notifications.show({
    title,
    message: getFailureMessage(t, error),
    color: 'danger',
    icon: <TriangleAlert size={16} color={getColorVariable('background')} />,
    autoClose: 8_000,
    closeButtonProps: { 'aria-label': t('common.close') },
  });
}
