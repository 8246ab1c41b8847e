import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import { groupBy } from '../collections.ts';
import { getUserRoom } from '../realtime/rooms.ts';
import {
  getAlertSettings,
  insertAlerts,
  updateReadMarks,
  upsertAlertSettings,
} from './alert-repository.ts';
import type {
  AlertReadInput,
  AlertSettings,
  AlertSettingsChanges,
} from './alert-schemas.ts';
import {
  listLowBatteryAlerts,
  listOfflineAlerts,
  listOverdueAlerts,
} from './condition-repository.ts';

export function publishInboxChange(
  { publisher }: AppContext,
  userIds: string[],
): void {
  publisher.invalidateTags(userIds.map(getUserRoom), ['Alerts']);
}

/** Raises the alerts that depend on the current time or on a unit's latest state. */
export async function raiseConditionAlerts(context: AppContext): Promise<void> {
  const { database, clock } = context;
  const now = clock.now();
  const alerts = [
    ...(await listOfflineAlerts(database, now)),
    ...(await listLowBatteryAlerts(database, now)),
    ...(await listOverdueAlerts(database, now)),
  ];
  const alertsByCompanyId = groupBy(alerts, alert => alert.companyId);
  for (const [companyId, companyAlerts] of alertsByCompanyId) {
    publishInboxChange(
      context,
      await insertAlerts(database, companyId, companyAlerts, now),
    );
  }
}

export async function markAlertsRead(
  context: AppContext,
  { companyId, userId }: Caller,
  input: AlertReadInput,
): Promise<void> {
  await updateReadMarks(context.database, companyId, userId, input);
  publishInboxChange(context, [userId]);
}

export async function changeAlertSettings(
  { database, publisher }: AppContext,
  { companyId, userId }: Caller,
  changes: AlertSettingsChanges,
): Promise<AlertSettings> {
  await upsertAlertSettings(database, companyId, userId, changes);
  publisher.invalidateTags([getUserRoom(userId)], ['AlertSettings']);
  return getAlertSettings(database, companyId, userId);
}
