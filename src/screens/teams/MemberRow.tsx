import type { MemberChoices } from '@crewlight/client-core/teams/use-member-choices';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { ChoiceRow } from '../../components/inputs/ChoiceRow';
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
    <ChoiceRow
      role="checkbox"
      title={unit.name}
      subtitle={description}
      leading={<UnitAvatar unit={unit} />}
      isSelected={isSelected}
      onPress={toggleSelection}
    />
  );
}
