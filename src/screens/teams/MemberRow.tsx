import { joinDetails } from '@crewlight/client-core/format/text';
import type { MemberChoices } from '@crewlight/client-core/teams/use-member-choices';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { Touchable } from '../../components/buttons/Touchable';
import { Row } from '../../components/display/Row';
import { SelectionMark } from '../../components/inputs/SelectionMark';
import { UnitAvatar } from '../../components/units/UnitAvatar';

interface MemberRowProps {
  unitId: string;
  choices: MemberChoices;
}

export function MemberRow({ unitId, choices }: MemberRowProps) {
  const unit = useUnit(unitId);
  if (!unit) {
    return null;
  }
  const { isSelected, description, toggleSelection } = choices.getChoice(unit);
  return (
    <Touchable
      role="checkbox"
      aria-label={joinDetails(unit.name, description)}
      aria-checked={isSelected}
      onPress={toggleSelection}
    >
      <Row
        title={unit.name}
        subtitle={description}
        leading={<UnitAvatar unit={unit} />}
        trailing={<SelectionMark role="checkbox" isSelected={isSelected} />}
      />
    </Touchable>
  );
}
