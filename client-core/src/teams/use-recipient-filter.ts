import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasAppUser, isOnShift } from '../chat/unit-recipient';
import { useMatchingUnitIds } from '../units/use-matching-unit-ids';
import { matchesTeam } from './team-members';

/** Narrows the people that a group message offers by name and team. */
export function useRecipientFilter(teamId: string | null) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const unitIds = useMatchingUnitIds(
    searchText,
    unit => hasAppUser(unit) && matchesTeam(unit, teamId),
  );
  const onShiftUnitIds = useMatchingUnitIds(
    searchText,
    unit => isOnShift(unit) && matchesTeam(unit, teamId),
  );
  return {
    searchText,
    setSearchText,
    unitIds,
    onShiftUnitIds,
    selectAllLabel: t(
      teamId ? 'teams.recipients.selectAll' : 'chat.group.selectAll',
      { total: unitIds.length },
    ),
    isTeamEmpty: teamId !== null && searchText === '' && unitIds.length === 0,
  };
}
