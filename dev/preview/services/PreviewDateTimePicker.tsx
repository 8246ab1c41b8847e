import { fontSizes, radii, spacing } from '@crewlight/client-core/theme/tokens';
import moment from 'moment-timezone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../src/components/buttons/Button';
import { Sheet } from '../../../src/components/overlays/Sheet';
import type { DateTimePickerProps } from '../../../src/services/app-services';
import { useTheme } from '../../../src/themes/theme';
import { fontFamilies } from '../../../src/themes/typography';

const INPUT_KINDS = {
  date: { type: 'date', format: moment.HTML5_FMT.DATE },
  datetime: { type: 'datetime-local', format: moment.HTML5_FMT.DATETIME_LOCAL },
};

export function PreviewDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { type, format } = INPUT_KINDS[mode];
  const formatDate = (date: Date) => moment.tz(date, timeZone).format(format);
  const [input, setInput] = useState({
    text: formatDate(value),
    isValid: true,
  });
  return (
    <Sheet isOpen onClose={onCancel} title={title}>
      <input
        aria-label={title}
        type={type}
        required
        value={input.text}
        min={minimumDate && formatDate(minimumDate)}
        max={maximumDate && formatDate(maximumDate)}
        onChange={({ target }) =>
          setInput({ text: target.value, isValid: target.validity.valid })
        }
        style={{
          padding: spacing.lg,
          border: 0,
          borderRadius: radii.input,
          background: colors.surfaceRaised,
          color: colors.textPrimary,
          colorScheme,
          fontFamily: fontFamilies.regular,
          fontSize: fontSizes.body,
        }}
      />
      <Button
        label={t('common.done')}
        isDisabled={!input.isValid}
        onPress={() => onConfirm(moment.tz(input.text, timeZone).toDate())}
      />
    </Sheet>
  );
}
