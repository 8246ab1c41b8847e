import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonVariant } from '../buttons/Button';
import { Text } from '../display/Text';
import { ErrorLine } from '../feedback/ErrorLine';
import { Sheet } from './Sheet';

interface ConfirmationActionsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Of an action that is not destructive. */
  confirmVariant?: ButtonVariant;
  /** The sheet closes when this resolves. When it rejects, the sheet stays open and shows the failure. */
  onConfirm: () => unknown;
  onClose: () => void;
}

interface ConfirmationSheetProps extends ConfirmationActionsProps {
  isOpen: boolean;
  title: string;
  description: string;
  children?: ReactNode;
}

function ConfirmationActions({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  confirmVariant = 'primary',
  onConfirm,
  onClose,
}: ConfirmationActionsProps) {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();

  async function handleConfirm() {
    setIsPending(true);
    setFailureMessage(undefined);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setFailureMessage(getFailureMessage(t, error));
      setIsPending(false);
    }
  }

  return (
    <View style={styles.actions}>
      <ErrorLine message={failureMessage} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : confirmVariant}
        isLoading={isPending}
        onPress={handleConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="neutral"
        isDisabled={isPending}
        onPress={onClose}
      />
    </View>
  );
}

export function ConfirmationSheet({
  isOpen,
  title,
  description,
  children,
  ...actionProps
}: ConfirmationSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={actionProps.onClose} title={title}>
      <Text color="textSecondary">{description}</Text>
      {children}
      <ConfirmationActions {...actionProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingTop: spacing.md },
});
