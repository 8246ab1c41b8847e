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
import type { Unit } from '../units/unit-schemas.ts';
import { findUnits } from '../units/unit-view-repository.ts';
import { getUser } from '../users/user-repository.ts';
import type { Contact } from './chat-schemas.ts';
import { listActiveUsers } from './contact-repository.ts';

interface UnitRecipient {
  unitId: string;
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

/** Returns the user who receives a unit's messages and tasks: its employee or driver, if it has one. */
export function findRecipientId(unit: Unit): string | null {
  return unit.archivedAt ? null : (unit.userId ?? unit.driver?.userId ?? null);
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
  return units.map(unit => ({
    unitId: unit.id,
    userId: findRecipientId(unit),
  }));
}
