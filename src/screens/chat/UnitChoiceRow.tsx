import type { Unit } from '@crewlight/client-core/api/generated-api';
import {
  describeRecipient,
  getUnavailableReason,
} from '@crewlight/client-core/chat/unit-recipient';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/inputs/ChoiceRow';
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
  return (
    <ChoiceRow
      role={role}
      title={unit.name}
      subtitle={description ?? describeRecipient(t, unit)}
      leading={<UnitAvatar unit={unit} />}
      detail={detail}
      isSelected={isSelected}
      isDisabled={getUnavailableReason(unit) !== null}
      onPress={() => onPress(unit)}
    />
  );
}
