import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../services/app-services';

/** Resolves to null when the user dismisses the dialog. */
function openDialog(
  mode: 'date' | 'time',
  { value, minimumDate, maximumDate, timeZone }: DateTimePickerProps,
): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      timeZoneName: timeZone,
      is24Hour: true,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no combined dialog, so `datetime` asks for the date and then the time. */
async function pickValue(props: DateTimePickerProps): Promise<Date | null> {
  const date = await openDialog('date', props);
  return date && props.mode === 'datetime'
    ? openDialog('time', { ...props, value: date })
    : date;
}

export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const reportValue = useEffectEvent((value: Date | null) =>
    value ? props.onConfirm(value) : props.onCancel(),
  );
  const openPicker = useEffectEvent(() => pickValue(props));

  useEffect(() => {
    void openPicker().then(value => reportValue(value));
  }, []);

  return null;
}
