import type { AppContext } from '../app-context.ts';
import {
  ALL_ROLES,
  isManager,
  MANAGER_ROLES,
  type Caller,
  type Role,
} from '../auth/caller.ts';
import type { Database } from '../database/connection.ts';
import {
  ApiError,
  createForbiddenError,
  createNotFoundError,
} from '../http/api-error.ts';
import { findUnits } from '../units/unit-view-repository.ts';
import { getUser } from '../users/user-repository.ts';
import type { Contact } from './chat-schemas.ts';
import { listActiveUsers } from './contact-repository.ts';

interface UnitRecipient {
  unitId: string;
  /** The unit's employee or the vehicle's driver. Null when it has neither. */
  userId: string | null;
}

/** Managers write to everyone. Employees write to managers. */
function getRecipientRoles(caller: Caller): readonly Role[] {
  return isManager(caller) ? ALL_ROLES : MANAGER_ROLES;
}

export async function listContacts(
  { database }: AppContext,
  caller: Caller,
): Promise<Contact[]> {
  const roles = getRecipientRoles(caller);
  const users = await listActiveUsers(database, caller.companyId, roles);
  return users.filter(user => user.userId !== caller.userId);
}

export async function assertRecipient(
  database: Database,
  caller: Caller,
  recipientId: string,
): Promise<void> {
  const recipient = await getUser(database, caller.companyId, recipientId);
  if (
    recipientId === caller.userId ||
    !getRecipientRoles(caller).includes(recipient.role)
  ) {
    throw createForbiddenError(
      `recipientId ${recipientId} is not one of the caller's contacts`,
    );
  }
  if (recipient.state === 'deactivated') {
    throw new ApiError(
      409,
      'recipientDeactivated',
      `User ${recipientId} is deactivated`,
    );
  }
}

/** Throws a 404 when one of `unitIds` is not a unit of the company. */
export async function getUnitRecipients(
  { database, clock }: AppContext,
  companyId: string,
  unitIds: string[],
): Promise<UnitRecipient[]> {
  const units = await findUnits(database, companyId, unitIds, clock.now());
  const knownUnitIds = new Set(units.map(({ id }) => id));
  const unknownUnitId = unitIds.find(unitId => !knownUnitIds.has(unitId));
  if (unknownUnitId) {
    throw createNotFoundError('Unit', unknownUnitId);
  }
  return units.map(({ id, userId, driver, archivedAt }) => ({
    unitId: id,
    userId: archivedAt ? null : (userId ?? driver?.userId ?? null),
  }));
}

export async function getUnitRecipientId(
  context: AppContext,
  companyId: string,
  unitId: string,
): Promise<string> {
  const [recipient] = await getUnitRecipients(context, companyId, [unitId]);
  if (!recipient?.userId) {
    throw new ApiError(
      409,
      'noRecipient',
      `Unit ${unitId} has no active user or driver`,
      { field: 'unitId' },
    );
  }
  return recipient.userId;
}
