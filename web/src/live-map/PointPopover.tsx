import type { Point } from '@crewlight/client-core/geo/points';
import { useAddress } from '@crewlight/client-core/geo/use-address';
import { formatCoordinates } from '@crewlight/client-core/format/text';
import { getBounds } from '@crewlight/client-core/map/camera';
import {
  findUnitIdsNear,
  getUnitPoints,
} from '@crewlight/client-core/map/unit-clusters';
import type { UnitFilter } from '@crewlight/client-core/units/unit-filter';
import { useFilteredUnitsReader } from '@crewlight/client-core/units/use-units';
import {
  ActionIcon,
  Box,
  CloseButton,
  FocusTrap,
  Group,
  Popover,
  Tooltip,
} from '@mantine/core';
import { ZoomIn } from 'lucide-react';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMap } from 'react-map-gl/maplibre';
import { TwoLineText } from '../components/TwoLineText';
import { useFocusRestore } from '../hooks/use-focus-restore';
import { CameraTarget } from '../map/CameraTarget';
import {
  DISTRICT_ZOOM,
  fitBounds,
  getViewport,
  MAX_ZOOM,
} from '../map/map-camera';
import { MapMarker } from '../map/MapMarker';
import { PinMarker } from '../map/PinMarker';
import { PresenceButton } from '../reports/presence/PresenceButton';
import { SendTaskHereButton } from '../tasks/SendTaskHereButton';
import { NearestUnits } from './NearestUnits';
import { UnitActionList } from './UnitActionList';
import { useMapSelection } from './use-map-selection';

/** Lists every unit at `point`, or the nearest ones when there is none or `point` is a search result. */
export function PointPopover({
  point,
  filter,
}: {
  point: Point;
  filter: UnitFilter;
}) {
  const { t } = useTranslation();
  const titleId = useId();
  const { current: map } = useMap();
  const { searchedAddress, selectUnit, selectPoint } = useMapSelection();
  const addressLookup = useAddress(searchedAddress ? null : point);
  const addressText = searchedAddress ?? addressLookup.addressText;
  const readUnits = useFilteredUnitsReader();
  // Read once, so that a row does not vanish under the pointer when its unit drives on.
  const [unitIds] = useState(() =>
    map && !searchedAddress
      ? findUnitIdsNear(readUnits(filter), point, getViewport(map))
      : [],
  );
  const hasUnits = unitIds.length > 0;
  const coordinateText = formatCoordinates(point);
  const close = () => selectPoint(null);
  useFocusRestore();

  function zoomToUnits() {
    const unitIdSet = new Set(unitIds);
    const units = readUnits(filter).filter(({ id }) => unitIdSet.has(id));
    const bounds = getBounds(getUnitPoints(units));
    if (map && bounds) {
      fitBounds(map, bounds, MAX_ZOOM - 1);
    }
    close();
  }

  return (
    <>
      {searchedAddress && (
        <CameraTarget point={point} minZoom={DISTRICT_ZOOM} />
      )}
      {!hasUnits && <PinMarker point={point} />}
      <MapMarker point={point}>
        <Popover
          opened
          onDismiss={close}
          position="right"
          offset={32}
          width={380}
          middlewares={{ flip: true, shift: { crossAxis: true, padding: 8 } }}
          hideDetached={false}
          withRoles={false}
          trapFocus
        >
          <Popover.Target>
            <span />
          </Popover.Target>
          <Popover.Dropdown p="sm" role="dialog" aria-labelledby={titleId}>
            <FocusTrap.InitialFocus />
            <Group gap="xs" p="sm" wrap="nowrap">
              <Group id={titleId} flex={1} miw={0}>
                <TwoLineText
                  title={
                    hasUnits
                      ? t('map.unitsHere', { count: unitIds.length })
                      : (addressText ?? t('common.loading'))
                  }
                  subtitle={
                    hasUnits
                      ? (addressText ?? coordinateText)
                      : addressText !== coordinateText && coordinateText
                  }
                />
              </Group>
              {hasUnits && (
                <Tooltip label={t('map.zoomToUnits')}>
                  <ActionIcon
                    variant="subtle"
                    color="gray"
                    size={36}
                    aria-label={t('map.zoomToUnits')}
                    onClick={zoomToUnits}
                  >
                    <ZoomIn size={18} />
                  </ActionIcon>
                </Tooltip>
              )}
              <CloseButton
                size={36}
                iconSize={20}
                radius="xl"
                aria-label={t('common.close')}
                onClick={close}
              />
            </Group>
            {hasUnits ? (
              <UnitActionList unitIds={unitIds} onSelect={selectUnit} />
            ) : (
              <NearestUnits point={point} onSelect={selectUnit} />
            )}
            <SendTaskHereButton
              point={point}
              address={searchedAddress ?? undefined}
            />
            <Box px="sm" pb="sm">
              <PresenceButton point={point} fullWidth />
            </Box>
          </Popover.Dropdown>
        </Popover>
      </MapMarker>
    </>
  );
}
