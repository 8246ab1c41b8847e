import { SegmentedControl } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { SearchToolbar } from '../../components/table/SearchToolbar';
import { useUrlParams } from '../../hooks/use-url-params';
import { useUrlSearch } from '../../hooks/use-url-search';
import { TeamPicker } from '../../teams/TeamPicker';
import { useUrlTeamId } from '../../teams/use-url-team-id';
import { ActiveUnitTable } from './ActiveUnitTable';
import { AddButton } from './AddButton';
import { ArchivedUnitTable } from './ArchivedUnitTable';

export function UnitsPage() {
  const { t } = useTranslation();
  const [params, updateParams] = useUrlParams();
  const [searchText, setSearchText] = useUrlSearch();
  const [teamId, setTeamId] = useUrlTeamId();
  const filter = params.get('filter') === 'archived' ? 'archived' : 'active';
  const filters = (
    <>
      <SegmentedControl
        aria-label={t('admin.filter')}
        data={[
          { value: 'active', label: t('admin.units.inService') },
          { value: 'archived', label: t('webConsole.removedUnitsFilter') },
        ]}
        value={filter}
        onChange={value =>
          updateParams({ filter: value, sort: null, page: null })
        }
      />
      {filter === 'active' && (
        <TeamPicker value={teamId} onChange={setTeamId} />
      )}
    </>
  );

  return (
    <>
      <SearchToolbar
        label={t('admin.units.search')}
        value={searchText}
        onChange={setSearchText}
        filters={filters}
      >
        <AddButton />
      </SearchToolbar>
      {filter === 'active' ? (
        <ActiveUnitTable searchText={searchText} teamId={teamId} />
      ) : (
        <ArchivedUnitTable searchText={searchText} />
      )}
    </>
  );
}
