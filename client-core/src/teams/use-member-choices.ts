import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useListTeamsQuery,
  type TeamInput,
  type Unit,
} from '../api/generated-api';
import { updateSelection } from '../forms/selection';
import { EMPTY_UNIT_FILTER } from '../units/unit-filter';
import { useFilteredUnitIds } from '../units/use-units';

/** The view model of a team form's searchable checklist of units. */
export function useMemberChoices(
  control: Control<TeamInput>,
  teamId: string | undefined,
) {
  const { t } = useTranslation();
  const { data: teams } = useListTeamsQuery();
  const { field } = useController({ control, name: 'unitIds' });
  const [searchText, setSearchText] = useState('');
  // The order follows the initial members, so that a row does not move when it is toggled.
  const [initialIds] = useState(() => new Set(field.value));
  const matchingIds = useFilteredUnitIds({
    ...EMPTY_UNIT_FILTER,
    query: searchText,
  });
  const selectedIds = new Set(field.value);
  const areAllSelected = matchingIds.every(unitId => selectedIds.has(unitId));

  function getChoice(unit: Unit) {
    const isSelected = selectedIds.has(unit.id);
    const otherTeam = teams?.find(
      ({ id }) => id === unit.teamId && id !== teamId,
    );
    return {
      isSelected,
      isMoving: isSelected && otherTeam !== undefined,
      description: otherTeam
        ? t(isSelected ? 'teams.editor.movesFromTeam' : 'teams.editor.inTeam', {
            name: otherTeam.name,
          })
        : t(`units.kind.${unit.kind}`),
      toggleSelection: () =>
        field.onChange(updateSelection(field.value, [unit.id], !isSelected)),
    };
  }

  return {
    searchText,
    setSearchText,
    unitIds: [
      ...matchingIds.filter(unitId => initialIds.has(unitId)),
      ...matchingIds.filter(unitId => !initialIds.has(unitId)),
    ],
    countLabel: t('teams.memberCount', { count: selectedIds.size }),
    emptyLabel: t(searchText ? 'units.noMatches.title' : 'units.empty.title'),
    toggleAllLabel: t(
      areAllSelected ? 'teams.editor.clearAll' : 'teams.editor.selectAll',
    ),
    toggleAll: () =>
      field.onChange(
        updateSelection(field.value, matchingIds, !areAllSelected),
      ),
    getChoice,
  };
}

export type MemberChoices = ReturnType<typeof useMemberChoices>;
