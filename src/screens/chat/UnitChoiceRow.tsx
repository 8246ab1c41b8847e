import type { Unit } from '@crewlight/client-core/api/generated-api';
import {
  describeRecipient,
  getUnavailableReason,
} from '@crewlight/client-core/chat/unit-recipient';
import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import { useUnit } from '@crewlight/client-core/units/use-units';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/display/Icon';
import { Row } from '../../components/display/Row';
import { Text } from '../../components/display/Text';
import { UnitAvatar } from '../../components/units/UnitAvatar';
import { createThemedStyles } from '../../themes/theme';

interface UnitChoiceRowProps {
  unitId: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: (unit: Unit) => void;
  /** Replaces the driver or shift state under the name. */
  description?: string;
  /** Precedes the check mark. */
  detail?: string | null;
}

/** A selectable unit. One that cannot get messages and tasks is disabled, with the reason. */
export function UnitChoiceRow({
  unitId,
  role,
  isSelected,
  onPress,
  description,
  detail,
}: UnitChoiceRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unit = useUnit(unitId);
  if (!unit) {
    return null;
  }
  const isAvailable = getUnavailableReason(unit) === null;
  const mark = (
    <>
      {detail ? (
        <Text variant="label" isStrong>
          {detail}
        </Text>
      ) : null}
      <View style={[styles.mark, styles[role], isSelected && styles.selected]}>
        {isSelected && (
          <Icon icon={Check} size={14} color="onAccent" strokeWidth={3} />
        )}
      </View>
    </>
  );
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={!isAvailable}
      onPress={() => onPress(unit)}
      style={!isAvailable && styles.disabled}
    >
      <Row
        title={unit.name}
        subtitle={description ?? describeRecipient(t, unit)}
        leading={<UnitAvatar unit={unit} />}
        trailing={isAvailable && mark}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.statusOffline,
  },
  radio: { borderRadius: radii.full },
  checkbox: { borderRadius: 7 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { opacity: 0.6 },
}));
