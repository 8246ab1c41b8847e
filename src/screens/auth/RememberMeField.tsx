import { spacing } from '@crewlight/client-core/theme/tokens';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/display/Text';
import { Switch } from '../../components/inputs/Switch';

export function RememberMeField<Values extends FieldValues>(
  controllerProps: UseControllerProps<
    Values,
    FieldPathByValue<Values, boolean>
  >,
) {
  const { t } = useTranslation();
  const { field } = useController(controllerProps);
  return (
    <View style={styles.row}>
      <Text aria-hidden style={styles.label}>
        {t('auth.rememberMe')}
      </Text>
      <Switch
        label={t('auth.rememberMe')}
        value={field.value}
        onValueChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
