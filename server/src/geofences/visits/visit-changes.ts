import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { NewAlert } from '../../alerts/alert-schemas.ts';
import type { GeofenceIndex } from '../geofence-index.ts';
import type { DetectedVisit } from './visit-detector.ts';
import type { UnitReplay } from './visit-replay.ts';
import type { StoredVisit } from './visit-repository.ts';

interface VisitChanges {
  changedVisits: StoredVisit[];
  /** The stored visits that late fixes or a late pause merged into another or disproved. */
  obsoleteVisitIds: string[];
  /** Can include alerts that an earlier replay raised. */
  alerts: NewAlert[];
  /** False when open visits only became longer. */
  hasArrivalOrDeparture: boolean;
}

function isOverlapping(stored: StoredVisit, detected: DetectedVisit): boolean {
  return (
    stored.geofenceId === detected.geofenceId &&
    stored.arrivedAt.getTime() <= detected.lastSeenMs &&
    detected.arrivedMs <= stored.lastSeenAt.getTime()
  );
}

function toStoredVisit(
  id: string,
  unitId: string,
  detected: DetectedVisit,
): StoredVisit {
  const lastSeenAt = new Date(detected.lastSeenMs);
  return {
    id,
    unitId,
    geofenceId: detected.geofenceId,
    arrivedAt: new Date(detected.arrivedMs),
    lastSeenAt,
    departedAt: detected.state === 'open' ? null : lastSeenAt,
  };
}

function getVisitAlerts(
  index: GeofenceIndex,
  { id, unitId, geofenceId, arrivedAt, lastSeenAt }: StoredVisit,
  state: DetectedVisit['state'],
): NewAlert[] {
  const enabledAt = index.findCurrentBoundary(geofenceId)?.alertsEnabledAt;
  if (!enabledAt) {
    return [];
  }
  const subject = { unitId, geofenceId, episodeKey: id };
  const alerts: NewAlert[] = [
    { ...subject, kind: 'geofenceEntered', occurredAt: arrivedAt },
  ];
  if (state === 'left') {
    alerts.push({ ...subject, kind: 'geofenceLeft', occurredAt: lastSeenAt });
  }
  return alerts.filter(alert => alert.occurredAt >= enabledAt);
}

/** A detected visit keeps the id of the stored visit that it overlaps, so its alerts are raised once. */
export function getVisitChanges(
  index: GeofenceIndex,
  { unitId, from, storedVisits, detectedVisits }: UnitReplay,
): VisitChanges {
  let unmatchedVisits = storedVisits;
  let hasArrivalOrDeparture = false;
  const changedVisits: StoredVisit[] = [];
  const alerts: NewAlert[] = [];
  for (const detected of detectedVisits) {
    const stored = unmatchedVisits.find(visit =>
      isOverlapping(visit, detected),
    );
    unmatchedVisits = unmatchedVisits.filter(visit => visit !== stored);
    const visit = toStoredVisit(stored?.id ?? randomUUID(), unitId, detected);
    if (!isDeepStrictEqual(visit, stored)) {
      changedVisits.push(visit);
    }
    hasArrivalOrDeparture ||= !isDeepStrictEqual(
      [visit.arrivedAt, visit.departedAt],
      [stored?.arrivedAt, stored?.departedAt],
    );
    alerts.push(...getVisitAlerts(index, visit, detected.state));
  }
  return {
    changedVisits,
    obsoleteVisitIds: unmatchedVisits.map(visit => visit.id),
    alerts: alerts.filter(alert => alert.occurredAt >= from),
    hasArrivalOrDeparture: hasArrivalOrDeparture || unmatchedVisits.length > 0,
  };
}
