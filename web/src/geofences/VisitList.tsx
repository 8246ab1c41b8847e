import { api, type Visit } from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { groupIntoSections } from '@crewlight/client-core/format/sections';
import { useLoggedQuery } from '@crewlight/client-core/privacy/use-logged-query';
import { Stack, Title } from '@mantine/core';
import { Footprints } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { LinkSections } from '../components/LinkSections';
import { QueryView } from '../components/QueryView';
import { VisitRow } from './VisitRow';

/** An open visit grows with every fix, and the server announces only arrivals and departures. */
const REFRESH_INTERVAL_MS = 60_000;

export function VisitList({ geofenceId }: { geofenceId: string }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const query = useLoggedQuery(
    api.endpoints.listGeofenceVisits,
    geofenceId,
    REFRESH_INTERVAL_MS,
  );
  const getSectionTitle = ({ departedAt }: Visit) =>
    departedAt ? formatDay(departedAt) : t('geofences.visits.present');

  return (
    <Stack flex={1} gap={0} px="sm" py="lg" style={{ overflowY: 'auto' }}>
      <Title order={2} px="sm">
        {t('geofences.visits.title')}
      </Title>
      <QueryView query={query}>
        {visits =>
          visits.length === 0 ? (
            <EmptyState
              icon={Footprints}
              title={t('geofences.visits.empty.title')}
              description={t('geofences.visits.empty.description')}
            />
          ) : (
            <LinkSections
              sections={groupIntoSections(visits, getSectionTitle)}
              renderRow={visit => <VisitRow visit={visit} />}
            />
          )
        }
      </QueryView>
    </Stack>
  );
}
