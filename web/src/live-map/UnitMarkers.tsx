import { useUnitClusters } from '@crewlight/client-core/map/use-unit-clusters';
import type { UnitFilter } from '@crewlight/client-core/units/unit-filter';
import { selectUnit } from '@crewlight/client-core/units/unit-selectors';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { useTranslation } from 'react-i18next';
import { useMap } from 'react-map-gl/maplibre';
import { shallowEqual } from 'react-redux';
import { getLabelSides } from '../map/label-layout';
import { useViewport } from '../map/use-viewport';
import { useConsoleSelector } from '../store/hooks';
import { ClusterMarker } from './ClusterMarker';
import { UnitMarker } from './UnitMarker';
import { useMapSelection } from './use-map-selection';

const MARKER_SIZE_PX = 42;
/** With more markers, labels would hide the map. */
const MAX_LABELED_MARKER_COUNT = 80;

export function UnitMarkers({ filter }: { filter: UnitFilter }) {
  const { t } = useTranslation();
  const { current: map } = useMap();
  const clusters = useUnitClusters(filter, useViewport());
  const selection = useMapSelection();
  const selectedId = selection.unitId;
  const selectedUnit = useUnit(selectedId);
  const labeledClusters =
    clusters.length > MAX_LABELED_MARKER_COUNT ? [] : clusters;
  const unitNames = useConsoleSelector(
    state =>
      labeledClusters.map(({ id, unitIds }) =>
        unitIds.length === 1 ? selectUnit(state, id)?.name : undefined,
      ),
    shallowEqual,
  );
  const labelSides = getLabelSides(
    map,
    labeledClusters.map((point, index) => ({ point, label: unitNames[index] })),
    MARKER_SIZE_PX,
    () => ['bottom', 'right', 'left', 'top'],
  );

  return clusters.map((cluster, index) => {
    const { id, unitIds } = cluster;
    const isSelected = selectedId !== null && unitIds.includes(selectedId);
    return unitIds.length === 1 ? (
      <UnitMarker
        key={id}
        unitId={id}
        labelSide={labelSides[index]}
        isSelected={isSelected}
        onSelect={selection.selectUnit}
      />
    ) : (
      <ClusterMarker
        key={id}
        cluster={cluster}
        label={t('map.unitsHere', { count: unitIds.length })}
        selectedUnitName={isSelected ? selectedUnit?.name : undefined}
        onSelect={selection.selectPoint}
      />
    );
  });
}
