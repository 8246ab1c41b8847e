import { HOUR_MS, MINUTE_MS } from '@crewlight/client-core/format/durations';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { joinDetails } from '@crewlight/client-core/format/text';
import { useServerTimeMs } from '@crewlight/client-core/hooks/use-server-time';
import { useSession } from '@crewlight/client-core/session/session-context';
import { getDuePresets } from '@crewlight/client-core/tasks/due-presets';
import type { TaskForm } from '@crewlight/client-core/tasks/use-task-form';
import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/buttons/Chip';
import { ChipRow } from '../../components/buttons/ChipRow';
import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { ErrorLine } from '../../components/feedback/ErrorLine';
import { FieldLabel } from '../../components/inputs/FieldLabel';
import { useServices } from '../../hooks/use-runtime';
import { createThemedStyles } from '../../themes/theme';

export function DueTimeField({
  taskForm: { form, dueAt, setDueAt },
}: {
  taskForm: TaskForm;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  const { timeZone } = useSession().company;
  const { formatDayAndTime } = useFormatters();
  const { errors } = useFormState({ control: form.control });
  const nowMs = useServerTimeMs(MINUTE_MS);
  const [isPicking, setIsPicking] = useState(false);
  const valueText = dueAt
    ? formatDayAndTime(dueAt)
    : t('tasks.editor.duePlaceholder');

  function handleConfirm(time: Date) {
    setIsPicking(false);
    setDueAt(time.toISOString());
  }

  return (
    <View style={styles.field}>
      <FieldLabel label={t('tasks.editor.dueLabel')} />
      <View style={styles.box}>
        <Touchable
          aria-label={joinDetails(t('tasks.editor.dueLabel'), valueText)}
          onPress={() => setIsPicking(true)}
          style={styles.button}
        >
          <Icon icon={CalendarClock} color="textSecondary" />
          <Text
            color={dueAt ? 'textPrimary' : 'textSecondary'}
            style={styles.value}
          >
            {valueText}
          </Text>
        </Touchable>
        {dueAt !== null && (
          <IconButton
            icon={X}
            label={t('tasks.editor.clearDueTime')}
            color="textSecondary"
            onPress={() => setDueAt(null)}
          />
        )}
      </View>
      <ErrorLine message={errors.dueAt?.message} />
      <ChipRow isInForm>
        {getDuePresets(nowMs, timeZone).map(preset => (
          <Chip
            key={preset.name}
            label={t(`tasks.duePreset.${preset.name}`)}
            isSelected={preset.dueAt === dueAt}
            onPress={() =>
              setDueAt(preset.dueAt === dueAt ? null : preset.dueAt)
            }
          />
        ))}
      </ChipRow>
      {isPicking && (
        <DateTimePicker
          title={t('tasks.editor.dueLabel')}
          mode="datetime"
          value={new Date(dueAt ?? nowMs + HOUR_MS)}
          minimumDate={new Date(nowMs)}
          timeZone={timeZone}
          onConfirm={handleConfirm}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
  },
  button: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
  },
  value: { flex: 1 },
}));
