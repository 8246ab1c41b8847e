import { z } from 'zod';

/** Reads of a unit's location. The unit's employee sees these in "Who viewed my location". */
export const LOCATION_VIEW_ACTIONS = [
  'detailViewed',
  'historyViewed',
  'trackExported',
  'reportViewed',
  'reportExported',
  'presenceSearched',
  'visitsViewed',
  'positionRequested',
] as const;

const ADMIN_ACTIONS = [
  'userInvited',
  'userRenamed',
  'roleChanged',
  'userDeactivated',
  'userReactivated',
  'passwordReset',
  'unitAdded',
  'unitRenamed',
  'unitRemoved',
  'driverAssigned',
  'driverUnassigned',
  'deletionRequested',
  'deletionCompleted',
  'deletionRejected',
  'personalDataDownloaded',
  'timeZoneChanged',
  'noticeChanged',
  'retentionChanged',
] as const;

export const auditActionSchema = z
  .enum([...LOCATION_VIEW_ACTIONS, ...ADMIN_ACTIONS])
  .meta({ id: 'AuditAction' });

export type AuditAction = z.output<typeof auditActionSchema>;
export type LocationViewAction = (typeof LOCATION_VIEW_ACTIONS)[number];
