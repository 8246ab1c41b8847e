import type { Point } from '@crewlight/client-core/geo/points';
import type { MapRef } from 'react-map-gl/maplibre';

export type LabelSide = 'bottom' | 'top' | 'left' | 'right';

/** A rectangle by its center, in pixels. */
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const LABEL_SIZE = { width: 104, height: 24 };
const LABEL_GAP_PX = 8;

const SIDE_DIRECTIONS: Record<LabelSide, [x: number, y: number]> = {
  bottom: [0, 1],
  top: [0, -1],
  left: [-1, 0],
  right: [1, 0],
};

function areOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function getLabelBox(marker: Box, side: LabelSide): Box {
  const [xDirection, yDirection] = SIDE_DIRECTIONS[side];
  const xOffset = (marker.width + LABEL_SIZE.width) / 2 + LABEL_GAP_PX;
  const yOffset = (marker.height + LABEL_SIZE.height) / 2 + LABEL_GAP_PX;
  return {
    x: marker.x + xDirection * xOffset,
    y: marker.y + yDirection * yOffset,
    ...LABEL_SIZE,
  };
}

/** Returns for each of `points` the first of its sides where its label fits the map and covers no marker or earlier label, if any. */
export function getLabelSides(
  map: MapRef | undefined,
  points: readonly Point[],
  markerSizePx: number,
  getSides: (point: Point) => LabelSide[],
): (LabelSide | undefined)[] {
  if (!map) {
    return [];
  }
  const markerBoxes = points.map(point => {
    const { x, y } = map.project([point.lon, point.lat]);
    return { point, x, y, width: markerSizePx, height: markerSizePx };
  });
  const occupiedBoxes: Box[] = [...markerBoxes];
  const centerX = map.project(map.getCenter()).x;
  const isFree = (box: Box) =>
    Math.abs(box.x - centerX) + box.width / 2 <= centerX &&
    !occupiedBoxes.some(occupiedBox => areOverlapping(box, occupiedBox));

  return markerBoxes.map(markerBox => {
    const freeSide = getSides(markerBox.point).find(side =>
      isFree(getLabelBox(markerBox, side)),
    );
    if (freeSide) {
      occupiedBoxes.push(getLabelBox(markerBox, freeSide));
    }
    return freeSide;
  });
}
