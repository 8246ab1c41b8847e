import type { Unit } from '@crewlight/client-core/api/generated-api';
import type { Point } from '@crewlight/client-core/geo/points';
import { useDebouncedValue } from '@crewlight/client-core/hooks/use-debounced-value';
import type { MapViewport } from '@crewlight/client-core/map/camera';
import {
  findUnitIdsNear,
  getUnitPoints,
} from '@crewlight/client-core/map/unit-clusters';
import { useSharedSelector } from '@crewlight/client-core/store/shared-store';
import {
  EMPTY_UNIT_FILTER,
  type UnitFilter,
} from '@crewlight/client-core/units/unit-filter';
import { selectHasMappedUnits } from '@crewlight/client-core/units/unit-selectors';
import {
  useFilteredUnitsReader,
  useUnitCountQuery,
} from '@crewlight/client-core/units/use-units';
import { useCallback, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/layout/Screen';
import { useBottomInset } from '../../components/layout/use-bottom-inset';
import {
  MapCanvas,
  type MapCanvasHandle,
} from '../../components/map/MapCanvas';
import { StatusBarScrim } from '../../components/map/StatusBarScrim';
import { GeofenceLayer } from '../geofences/GeofenceLayer';
import { MapControls } from './MapControls';
import { MapListFallback } from './MapListFallback';
import { MapOverlay } from './MapOverlay';
import { MapSearchBar, SEARCH_BAR_HEIGHT } from './MapSearchBar';
import { MapSheet, type MapSheetContent } from './MapSheet';
import { UnitMarkerLayer } from './UnitMarkerLayer';
import { SHEET_HEIGHT_FRACTION } from './UnitSheet';

/** The camera moves to the matches once typing pauses. */
const FIT_DEBOUNCE_MS = 350;

export function MapScreen() {
  const mapRef = useRef<MapCanvasHandle>(null);
  const [filter, setFilter] = useState(EMPTY_UNIT_FILTER);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [sheetContent, setSheetContent] = useState<MapSheetContent | null>(
    null,
  );
  const selectedUnitIds =
    sheetContent?.type === 'nearPoint' ? sheetContent.unitIds : [];

  const hasUnits = Boolean(useUnitCountQuery().data);
  const hasMappedUnits = useSharedSelector(selectHasMappedUnits);
  const readUnits = useFilteredUnitsReader();
  const settledFilter = useDebouncedValue(filter, FIT_DEBOUNCE_MS);

  const insets = {
    top: useSafeAreaInsets().top + SEARCH_BAR_HEIGHT,
    bottom: useBottomInset(),
  };
  const sheetOverlap =
    useWindowDimensions().height * SHEET_HEIGHT_FRACTION - insets.bottom;

  const handlePress = useCallback(
    (point: Point) => {
      Keyboard.dismiss();
      const unitIds = viewport
        ? findUnitIdsNear(readUnits(filter), point, viewport)
        : [];
      if (unitIds.length === 0) {
        setSheetContent(null);
        return;
      }
      setSheetContent({ type: 'nearPoint', point, unitIds });
      mapRef.current?.revealPoint(point, sheetOverlap);
    },
    [filter, viewport, readUnits, sheetOverlap],
  );

  function handleFilterChange(nextFilter: UnitFilter) {
    setFilter(nextFilter);
    // The units near a point were found with the previous filter.
    if (sheetContent?.type === 'nearPoint') {
      setSheetContent(null);
    }
  }

  function fitUnits(units: Unit[], coveredHeight?: number) {
    mapRef.current?.fitPoints(getUnitPoints(units), coveredHeight);
  }

  function fitSelectedUnits() {
    const selectedIds = new Set(selectedUnitIds);
    fitUnits(
      readUnits(filter).filter(({ id }) => selectedIds.has(id)),
      sheetOverlap,
    );
  }

  return (
    <Screen isEdgeToEdge>
      <MapCanvas
        ref={mapRef}
        initialPoints={getUnitPoints(readUnits(filter))}
        fitKey={JSON.stringify([hasMappedUnits, settledFilter])}
        insets={insets}
        onViewportChange={setViewport}
        onPress={handlePress}
        overlay={
          <>
            <StatusBarScrim />
            <MapOverlay
              insets={insets}
              filter={filter}
              onClearFilter={() => setFilter(EMPTY_UNIT_FILTER)}
              controls={
                <MapControls
                  filter={filter}
                  onFitAll={() => fitUnits(readUnits(filter))}
                  onOpenSheet={setSheetContent}
                />
              }
            />
          </>
        }
        renderFallback={retryLoad => (
          <MapListFallback
            topInset={insets.top}
            filter={filter}
            onFilterChange={setFilter}
            onRetry={retryLoad}
          />
        )}
      >
        {viewport && <GeofenceLayer viewport={viewport} />}
        {viewport && (
          <UnitMarkerLayer
            filter={filter}
            viewport={viewport}
            selectedUnitIds={selectedUnitIds}
            onPress={handlePress}
          />
        )}
      </MapCanvas>
      <MapSearchBar
        filter={filter}
        hasUnits={hasUnits}
        onFilterChange={handleFilterChange}
      />
      {sheetContent && (
        <MapSheet
          content={sheetContent}
          filter={filter}
          onZoom={fitSelectedUnits}
          onClose={() => setSheetContent(null)}
        />
      )}
    </Screen>
  );
}
