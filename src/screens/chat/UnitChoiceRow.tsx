import type { Unit } from '@crewlight/client-core/api/generated-api';
import {
  describeRecipient,
  getUnavailableReason,
} from '@crewlight/client-core/chat/unit-recipient';
import { joinDetails } from '@crewlight/client-core/format/text';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Row } from '../../components/display/Row';
import { Text } from '../../components/display/Text';
import { SelectionMark } from '../../components/inputs/SelectionMark';
import { UnitAvatar } from '../../components/units/UnitAvatar';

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
  const unit = useUnit(unitId);
  if (!unit) {
    return null;
  }
  const isAvailable = getUnavailableReason(unit) === null;
  const subtitle = description ?? describeRecipient(t, unit);
  const mark = (
    <>
      {detail ? (
        <Text variant="label" isStrong>
          {detail}
        </Text>
      ) : null}
      <SelectionMark role={role} isSelected={isSelected} />
    </>
  );
  return (
    <Touchable
      role={role}
      aria-label={joinDetails(unit.name, subtitle, detail)}
      aria-checked={isSelected}
      disabled={!isAvailable}
      onPress={() => onPress(unit)}
      style={!isAvailable && styles.disabled}
    >
      <Row
        title={unit.name}
        subtitle={subtitle}
        leading={<UnitAvatar unit={unit} />}
        trailing={isAvailable && mark}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.6 } });
