import { spacing } from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../buttons/Button';
import { ErrorLine } from '../feedback/ErrorLine';
import { DiscardGuard } from '../overlays/DiscardGuard';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  control: Control<Values>;
  submitLabel: string;
  submitIcon?: LucideIcon;
  /** May navigate away: the discard guard is off during the submission. */
  onSubmit: () => void;
  children: ReactNode;
}

/** A screen of fields with a pinned submit button, the form's root error and a discard guard. */
export function FormScreen<Values extends FieldValues>({
  title,
  control,
  submitLabel,
  submitIcon,
  onSubmit,
  children,
}: FormScreenProps<Values>) {
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent contentContainerStyle={styles.fields}>
        {children}
      </ScrollContent>
      <ScreenFooter>
        <ErrorLine message={errors.root?.message} />
        <Button
          label={submitLabel}
          icon={submitIcon}
          onPress={onSubmit}
          isLoading={isSubmitting}
        />
      </ScreenFooter>
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { paddingBottom: spacing.lg },
});
