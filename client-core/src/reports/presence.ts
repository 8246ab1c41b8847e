import type { Passage, Presence } from '../api/generated-api';
import {
  METERS_PER_FOOT,
  type DistanceUnit,
} from '../format/quantity-formatters';

const DEFAULT_RADIUS_M = 100;

/** Round figures in each system of measurement. */
export const RADIUS_OPTIONS_M: Record<DistanceUnit, number[]> = {
  kilometers: [50, 100, 250, 500, 1_000],
  miles: [150, 300, 750, 2_640, 5_280].map(
    radiusFt => radiusFt * METERS_PER_FOOT,
  ),
};

/** Returns the option nearest to `text`, which can come from a link made with the other distance unit. */
export function parseRadiusM(
  text: string | null,
  distanceUnit: DistanceUnit,
): number {
  const radiusM = Number(text) || DEFAULT_RADIUS_M;
  return RADIUS_OPTIONS_M[distanceUnit].reduce((nearestM, optionM) =>
    Math.abs(optionM - radiusM) < Math.abs(nearestM - radiusM)
      ? optionM
      : nearestM,
  );
}

function getPresenceDurationS({ passages }: Presence): number {
  return passages.reduce((totalS, passage) => totalS + passage.durationS, 0);
}

/** Puts the units that stayed longest first. */
export function sortPresences(presences: readonly Presence[]): Presence[] {
  return [...presences].sort(
    (first, second) =>
      getPresenceDurationS(second) - getPresenceDurationS(first),
  );
}

/** Returns the `count` longest passages, newest first, so that a shortened list keeps the stops. */
export function selectLongestPassages(
  passages: readonly Passage[],
  count: number,
): Passage[] {
  return [...passages]
    .sort((first, second) => second.durationS - first.durationS)
    .slice(0, count)
    .sort(
      (first, second) =>
        Date.parse(second.startedAt) - Date.parse(first.startedAt),
    );
}
