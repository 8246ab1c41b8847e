import type { Role } from '@crewlight/client-core/api/generated-api';
import type { ConsoleFeature, RailItem } from './feature';

/** In the rail's order. A role's first rail item is its home page. */
export const FEATURES: ConsoleFeature[] = [];

export function getFeatures(role: Role): ConsoleFeature[] {
  return FEATURES.filter(feature => feature.roles.includes(role));
}

export function getRailItems(role: Role): RailItem[] {
  return getFeatures(role).flatMap(feature => feature.railItem ?? []);
}
