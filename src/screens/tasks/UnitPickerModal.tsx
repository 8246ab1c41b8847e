import type { Unit } from '@crewlight/client-core/api/generated-api';
import { getUnavailableReason } from '@crewlight/client-core/chat/unit-recipient';
import { useMatchingUnitIds } from '@crewlight/client-core/units/use-matching-unit-ids';
import { useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { FullScreenModal } from '../../components/overlays/FullScreenModal';
import { UnitChoiceList } from '../chat/UnitChoiceList';

interface UnitPickerModalProps {
  title: string;
  searchPlaceholder: string;
  /** Without it, every unit is listed. */
  isListed?: (unit: Unit) => boolean;
  isSelected: (unit: Unit) => boolean;
  onSelect: (unit: Unit) => void;
  onClose: () => void;
}

/** Is open while it is mounted. Units that cannot be selected come last. */
export function UnitPickerModal({
  title,
  searchPlaceholder,
  isListed = () => true,
  isSelected,
  onSelect,
  onClose,
}: UnitPickerModalProps) {
  const [searchText, setSearchText] = useState('');
  const selectedUnitIds = useMatchingUnitIds(searchText, isSelected);
  const availableUnitIds = useMatchingUnitIds(
    searchText,
    unit => isListed(unit) && getUnavailableReason(unit) === null,
  );
  const unavailableUnitIds = useMatchingUnitIds(
    searchText,
    unit => isListed(unit) && getUnavailableReason(unit) !== null,
  );

  function handlePress(unit: Unit) {
    onClose();
    onSelect(unit);
  }

  return (
    <FullScreenModal onBack={onClose}>
      <Screen>
        <ScreenHeader title={title} onBack={onClose} />
        <UnitChoiceList
          role="radio"
          unitIds={[...availableUnitIds, ...unavailableUnitIds]}
          selectedUnitIds={selectedUnitIds}
          onPress={handlePress}
          searchText={searchText}
          searchPlaceholder={searchPlaceholder}
          onSearchTextChange={setSearchText}
        />
      </Screen>
    </FullScreenModal>
  );
}
