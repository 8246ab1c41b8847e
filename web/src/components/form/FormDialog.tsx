import { Button, Group, Stack } from '@mantine/core';
import { useState, type ComponentProps, type PropsWithChildren } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NavigationType, type BlockerFunction } from 'react-router';
import { ConfirmDialog } from '../ConfirmDialog';
import { Dialog } from '../Dialog';
import { getDiscardTexts } from './discard-texts';
import { DiscardGuard } from './DiscardGuard';
import { FormError } from './FormError';

interface FormDialogProps<
  Values extends FieldValues,
> extends PropsWithChildren {
  title: string;
  width?: number;
  control: Control<Values>;
  submitLabel: string;
  onSubmit: ComponentProps<'form'>['onSubmit'];
  onClose: () => void;
}

/** The browser's back and forward buttons are the only navigation that a modal leaves reachable. */
const isHistoryTraversal: BlockerFunction = ({ historyAction }) =>
  historyAction === NavigationType.Pop;

/** A form in a dialog. It shows `errors.root`, and asks before it discards edited fields. */
export function FormDialog<Values extends FieldValues>({
  title,
  width,
  control,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: FormDialogProps<Values>) {
  const { t } = useTranslation();
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = isDirty ? () => setIsConfirmingDiscard(true) : onClose;

  return (
    <>
      <Dialog
        title={title}
        width={width}
        isDismissible={!isSubmitting && !isConfirmingDiscard}
        onClose={requestClose}
      >
        <form onSubmit={onSubmit} noValidate>
          <Stack gap="lg">
            {children}
            <FormError message={errors.root?.message} />
            <Group justify="flex-end" gap="sm" mt="sm">
              <Button variant="default" onClick={requestClose}>
                {t('common.cancel')}
              </Button>
              <Button type="submit" loading={isSubmitting}>
                {submitLabel}
              </Button>
            </Group>
          </Stack>
        </form>
      </Dialog>
      {isDirty && !isSubmitting && (
        <DiscardGuard isLeaving={isHistoryTraversal} />
      )}
      {isConfirmingDiscard && (
        <ConfirmDialog
          {...getDiscardTexts(t)}
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
