import { useState, type ReactNode } from 'react';
import { Row, type RowProps } from '../display/Row';
import { ConfirmationSheet } from './ConfirmationSheet';

interface ConfirmedRowProps extends Pick<
  RowProps,
  'icon' | 'title' | 'subtitle' | 'isDestructive'
> {
  question: string;
  description: string;
  /** Defaults to `title`. */
  confirmLabel?: string;
  onConfirm: () => unknown;
  /** Extra content of the confirmation sheet. */
  children?: ReactNode;
}

/** A row whose action runs after a confirmation sheet. */
export function ConfirmedRow({
  question,
  description,
  confirmLabel,
  onConfirm,
  children,
  ...rowProps
}: ConfirmedRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row {...rowProps} hasChevron={false} onPress={() => setIsOpen(true)} />
      <ConfirmationSheet
        isOpen={isOpen}
        title={question}
        description={description}
        confirmLabel={confirmLabel ?? rowProps.title}
        isDestructive={rowProps.isDestructive}
        onConfirm={onConfirm}
        onClose={() => setIsOpen(false)}
      >
        {children}
      </ConfirmationSheet>
    </>
  );
}
