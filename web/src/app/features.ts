import type { Role } from '@crewlight/client-core/api/generated-api';
import { historyFeature } from '../history/history-feature';
import { liveMapFeature } from '../live-map/live-map-feature';
import type { ConsoleFeature, RailItem } from './feature';

/** In the rail's order. A role's first rail item is its home page. */
export const FEATURES: ConsoleFeature[] = [liveMapFeature, historyFeature];

export function getFeatures(role: Role): ConsoleFeature[] {
  return FEATURES.filter(feature => feature.roles.includes(role));
}

export function getRailItems(role: Role): RailItem[] {
  return getFeatures(role).flatMap(feature => feature.railItem ?? []);
}
