import type { AppContext } from '../app-context.ts';
import type { AuditAction } from '../audit/audit-actions.ts';
import { recordAuditEvent } from '../audit/audit-recorder.ts';
import { ADMIN_ROLES, assertRole, type Caller } from '../auth/caller.ts';
import { incrementPurgeCounts } from '../chat/conversation-repository.ts';
import { deleteSentMessages } from '../chat/message-repository.ts';
import { lockCompany } from '../companies/company-repository.ts';
import type { Database } from '../database/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { resyncEvent } from '../realtime/realtime-events.ts';
import {
  getCompanyRoom,
  getManagerRoom,
  getUserRoom,
} from '../realtime/rooms.ts';
import { deleteAssignedTasks } from '../tasks/task-repository.ts';
import {
  deleteLatestPosition,
  lockUnit,
  updateUnit,
} from '../units/unit-repository.ts';
import { getAccessibleUnit } from '../units/unit-service.ts';
import { findUserByUnit, getUser } from '../users/user-repository.ts';
import {
  findPendingRequest,
  insertDeletionRequest,
  lockDeletionRequest,
  updateDeletionRequest,
} from './deletion-request-repository.ts';
import type {
  DeletionDecisionInput,
  DeletionRequest,
  DeletionRequestInput,
  DeletionSubject,
} from './deletion-schemas.ts';
import { deleteLocationHistory } from './location-history-repository.ts';

/** A request for an employee's unit is a request for the employee. */
async function resolveSubject(
  context: AppContext,
  caller: Caller,
  { userId = caller.userId, unitId }: DeletionRequestInput,
): Promise<DeletionSubject> {
  const { database } = context;
  if (unitId || userId !== caller.userId) {
    assertRole(caller, ADMIN_ROLES);
  }
  if (!unitId) {
    await getUser(database, caller.companyId, userId);
    return { userId, unitId: null };
  }
  await getAccessibleUnit(context, caller, unitId);
  const user = await findUserByUnit(database, caller.companyId, unitId);
  return user ? { userId: user.id, unitId: null } : { userId: null, unitId };
}

function toAuditEvent(
  action: AuditAction,
  { userId, unitId }: DeletionSubject,
  occurredAt: Date,
) {
  return { action, occurredAt, subjectUserId: userId, subjectUnitId: unitId };
}

function publishRequestChange(
  { publisher }: AppContext,
  companyId: string,
  { userId }: DeletionSubject,
): void {
  publisher.invalidateTags(
    [getManagerRoom(companyId), ...(userId ? [getUserRoom(userId)] : [])],
    ['DeletionRequests', 'Audit'],
  );
}

/** Returns the subject's pending request when there already is one. */
export async function requestDeletion(
  context: AppContext,
  caller: Caller,
  input: DeletionRequestInput,
): Promise<DeletionRequest> {
  const { database, clock } = context;
  const { companyId } = caller;
  const subject = await resolveSubject(context, caller, input);
  const request = await database.transaction().execute(async transaction => {
    await lockCompany(transaction, companyId);
    const pending = await findPendingRequest(transaction, companyId, subject);
    if (pending) {
      return pending;
    }
    const requestedAt = clock.now();
    const requestId = await insertDeletionRequest(transaction, companyId, {
      ...subject,
      requestedAt,
    });
    const event = toAuditEvent('deletionRequested', subject, requestedAt);
    await recordAuditEvent(transaction, caller, event);
    return lockDeletionRequest(transaction, companyId, requestId);
  });
  publishRequestChange(context, companyId, subject);
  return request;
}

async function deleteSubjectData(
  transaction: Database,
  companyId: string,
  subject: DeletionSubject,
  now: Date,
): Promise<void> {
  const { userId } = subject;
  const { unitId } = userId
    ? await getUser(transaction, companyId, userId)
    : subject;
  if (unitId) {
    await lockUnit(transaction, companyId, unitId);
    await updateUnit(transaction, companyId, unitId, { deletedBefore: now });
    await deleteLatestPosition(transaction, companyId, unitId);
    await deleteLocationHistory(transaction, companyId, unitId);
  }
  if (userId) {
    await deleteAssignedTasks(transaction, companyId, userId);
    await incrementPurgeCounts(transaction, companyId, userId);
    await deleteSentMessages(transaction, companyId, userId);
  }
}

/** Repeating the decision that a request already has succeeds and deletes nothing more. */
export async function resolveDeletionRequest(
  context: AppContext,
  caller: Caller,
  requestId: string,
  { state, note }: DeletionDecisionInput,
): Promise<DeletionRequest> {
  const { database, clock, publisher } = context;
  const { companyId } = caller;
  const resolved = await database.transaction().execute(async transaction => {
    const request = await lockDeletionRequest(
      transaction,
      companyId,
      requestId,
    );
    if (request.state === state) {
      return request;
    }
    if (request.state !== 'pending') {
      throw new ApiError(
        409,
        'deletionRequestResolved',
        `Deletion request ${requestId} is already ${request.state}`,
      );
    }
    const resolvedAt = clock.now();
    if (state === 'done') {
      await deleteSubjectData(transaction, companyId, request, resolvedAt);
    }
    const changes = { state, note: note || null, resolvedAt };
    await updateDeletionRequest(transaction, companyId, requestId, changes);
    const action = state === 'done' ? 'deletionCompleted' : 'deletionRejected';
    const event = toAuditEvent(action, request, resolvedAt);
    await recordAuditEvent(transaction, caller, event);
    return { ...request, ...changes };
  });
  if (state === 'done') {
    publisher.publish(resyncEvent, [getCompanyRoom(companyId)], {
      isPurgeRequired: true,
    });
  } else {
    publishRequestChange(context, companyId, resolved);
  }
  return resolved;
}
