import type { NumberRange } from '../seeded-random.ts';
import { DISTRICTS, type Zoning } from './town-layout.ts';
import { getDistance, type Vector } from './vectors.ts';

export interface ZoningRules {
  /** A block is split while its area exceeds a random value in this range. */
  blockAreaM2: NumberRange;
  oneWayProbability: number;
  /** Distance from a street's centre line to the facades. */
  setbackM: NumberRange;
  buildingWidthM: NumberRange;
  buildingDepthM: NumberRange;
  buildingGapM: NumberRange;
}

export const ZONING_RULES: Record<Zoning, ZoningRules> = {
  oldTown: {
    blockAreaM2: [11_000, 26_000],
    oneWayProbability: 0.45,
    setbackM: [8, 9],
    buildingWidthM: [16, 28],
    buildingDepthM: [13, 22],
    buildingGapM: [0.5, 1],
  },
  urban: {
    blockAreaM2: [20_000, 48_000],
    oneWayProbability: 0.15,
    setbackM: [10, 11],
    buildingWidthM: [20, 40],
    buildingDepthM: [12, 19],
    buildingGapM: [1, 6],
  },
  suburban: {
    blockAreaM2: [30_000, 75_000],
    oneWayProbability: 0,
    setbackM: [12, 16],
    buildingWidthM: [11, 19],
    buildingDepthM: [10, 14],
    buildingGapM: [10, 20],
  },
  industrial: {
    blockAreaM2: [70_000, 140_000],
    oneWayProbability: 0,
    setbackM: [16, 26],
    buildingWidthM: [40, 85],
    buildingDepthM: [30, 65],
    buildingGapM: [14, 30],
  },
};

/** Returns undefined for rural land. */
export function findZoning(point: Vector): Zoning | undefined {
  return DISTRICTS.find(
    district => getDistance(point, district) < district.radiusM,
  )?.zoning;
}
