import { SECOND_MS } from '@crewlight/client-core/format/durations';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { useServerTimeMs } from '@crewlight/client-core/hooks/use-server-time';
import { selectSocketState } from '@crewlight/client-core/realtime/connection-slice';
import type { UnitFilter } from '@crewlight/client-core/units/unit-filter';
import { useUnmappedUnitIds } from '@crewlight/client-core/units/use-units';
import { Box, Popover, Text, UnstyledButton } from '@mantine/core';
import { MapPinOff } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TwoLineText } from '../components/TwoLineText';
import { useConsoleSelector } from '../store/hooks';
import classes from './MapStatusBar.module.css';
import { UnitActionList } from './UnitActionList';
import { useMapSelection } from './use-map-selection';

function ConnectionPill() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const nowMs = useServerTimeMs(5 * SECOND_MS);
  const socketState = useConsoleSelector(selectSocketState);
  return (
    <div className={classes.pill}>
      <span className={classes.dot} data-state={socketState} />
      {t(`webConsole.liveMap.connection.${socketState}`)}
      {socketState === 'connected' && (
        <Text size="xs" c="dimmed">
          {formatTime(nowMs)}
        </Text>
      )}
    </div>
  );
}

function UnmappedUnitsChip({ filter }: { filter: UnitFilter }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { selectUnit } = useMapSelection();
  const unitIds = useUnmappedUnitIds(filter);
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(unitId: string) {
    setIsOpen(false);
    selectUnit(unitId);
  }

  if (unitIds.length === 0) {
    return null;
  }
  return (
    <Popover
      opened={isOpen}
      onChange={setIsOpen}
      position="bottom-start"
      width={380}
      trapFocus
      returnFocus
    >
      <Popover.Target>
        <UnstyledButton
          className={classes.pill}
          onClick={() => setIsOpen(!isOpen)}
        >
          <MapPinOff size={16} />
          {t('map.notOnMap.chip', { total: formatInteger(unitIds.length) })}
        </UnstyledButton>
      </Popover.Target>
      <Popover.Dropdown p="sm">
        <Box p="sm">
          <TwoLineText
            title={t('map.notOnMap.title')}
            subtitle={t('map.notOnMap.description')}
            isWrapped
          />
        </Box>
        <UnitActionList unitIds={unitIds} onSelect={handleSelect} />
      </Popover.Dropdown>
    </Popover>
  );
}

export function MapStatusBar({ filter }: { filter: UnitFilter }) {
  return (
    <div className={classes.bar}>
      <ConnectionPill />
      <UnmappedUnitsChip filter={filter} />
    </div>
  );
}
