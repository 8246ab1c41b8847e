import type { HistoryRange } from '@crewlight/client-core/history/history-range';
import type { RangeControls } from '@crewlight/client-core/history/use-range-controls';
import { useSession } from '@crewlight/client-core/session/session-context';
import { Button, Group, Stack } from '@mantine/core';
import { DatePicker, TimePicker } from '@mantine/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormError } from '../form/FormError';
import { fromRangeFields, toDateField, toRangeFields } from './range-fields';
import { useCalendarProps } from './use-calendar-props';

const TIME_FIELD_NAMES = ['startTime', 'endTime'] as const;

interface CustomRangeFormProps {
  controls: RangeControls;
  hasTimeFields: boolean;
  onApply: (range: HistoryRange) => void;
}

export function CustomRangeForm({
  controls,
  hasTimeFields,
  onApply,
}: CustomRangeFormProps) {
  const { t } = useTranslation();
  const calendarProps = useCalendarProps();
  const { timeZone } = useSession().company;
  const [fields, setFields] = useState(() =>
    toRangeFields(controls.range, timeZone),
  );
  const range = fromRangeFields(fields, timeZone);
  const problemMessage = controls.getProblemMessage(range);

  return (
    <Stack w="min-content">
      <DatePicker
        {...calendarProps}
        type="range"
        allowSingleDateInRange
        defaultDate={fields.firstDate}
        maxDate={toDateField(controls.getPresetRange('today').from, timeZone)}
        value={[fields.firstDate, fields.lastDate]}
        onChange={([firstDate, lastDate]) =>
          setFields({
            ...fields,
            firstDate: firstDate ?? fields.firstDate,
            lastDate,
          })
        }
      />
      {hasTimeFields && (
        <Group grow gap="sm">
          {TIME_FIELD_NAMES.map(name => (
            <TimePicker
              key={name}
              label={t(`webConsole.range.${name}.label`)}
              hoursInputLabel={t(`webConsole.range.${name}.hour`)}
              minutesInputLabel={t(`webConsole.range.${name}.minute`)}
              value={fields[name]}
              onChange={time => setFields({ ...fields, [name]: time })}
            />
          ))}
        </Group>
      )}
      <FormError message={problemMessage} />
      <Button disabled={problemMessage !== null} onClick={() => onApply(range)}>
        {t('webConsole.range.apply')}
      </Button>
    </Stack>
  );
}
