import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Sheet } from '../../components/overlays/Sheet';
import type { DateTimePickerProps } from '../../services/app-services';
import { useTheme } from '../../themes/theme';

export function IosDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t, i18n } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <NativeDateTimePicker
        style={styles.picker}
        display="inline"
        mode={mode}
        value={selectedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        timeZoneName={timeZone}
        locale={i18n.language}
        themeVariant={colorScheme}
        accentColor={colors.accentText}
        onValueChange={(_event, date) => setSelectedValue(date)}
      />
      <Button
        label={t('common.done')}
        onPress={() => onConfirm(selectedValue)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', marginBottom: spacing.sm },
});
