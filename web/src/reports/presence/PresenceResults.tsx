import {
  api,
  type Presence,
  type SearchPresenceApiArg,
} from '@crewlight/client-core/api/generated-api';
import { useLoggedQuery } from '@crewlight/client-core/privacy/use-logged-query';
import { sortPresences } from '@crewlight/client-core/reports/presence';
import { Button, Stack } from '@mantine/core';
import { SearchX } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { PresenceCard } from './PresenceCard';

const PAGE_SIZE = 50;

function PresenceList({ presences }: { presences: Presence[] }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Stack gap="sm" px="lg" pb="lg" pt="xs">
      <div role="status">
        <SectionHeader
          title={t('reports.presence.unitCount', { count: presences.length })}
        />
      </div>
      {sortPresences(presences)
        .slice(0, visibleCount)
        .map(presence => (
          <PresenceCard key={presence.unit.id} presence={presence} />
        ))}
      {presences.length > visibleCount && (
        <Button
          variant="default"
          onClick={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        >
          {t('common.showMore')}
        </Button>
      )}
    </Stack>
  );
}

export function PresenceResults({ search }: { search: SearchPresenceApiArg }) {
  const { t } = useTranslation();
  const query = useLoggedQuery(api.endpoints.searchPresence, search);
  return (
    <QueryView query={query}>
      {presences =>
        presences.length > 0 ? (
          <PresenceList presences={presences} />
        ) : (
          <EmptyState
            icon={SearchX}
            title={t('reports.presence.empty.title')}
            description={t('reports.presence.empty.description')}
          />
        )
      }
    </QueryView>
  );
}
