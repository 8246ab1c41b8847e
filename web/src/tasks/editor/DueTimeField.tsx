import { MINUTE_MS } from '@crewlight/client-core/format/durations';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { useServerTimeMs } from '@crewlight/client-core/hooks/use-server-time';
import { useSession } from '@crewlight/client-core/session/session-context';
import { getDuePresets } from '@crewlight/client-core/tasks/due-presets';
import type { TaskForm } from '@crewlight/client-core/tasks/use-task-form';
import { Group, Stack } from '@mantine/core';
import { DateTimePicker } from '@mantine/dates';
import { CalendarClock } from 'lucide-react';
import moment from 'moment-timezone';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toDateField } from '../../components/date-range/range-fields';
import { useCalendarProps } from '../../components/date-range/use-calendar-props';
import { ToggleChip } from '../../components/ToggleChip';

/** The picker's values have no zone. They are read in the company's. */
const PICKER_FORMAT = 'YYYY-MM-DD HH:mm:ss';

export function DueTimeField({
  taskForm: { form, dueAt, setDueAt },
}: {
  taskForm: TaskForm;
}) {
  const { t } = useTranslation();
  const calendarProps = useCalendarProps();
  const { timeZone } = useSession().company;
  const { formatDayAndTime } = useFormatters();
  const { errors } = useFormState({ control: form.control });
  const nowMs = useServerTimeMs(MINUTE_MS);
  const toTimestamp = (pickerValue: string) =>
    moment.tz(pickerValue, timeZone).toISOString();

  return (
    <Stack gap="sm">
      <DateTimePicker
        {...calendarProps}
        label={t('tasks.editor.dueLabel')}
        placeholder={t('tasks.editor.duePlaceholder')}
        leftSection={<CalendarClock size={18} />}
        leftSectionPointerEvents="none"
        error={errors.dueAt?.message}
        value={dueAt && moment.tz(dueAt, timeZone).format(PICKER_FORMAT)}
        onChange={value => setDueAt(value && toTimestamp(value))}
        valueFormat={value => formatDayAndTime(toTimestamp(value))}
        minDate={toDateField(nowMs, timeZone)}
        // The picker would show this default instead of the chosen time.
        defaultTimeValue={dueAt ? undefined : '12:00'}
        clearable
        clearButtonProps={{ 'aria-label': t('tasks.editor.clearDueTime') }}
        submitButtonProps={{ 'aria-label': t('common.done') }}
        timePickerProps={{
          hoursInputLabel: t('tasks.editor.dueHour'),
          minutesInputLabel: t('tasks.editor.dueMinute'),
        }}
      />
      <Group gap="xs">
        {getDuePresets(nowMs, timeZone).map(preset => (
          <ToggleChip
            key={preset.name}
            label={t(`tasks.duePreset.${preset.name}`)}
            isPressed={preset.dueAt === dueAt}
            onClick={() =>
              setDueAt(preset.dueAt === dueAt ? null : preset.dueAt)
            }
          />
        ))}
      </Group>
    </Stack>
  );
}
