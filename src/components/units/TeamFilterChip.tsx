import { useTeamFilter } from '@crewlight/client-core/teams/use-team-filter';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../buttons/Chip';
import { OptionSheet } from '../overlays/OptionSheet';

interface TeamFilterChipProps {
  /** A team id, or null for every unit. */
  value: string | null;
  onChange: (teamId: string | null) => void;
  /** Shows only the icon until a team is selected. */
  isCompact?: boolean;
  isFloating?: boolean;
}

/** Renders nothing in a company without teams. */
export function TeamFilterChip({
  value,
  onChange,
  isCompact = false,
  isFloating,
}: TeamFilterChipProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { isVisible, options, selectedValue, selectedLabel, selectValue } =
    useTeamFilter(value, onChange);
  if (!isVisible) {
    return null;
  }

  return (
    <>
      <Chip
        label={selectedLabel}
        icon={UsersRound}
        hasOptions
        isIconOnly={isCompact && value === null}
        isSelected={value !== null}
        isFloating={isFloating}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('teams.filter.label')}
        options={options}
        value={selectedValue}
        onSelect={selectValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
