import { useUnitDetailQuery } from '@crewlight/client-core/units/use-units';
import { Divider, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { DetailPanel } from '../../components/DetailPanel';
import { QueryView } from '../../components/QueryView';
import { UnitTaskSection } from '../../tasks/UnitTaskSection';
import { useMapSelection } from '../use-map-selection';
import { LocateNowCard } from './LocateNowCard';
import { RouteCard } from './RouteCard';
import { TodaySection } from './TodaySection';
import { UnitActions } from './UnitActions';
import { UnitDetailSkeleton } from './UnitDetailSkeleton';
import { UnitHeader } from './UnitHeader';
import { UnitReadings } from './UnitReadings';
import { UnitSettings } from './UnitSettings';

export function UnitDetailPanel({ unitId }: { unitId: string }) {
  const { t } = useTranslation();
  const query = useUnitDetailQuery(unitId);
  const { isRouting, selectUnit } = useMapSelection();
  return (
    <DetailPanel
      label={t('webConsole.liveMap.details')}
      onClose={() => selectUnit(null)}
    >
      <QueryView
        query={{ ...query, currentData: query.data }}
        skeleton={<UnitDetailSkeleton />}
      >
        {unit => (
          <>
            <UnitHeader unit={unit} />
            <div style={{ overflowY: 'auto' }}>
              <Stack gap="lg" px="lg" pb="lg">
                <UnitReadings unit={unit} />
                {unit.source === 'network' && !unit.archivedAt && (
                  <LocateNowCard unit={unit} />
                )}
                <UnitActions unit={unit} />
                {isRouting && <RouteCard unit={unit} />}
                <Divider />
                <UnitTaskSection unit={unit} />
                <Divider />
                <TodaySection unitId={unit.id} />
                {!unit.archivedAt && (
                  <>
                    <Divider />
                    <UnitSettings unit={unit} />
                  </>
                )}
              </Stack>
            </div>
          </>
        )}
      </QueryView>
    </DetailPanel>
  );
}
