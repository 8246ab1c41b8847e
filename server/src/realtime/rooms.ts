import { isManager, type Caller } from '../auth/caller.ts';

export const getCompanyRoom = (companyId: string) => `company:${companyId}`;
/** The managers and admins of a company. */
export const getManagerRoom = (companyId: string) => `managers:${companyId}`;
export const getUserRoom = (userId: string) => `user:${userId}`;
/** The employee whose phone is the unit. */
export const getUnitRoom = (unitId: string) => `unit:${unitId}`;
export const getSessionRoom = (sessionId: string) => `session:${sessionId}`;

export function getCallerRooms(caller: Caller): string[] {
  return [
    getCompanyRoom(caller.companyId),
    getUserRoom(caller.userId),
    getSessionRoom(caller.sessionId),
    ...(isManager(caller) ? [getManagerRoom(caller.companyId)] : []),
    ...(caller.unitId ? [getUnitRoom(caller.unitId)] : []),
  ];
}
