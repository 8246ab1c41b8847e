import { formatCoordinates } from '@crewlight/client-core/format/text';
import { useTargetSearch } from '@crewlight/client-core/tasks/use-target-search';
import type { TaskForm } from '@crewlight/client-core/tasks/use-task-form';
import { spacing } from '@crewlight/client-core/theme/tokens';
import Flag from 'lucide-react-native/icons/flag';
import MapIcon from 'lucide-react-native/icons/map';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { Text } from '../../components/display/Text';
import { TextField } from '../../components/inputs/TextField';
import { AddressList } from '../../components/map/AddressList';
import type { PickedPoint } from '../../components/map/PointPicker';
import { PointPickerModal } from '../../components/map/PointPickerModal';
import { GeofenceTargetChips } from '../geofences/GeofenceTargetChips';
import { TargetMap } from './TargetMap';

const MAX_RESULT_COUNT = 4;

/** Takes a typed address, with suggestions, or a point on the map. */
export function TargetField({ taskForm }: { taskForm: TaskForm }) {
  const { t } = useTranslation();
  const { form, rules, targetPoint, setTarget } = taskForm;
  const { field, fieldState } = useController({
    control: form.control,
    name: 'targetAddress',
    rules: rules.targetAddress,
  });
  const { results, geofenceTargets, isUnknownAddress } = useTargetSearch(
    field.value,
    targetPoint,
  );
  const [isPicking, setIsPicking] = useState(false);

  function selectTarget({ address, ...point }: PickedPoint) {
    Keyboard.dismiss();
    setIsPicking(false);
    setTarget(address ?? formatCoordinates(point), point);
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={field.ref}
        label={t('tasks.editor.targetLabel')}
        placeholder={t('tasks.editor.targetPlaceholder')}
        icon={Flag}
        value={field.value}
        onChangeText={address => setTarget(address, null)}
        autoCorrect={false}
        error={fieldState.error?.message}
        trailing={
          <View style={styles.buttons}>
            {field.value !== '' && (
              <IconButton
                icon={X}
                label={t('tasks.editor.clearTarget')}
                color="textSecondary"
                onPress={() => setTarget('', null)}
              />
            )}
            {!targetPoint && (
              <IconButton
                icon={MapIcon}
                label={t('tasks.editor.pickOnMap')}
                color="accentText"
                onPress={() => setIsPicking(true)}
              />
            )}
          </View>
        }
      />
      {!targetPoint && geofenceTargets.length > 0 && (
        <GeofenceTargetChips
          targets={geofenceTargets}
          onSelect={selectTarget}
        />
      )}
      <AddressList
        results={results.slice(0, MAX_RESULT_COUNT)}
        onSelect={result =>
          selectTarget({ ...result, address: result.formattedAddress })
        }
      />
      {isUnknownAddress && (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t('tasks.editor.addressOnly')}
        </Text>
      )}
      {targetPoint && (
        <Touchable
          aria-label={t('tasks.editor.pickOnMap')}
          hasRipple={false}
          onPress={() => setIsPicking(true)}
        >
          <View style={styles.preview}>
            <TargetMap point={targetPoint} height={132} />
          </View>
        </Touchable>
      )}
      {isPicking && (
        <PointPickerModal
          title={t('tasks.editor.targetLabel')}
          initialValue={targetPoint && { ...targetPoint, address: field.value }}
          onConfirm={selectTarget}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  buttons: { flexDirection: 'row', marginHorizontal: -spacing.md },
  preview: { pointerEvents: 'none' },
  hint: { paddingHorizontal: spacing.xs },
});
