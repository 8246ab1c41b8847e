import { Modal } from '@mantine/core';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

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
  const [opener] = useState(document.activeElement);

  // Modal returns the focus when `opened` changes, but not when it unmounts.
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) {
        opener.focus();
      }
    },
    [opener],
  );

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
