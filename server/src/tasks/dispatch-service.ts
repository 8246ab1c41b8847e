import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import { findRecipientId } from '../chat/contact-service.ts';
import { addMilliseconds, SECOND_MS } from '../clock.ts';
import { findTravelEstimates } from '../geo/route-service.ts';
import { getDistanceM } from '../geometry/distance.ts';
import type { Coordinates } from '../http/common-schemas.ts';
import type { Unit } from '../units/unit-schemas.ts';
import { OFFLINE_THRESHOLD_MS } from '../units/unit-status.ts';
import { getUnit, listUnits } from '../units/unit-view-repository.ts';
import { countOpenTasksByAssignee } from './task-list-repository.ts';
import { getVisibleTask } from './task-query-service.ts';
import type { ArrivalEstimate, AssigneeSuggestion } from './task-schemas.ts';

const SUGGESTION_COUNT = 4;
/** Only the employees nearest in a straight line are routed. */
const ROUTED_CANDIDATE_COUNT = 20;

/** Returns null while sharing is off, and for an old position, which approximate fixes do not replace. */
function getLivePosition(
  { sharing, position }: Unit,
  now: Date,
): Coordinates | null {
  const isSharing = sharing === null || sharing.state === 'onShift';
  const minRecordedAt = addMilliseconds(now, -OFFLINE_THRESHOLD_MS);
  return isSharing && position && position.recordedAt >= minRecordedAt
    ? position
    : null;
}

function findNearestEmployees(units: Unit[], target: Coordinates, now: Date) {
  return units
    .flatMap(unit => {
      const position = getLivePosition(unit, now);
      if (!unit.userId || !position) {
        return [];
      }
      const distanceM = Math.round(getDistanceM(position, target));
      return { unitId: unit.id, userId: unit.userId, position, distanceM };
    })
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, ROUTED_CANDIDATE_COUNT);
}

/** Sorts on-shift employees by road time. Those without a route follow, by straight-line distance. */
export async function suggestAssignees(
  context: AppContext,
  { companyId }: Caller,
  target: Coordinates,
): Promise<AssigneeSuggestion[]> {
  const { database, clock } = context;
  const now = clock.now();
  const units = await listUnits(database, companyId, now);
  const candidates = findNearestEmployees(units, target, now);
  const estimates = await findTravelEstimates(
    context,
    candidates.map(({ position }) => position),
    target,
  );
  const openTaskCounts = await countOpenTasksByAssignee(
    database,
    companyId,
    candidates.map(({ userId }) => userId),
  );
  return candidates
    .map(({ unitId, userId, distanceM }, index) => ({
      unitId,
      ...(estimates[index] ?? { distanceM, durationS: null }),
      openTaskCount: openTaskCounts.get(userId) ?? 0,
    }))
    .sort(
      (first, second) =>
        (first.durationS ?? Number.MAX_VALUE) -
        (second.durationS ?? Number.MAX_VALUE),
    )
    .slice(0, SUGGESTION_COUNT);
}

/** Returns null unless the task is accepted and a road leads from a live position to its target. */
export async function estimateArrival(
  context: AppContext,
  caller: Caller,
  taskId: string,
): Promise<ArrivalEstimate | null> {
  const task = await getVisibleTask(context, caller, taskId);
  const { targetLat: lat, targetLon: lon, dueAt } = task;
  if (task.state !== 'accepted' || lat === null || lon === null) {
    return null;
  }
  const now = context.clock.now();
  const unit = await getUnit(
    context.database,
    caller.companyId,
    task.unitId,
    now,
  );
  const origin = getLivePosition(unit, now);
  // After a change of driver, the vehicle's position is not the assignee's.
  if (!origin || findRecipientId(unit) !== task.assigneeId) {
    return null;
  }
  const [estimate] = await findTravelEstimates(context, [origin], { lat, lon });
  if (!estimate) {
    return null;
  }
  const arrivalAt = addMilliseconds(now, estimate.durationS * SECOND_MS);
  return {
    arrivalAt,
    distanceM: estimate.distanceM,
    isLate: dueAt !== null && arrivalAt > dueAt,
  };
}
