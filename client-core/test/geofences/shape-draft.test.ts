import {
  addPoint,
  createDraft,
  getEdgeMidpoints,
  removeVertex,
  toShape,
} from '../../src/geofences/shape-draft';
import { CENTER } from '../support/geofence-factories';

const TRIANGLE = {
  type: 'polygon',
  points: [
    { lat: 0, lon: 0 },
    { lat: 2, lon: 0 },
    { lat: 0, lon: 2 },
  ],
};

describe('a shape draft', () => {
  it('becomes a circle of 100 m with its first point', () => {
    expect(toShape(addPoint(createDraft(), CENTER))).toEqual({
      type: 'circle',
      center: CENTER,
      radiusM: 100,
    });
  });

  it('becomes a polygon with its third point', () => {
    const emptyDraft = { ...createDraft(), type: 'polygon' };

    expect(toShape(TRIANGLE.points.reduce(addPoint, emptyDraft))).toEqual(
      TRIANGLE,
    );
  });

  it('is incomplete with two vertices', () => {
    expect(toShape(removeVertex(createDraft(TRIANGLE), 1))).toBeNull();
  });

  it('keeps its polygon while a circle is placed', () => {
    const circleDraft = addPoint(
      { ...createDraft(TRIANGLE), type: 'circle' },
      CENTER,
    );

    expect(toShape({ ...circleDraft, type: 'polygon' })).toEqual(TRIANGLE);
  });

  it('takes no vertex beyond the 100th', () => {
    const draft = createDraft({
      type: 'polygon',
      points: Array(100).fill(CENTER),
    });

    expect(addPoint(draft, CENTER).points).toHaveLength(100);
  });

  it('has a midpoint on the closing edge', () => {
    expect(getEdgeMidpoints(TRIANGLE.points).at(-1)).toEqual({
      lat: 0,
      lon: 1,
    });
  });
});
