import { z } from 'zod';
import { createForbiddenError } from '../http/api-error.ts';

export const ALL_ROLES = ['admin', 'manager', 'employee'] as const;
export const MANAGER_ROLES = ['admin', 'manager'] as const;
export const ADMIN_ROLES = ['admin'] as const;
export const EMPLOYEE_ROLES = ['employee'] as const;

export const roleSchema = z.enum(ALL_ROLES).meta({ id: 'Role' });

export type Role = z.output<typeof roleSchema>;

/** The signed-in user behind a request or socket event. */
export interface Caller {
  sessionId: string;
  companyId: string;
  userId: string;
  role: Role;
  /** The employee's own unit. Null for managers and admins. */
  unitId: string | null;
  /** That unit's version when the caller was authenticated. */
  unitVersion: number | null;
  /** The company's IANA time zone. */
  timeZone: string;
}

/** True for admins too: they have all manager rights. */
export function isManager({ role }: { role: Role }): boolean {
  return role !== 'employee';
}

export function assertRole(caller: Caller, roles: readonly Role[]): void {
  if (!roles.includes(caller.role)) {
    throw createForbiddenError(
      `Requires role ${roles.join(' or ')}, caller has role ${caller.role}`,
    );
  }
}
