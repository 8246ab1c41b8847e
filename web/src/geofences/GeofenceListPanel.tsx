import {
  useListGeofencesQuery,
  type Geofence,
} from '@crewlight/client-core/api/generated-api';
import { joinDetails } from '@crewlight/client-core/format/text';
import { searchGeofences } from '@crewlight/client-core/geofences/use-geofences';
import { useSession } from '@crewlight/client-core/session/session-context';
import { Button } from '@mantine/core';
import { Building2, Plus, SearchX } from 'lucide-react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { ListPanel } from '../components/ListPanel';
import { QueryView } from '../components/QueryView';
import { SearchInput } from '../components/SearchInput';
import { VirtualListbox } from '../components/VirtualListbox';
import { useUrlSearch } from '../hooks/use-url-search';
import { GeofenceRow } from './GeofenceRow';
import { useGeofenceParams } from './use-geofence-params';

const getGeofenceId = ({ id }: Geofence) => id;

function GeofenceList({
  geofences,
  searchText,
}: {
  geofences: Geofence[];
  searchText: string;
}) {
  const { t } = useTranslation();
  const { selectedId, selectGeofence } = useGeofenceParams();
  const matches = useMemo(
    () => searchGeofences(geofences, searchText),
    [geofences, searchText],
  );

  if (matches.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('geofences.noMatches.title')}
        description={t('geofences.noMatches.description')}
      />
    );
  }
  return (
    <VirtualListbox
      label={t('geofences.title')}
      items={matches}
      getKey={getGeofenceId}
      estimatedRowHeight={60}
      selectedIndex={matches.findIndex(({ id }) => id === selectedId)}
      onSelect={({ id }) => selectGeofence(id)}
      renderItem={geofence => <GeofenceRow geofence={geofence} />}
    />
  );
}

export function GeofenceListPanel() {
  const { t } = useTranslation();
  const { company } = useSession();
  const { openEditor } = useGeofenceParams();
  const [searchText, setSearchText] = useUrlSearch();
  const query = useListGeofencesQuery();
  const count = query.data?.length;

  const addButton = (
    <Button leftSection={<Plus size={18} />} onClick={() => openEditor(null)}>
      {t('geofences.add')}
    </Button>
  );

  return (
    <ListPanel
      title={t('geofences.title')}
      subtitle={joinDetails(
        count !== undefined && t('geofences.count', { count }),
        company.name,
      )}
      actions={Boolean(count) && addButton}
      controls={
        count !== 0 && (
          <SearchInput
            label={t('geofences.searchPlaceholder')}
            value={searchText}
            onChange={setSearchText}
          />
        )
      }
    >
      <QueryView query={query}>
        {geofences =>
          geofences.length === 0 ? (
            <EmptyState
              icon={Building2}
              title={t('geofences.empty.title')}
              description={t('geofences.empty.description')}
              action={addButton}
            />
          ) : (
            <GeofenceList geofences={geofences} searchText={searchText} />
          )
        }
      </QueryView>
    </ListPanel>
  );
}
