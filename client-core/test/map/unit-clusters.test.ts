import { buildUnit } from '../../../dev/api-stand-in/factories';
import { getBounds, getCameraBounds } from '../../src/map/camera';
import {
  clusterUnits,
  findLabeledUnitIds,
  findUnitIdsNear,
  getUnitPoints,
  MAX_MARKER_COUNT,
} from '../../src/map/unit-clusters';
import {
  buildLocatedUnit,
  buildUnitGrid,
  getOffsetPoint,
  ORIGIN,
} from '../support/unit-factories';

/** One pixel is about 3 m. */
const ZOOM = 14;
const VIEWPORT = {
  zoom: ZOOM,
  bounds: getCameraBounds(
    { center: ORIGIN, zoom: ZOOM },
    { width: 400, height: 800 },
  ),
};

const buildUnitsAt = (...offsetsM) =>
  offsetsM.map(northM => buildLocatedUnit({}, getOffsetPoint(northM)));
const getSizes = clusters =>
  clusters.map(({ unitIds }) => unitIds.length).sort();
const getIds = units => units.map(({ id }) => id);

describe('clusterUnits', () => {
  it('joins only the units whose markers would overlap', () => {
    expect(
      getSizes(clusterUnits(buildUnitsAt(0, 10, 20, 600), VIEWPORT)),
    ).toEqual([1, 3]);
  });

  it('keeps units with equal coordinates together at the closest zoom', () => {
    expect(
      getSizes(clusterUnits(buildUnitsAt(0, 0), { ...VIEWPORT, zoom: 21 })),
    ).toEqual([2]);
  });

  it('omits a unit far outside the viewport', () => {
    expect(clusterUnits(buildUnitsAt(20_000), VIEWPORT)).toEqual([]);
  });

  it('omits a unit without a position', () => {
    expect(clusterUnits([buildUnit()], VIEWPORT)).toEqual([]);
  });

  describe('with 2,000 separate units in view', () => {
    const units = buildUnitGrid(2_000, 300);
    const clusters = clusterUnits(units, {
      zoom: ZOOM,
      bounds: getBounds(getUnitPoints(units)),
    });

    it('returns at most MAX_MARKER_COUNT markers', () => {
      expect(clusters.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
    });

    it('puts every unit in exactly one marker', () => {
      expect(clusters.flatMap(({ unitIds }) => unitIds).sort()).toEqual(
        getIds(units).sort(),
      );
    });
  });
});

describe('findUnitIdsNear', () => {
  it('includes the members of a pressed cluster that are far from its center', () => {
    const units = buildUnitsAt(0, 0, 0, 0, 0, 130);
    const [cluster] = clusterUnits(units, VIEWPORT);

    expect(findUnitIdsNear(units, cluster, VIEWPORT)).toEqual(getIds(units));
  });

  it('finds the unit beside a press that missed its marker', () => {
    const units = buildUnitsAt(0, 600);

    expect(findUnitIdsNear(units, getOffsetPoint(80), VIEWPORT)).toEqual([
      units[0].id,
    ]);
  });

  it('finds nothing on an empty part of the map', () => {
    expect(
      findUnitIdsNear(buildUnitsAt(0), getOffsetPoint(400), VIEWPORT),
    ).toEqual([]);
  });
});

describe('findLabeledUnitIds', () => {
  it('labels only a unit with no other marker beside it', () => {
    const units = buildUnitsAt(0, 200, 900);

    expect(findLabeledUnitIds(clusterUnits(units, VIEWPORT), ZOOM)).toEqual([
      units[2].id,
    ]);
  });
});
