import type { Role } from '@crewlight/client-core/api/generated-api';
import { adminFeature } from '../admin/admin-feature';
import { alertsFeature } from '../alerts/alerts-feature';
import { chatFeature } from '../chat/chat-feature';
import { geofencesFeature } from '../geofences/geofences-feature';
import { historyFeature } from '../history/history-feature';
import { liveMapFeature } from '../live-map/live-map-feature';
import { reportsFeature } from '../reports/reports-feature';
import { settingsFeature } from '../settings/settings-feature';
import { tasksFeature } from '../tasks/tasks-feature';
import type { ConsoleFeature, RailItem } from './feature';

/** In the rail's order. A role's first rail item is its home page. */
export const FEATURES: ConsoleFeature[] = [
  liveMapFeature,
  historyFeature,
  tasksFeature,
  chatFeature,
  alertsFeature,
  geofencesFeature,
  reportsFeature,
  adminFeature,
  settingsFeature,
];

export function getFeatures(role: Role): ConsoleFeature[] {
  return FEATURES.filter(feature => feature.roles.includes(role));
}

export function getRailItems(role: Role): RailItem[] {
  return getFeatures(role).flatMap(feature => feature.railItem ?? []);
}
