import { Modal } from '@mantine/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useFocusRestore } from '../hooks/use-focus-restore';

interface DialogProps extends PropsWithChildren {
  title: string;
  width?: number;
  /** False while a request runs or another dialog covers this one. */
  isDismissible?: boolean;
  onClose: () => void;
}

/** A modal dialog that is open while it is mounted. */
export function Dialog({
  title,
  width = 460,
  isDismissible = true,
  onClose,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  // Modal returns the focus when `opened` changes, but not when it unmounts.
  useFocusRestore();

  return (
    <Modal
      opened
      title={title}
      size={width}
      onClose={onClose}
      closeOnEscape={isDismissible}
      closeOnClickOutside={isDismissible}
      closeButtonProps={{ 'aria-label': t('common.close'), radius: 'xl' }}
    >
      {children}
    </Modal>
  );
}
