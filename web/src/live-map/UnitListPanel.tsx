import { joinDetails } from '@crewlight/client-core/format/text';
import { useSession } from '@crewlight/client-core/session/session-context';
import { useUnitCountQuery } from '@crewlight/client-core/units/use-units';
import { useTranslation } from 'react-i18next';
import { ListPanel } from '../components/ListPanel';
import { QueryView } from '../components/QueryView';
import { SearchInput } from '../components/SearchInput';
import { NewTaskButton } from '../tasks/NewTaskButton';
import { TeamPicker } from '../teams/TeamPicker';
import { NoUnitsState } from '../units/NoUnitsState';
import { StatusChips } from './StatusChips';
import type { UnitFilterProps } from './unit-filter-props';
import { UnitList } from './UnitList';

export function UnitListPanel({ filter, onFilterChange }: UnitFilterProps) {
  const { t } = useTranslation();
  const { company } = useSession();
  const { data: unitCount, ...query } = useUnitCountQuery();

  const controls = (
    <>
      <SearchInput
        label={t('geo.unitOrPlaceSearch')}
        value={filter.query}
        onChange={text => onFilterChange({ ...filter, query: text })}
      />
      <TeamPicker
        isFullWidth
        value={filter.teamId}
        onChange={teamId => onFilterChange({ ...filter, teamId })}
      />
      {unitCount !== undefined && (
        <StatusChips filter={filter} onFilterChange={onFilterChange} />
      )}
    </>
  );

  return (
    <ListPanel
      title={t('webConsole.liveMap.title')}
      subtitle={joinDetails(
        unitCount !== undefined && t('units.count', { count: unitCount }),
        company.name,
      )}
      actions={unitCount !== 0 && <NewTaskButton />}
      controls={unitCount !== 0 && controls}
    >
      <QueryView query={{ ...query, currentData: unitCount }}>
        {count =>
          count === 0 ? (
            <NoUnitsState />
          ) : (
            <UnitList filter={filter} onFilterChange={onFilterChange} />
          )
        }
      </QueryView>
    </ListPanel>
  );
}
