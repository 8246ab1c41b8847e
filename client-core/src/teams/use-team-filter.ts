import { useTranslation } from 'react-i18next';
import { useListTeamsQuery } from '../api/generated-api';

/** The option value that stands for a null team id. */
const ALL_TEAMS = 'all';

/** The view model of a control that filters by team. A null `teamId` means every unit. */
export function useTeamFilter(
  teamId: string | null,
  onChange: (teamId: string | null) => void,
) {
  const { t } = useTranslation();
  const { data: teams } = useListTeamsQuery();
  const options = [
    { value: ALL_TEAMS, label: t('teams.filter.all') },
    ...(teams ?? []).map(({ id, name }) => ({ value: id, label: name })),
  ];
  const selectedValue = teamId ?? ALL_TEAMS;
  const selectedOption = options.find(({ value }) => value === selectedValue);
  return {
    // The filter of a deleted team stays visible, so that it can be cleared.
    isVisible: options.length > 1 || teamId !== null,
    options,
    selectedValue,
    selectedLabel:
      selectedOption?.label ??
      t(teams ? 'teams.filter.deleted' : 'teams.filter.label'),
    selectValue: (value: string) =>
      onChange(value === ALL_TEAMS ? null : value),
  };
}
