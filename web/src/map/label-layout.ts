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

interface LabeledPoint {
  point: Point;
  /** Undefined for a marker without a label, which other labels still avoid. */
  label: string | undefined;
}

// These follow MapLabel.module.css.
const LABEL_HEIGHT_PX = 24;
const LABEL_PADDING_PX = 18;
const MAX_LABEL_WIDTH_PX = 176;
const CHARACTER_WIDTH_PX = 6.8;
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

function getLabelBox(marker: Box, label: string, side: LabelSide): Box {
  const width = Math.min(
    label.length * CHARACTER_WIDTH_PX + LABEL_PADDING_PX,
    MAX_LABEL_WIDTH_PX,
  );
  const [xDirection, yDirection] = SIDE_DIRECTIONS[side];
  const xOffset = (marker.width + width) / 2 + LABEL_GAP_PX;
  const yOffset = (marker.height + LABEL_HEIGHT_PX) / 2 + LABEL_GAP_PX;
  return {
    x: marker.x + xDirection * xOffset,
    y: marker.y + yDirection * yOffset,
    width,
    height: LABEL_HEIGHT_PX,
  };
}

/** Returns for each of `markers` the first of its sides where its label fits the map and covers no marker or earlier label, if any. */
export function getLabelSides(
  map: MapRef | undefined,
  markers: readonly LabeledPoint[],
  markerSizePx: number,
  getSides: (point: Point) => LabelSide[],
): (LabelSide | undefined)[] {
  if (!map) {
    return [];
  }
  const markerBoxes = markers.map(({ point, label }) => {
    const { x, y } = map.project([point.lon, point.lat]);
    return { point, label, x, y, width: markerSizePx, height: markerSizePx };
  });
  const occupiedBoxes: Box[] = [...markerBoxes];
  const centerX = map.project(map.getCenter()).x;
  const isFree = (box: Box) =>
    Math.abs(box.x - centerX) + box.width / 2 <= centerX &&
    !occupiedBoxes.some(occupiedBox => areOverlapping(box, occupiedBox));

  return markerBoxes.map(markerBox => {
    const { point, label } = markerBox;
    if (label === undefined) {
      return undefined;
    }
    const freeSide = getSides(point).find(side =>
      isFree(getLabelBox(markerBox, label, side)),
    );
    if (freeSide) {
      occupiedBoxes.push(getLabelBox(markerBox, label, freeSide));
    }
    return freeSide;
  });
}
