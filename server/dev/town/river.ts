import Flatbush from 'flatbush';
import { sampleSpline } from './curves.ts';
import { getInwardNormal } from './polygons.ts';
import { parsePath, RIVER_PATH } from './town-layout.ts';
import { translatePoint, type Vector } from './vectors.ts';

const MEAN_HALF_WIDTH_M = 36;
const HALF_WIDTH_AMPLITUDE_M = 8;
/** Only main roads come closer than this to the centre line. */
const RIVER_CLEARANCE_M = 75;

export const riverCenterLine = sampleSpline(parsePath(RIVER_PATH));

const centerLineIndex = new Flatbush(riverCenterLine.length);
riverCenterLine.forEach(({ x, y }) => centerLineIndex.add(x, y));
centerLineIndex.finish();

export function isNearRiver({ x, y }: Vector): boolean {
  return centerLineIndex.neighbors(x, y, 1, RIVER_CLEARANCE_M).length > 0;
}

function getRiverBank(side: 1 | -1): Vector[] {
  return riverCenterLine
    .map((point, index) => {
      const halfWidthM =
        MEAN_HALF_WIDTH_M + HALF_WIDTH_AMPLITUDE_M * Math.sin(index / 9 + side);
      return translatePoint(
        point,
        getInwardNormal(riverCenterLine, index),
        side * halfWidthM,
      );
    })
    .slice(1, -1);
}

export function getRiverOutline(): Vector[] {
  return [...getRiverBank(-1), ...getRiverBank(1).reverse()];
}
