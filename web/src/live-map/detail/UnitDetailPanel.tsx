import { useUnitDetailQuery } from '@crewlight/client-core/units/use-units';
import { CloseButton, Divider, Stack } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { useFocusRestore } from '../../hooks/use-focus-restore';
import { UnitTaskSection } from '../../tasks/UnitTaskSection';
import classes from '../LiveMapPage.module.css';
import { useMapSelection } from '../use-live-map-params';
import { LocateNowCard } from './LocateNowCard';
import { RouteCard } from './RouteCard';
import { TodaySection } from './TodaySection';
import { UnitActions } from './UnitActions';
import { UnitHeader } from './UnitHeader';
import { UnitReadings } from './UnitReadings';

export function UnitDetailPanel({ unitId }: { unitId: string }) {
  const { t } = useTranslation();
  const query = useUnitDetailQuery(unitId);
  const { isRouting, selectUnit } = useMapSelection();
  const close = () => selectUnit(null);
  useFocusRestore();
  useHotkeys([['Escape', handleEscape]]);

  /** A dialog or a menu closes itself first. */
  function handleEscape({ target }: KeyboardEvent) {
    const isInOverlay =
      target instanceof Element &&
      target.closest('[role=dialog], [role=menu]') !== null;
    if (!isInOverlay) {
      close();
    }
  }

  return (
    <section
      className={classes.detailPanel}
      aria-label={t('webConsole.liveMap.details')}
    >
      <CloseButton
        pos="absolute"
        top={18}
        right={8}
        size={36}
        iconSize={22}
        radius="xl"
        aria-label={t('common.close')}
        onClick={close}
      />
      <QueryView query={{ ...query, currentData: query.data }}>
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
              </Stack>
            </div>
          </>
        )}
      </QueryView>
    </section>
  );
}
