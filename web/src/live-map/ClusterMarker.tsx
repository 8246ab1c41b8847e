import type { Point } from '@crewlight/client-core/geo/points';
import type { UnitCluster } from '@crewlight/client-core/map/unit-clusters';
import {
  STATUS_COLORS,
  UNIT_STATUSES,
} from '@crewlight/client-core/units/unit-status';
import { MapLabel } from '../map/MapLabel';
import { MapMarker } from '../map/MapMarker';
import { getColorVariable } from '../theme/css-variables';
import classes from './UnitMarkers.module.css';

const RING_SEGMENTS = UNIT_STATUSES.map(status => ({
  status,
  color: getColorVariable(STATUS_COLORS[status]),
}));

/** Gives each status a share of the ring that equals its share of the units. */
function getRingGradient({ statusCounts, unitIds }: UnitCluster): string {
  let cumulativeCount = 0;
  const colorStops = RING_SEGMENTS.map(({ status, color }) => {
    cumulativeCount += statusCounts[status];
    return `${color} 0 ${Math.round((100 * cumulativeCount) / unitIds.length)}%`;
  });
  return `conic-gradient(${colorStops.join()})`;
}

interface ClusterMarkerProps {
  cluster: UnitCluster;
  label: string;
  /** Set when the selected unit is in this cluster. */
  selectedUnitName: string | undefined;
  onSelect: (point: Point) => void;
}

export function ClusterMarker({
  cluster,
  label,
  selectedUnitName,
  onSelect,
}: ClusterMarkerProps) {
  const unitCount = cluster.unitIds.length;
  const isSelected = selectedUnitName !== undefined;
  return (
    <MapMarker point={cluster} zIndex={isSelected ? 2 : 0}>
      <button
        type="button"
        className={classes.cluster}
        style={{ backgroundImage: getRingGradient(cluster) }}
        aria-label={label}
        aria-haspopup="dialog"
        data-selected={isSelected}
        onClick={() => onSelect(cluster)}
      >
        <span className={classes.count}>{unitCount}</span>
      </button>
      {isSelected && (
        <MapLabel tone="accent">
          {selectedUnitName} +{unitCount - 1}
        </MapLabel>
      )}
    </MapMarker>
  );
}
