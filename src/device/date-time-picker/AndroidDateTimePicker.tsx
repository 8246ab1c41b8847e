import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../../services/app-services';

/** Resolves to null when the user dismisses the dialog. */
function openDialog(
  t: TFunction,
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
      // The dialog takes no locale, so only its buttons can follow the app's language.
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no combined dialog, so `datetime` asks for the date and then the time. */
async function pickValue(
  t: TFunction,
  props: DateTimePickerProps,
): Promise<Date | null> {
  const date = await openDialog(t, 'date', props);
  return date && props.mode === 'datetime'
    ? openDialog(t, 'time', { ...props, value: date })
    : date;
}

export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { t } = useTranslation();
  const reportValue = useEffectEvent((value: Date | null) =>
    value ? props.onConfirm(value) : props.onCancel(),
  );
  const openPicker = useEffectEvent(() => pickValue(t, props));

  useEffect(() => {
    void openPicker().then(value => reportValue(value));
  }, []);

  return null;
}
