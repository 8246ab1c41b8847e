import type { Point } from '@crewlight/client-core/geo/points';
import type { MapViewport } from '@crewlight/client-core/map/camera';
import { findLabeledUnitIds } from '@crewlight/client-core/map/unit-clusters';
import { useUnitClusters } from '@crewlight/client-core/map/use-unit-clusters';
import type { UnitFilter } from '@crewlight/client-core/units/unit-filter';
import { UnitMarker } from '../../components/units/UnitMarker';
import { ClusterMarker } from './ClusterMarker';
import { UnitNameMarker } from './UnitNameMarker';

interface UnitMarkerLayerProps {
  filter: UnitFilter;
  viewport: MapViewport;
  selectedUnitIds: readonly string[];
  /** Must keep its identity, or every marker renders again. */
  onPress: (point: Point) => void;
}

export function UnitMarkerLayer({
  filter,
  viewport,
  selectedUnitIds,
  onPress,
}: UnitMarkerLayerProps) {
  const clusters = useUnitClusters(filter, viewport);
  return (
    <>
      {clusters.map(({ id, lat, lon, unitIds, statusCounts }) =>
        unitIds.length === 1 ? (
          <UnitMarker key={id} unitId={id} onPress={onPress} />
        ) : (
          <ClusterMarker
            key={id}
            lat={lat}
            lon={lon}
            unitCount={unitIds.length}
            {...statusCounts}
            isSelected={selectedUnitIds.includes(id)}
            onPress={onPress}
          />
        ),
      )}
      {findLabeledUnitIds(clusters, viewport.zoom).map(unitId => (
        <UnitNameMarker
          key={unitId}
          unitId={unitId}
          isSelected={selectedUnitIds.includes(unitId)}
        />
      ))}
    </>
  );
}
