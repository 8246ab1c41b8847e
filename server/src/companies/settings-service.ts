import type { AppContext } from '../app-context.ts';
import { recordAuditEvent } from '../audit/audit-recorder.ts';
import type { Caller } from '../auth/caller.ts';
import { ApiError } from '../http/api-error.ts';
import { getCompanyRoom } from '../realtime/rooms.ts';
import {
  getCompanySettings,
  lockCompany,
  updateCompany,
} from './company-repository.ts';
import type {
  CompanySettings,
  CompanySettingsChanges,
} from './company-schemas.ts';
import { insertNoticeAcknowledgement } from './notice-repository.ts';

const AUDITED_SETTINGS = [
  { setting: 'timeZone', action: 'timeZoneChanged' },
  { setting: 'noticeText', action: 'noticeChanged' },
  { setting: 'retentionDays', action: 'retentionChanged' },
] as const;

/** A changed `noticeText` increments the version, which employees then acknowledge. */
export async function updateCompanySettings(
  { database, clock, publisher }: AppContext,
  caller: Caller,
  changes: CompanySettingsChanges,
): Promise<CompanySettings> {
  const { companyId } = caller;
  const settings = await database.transaction().execute(async transaction => {
    await lockCompany(transaction, companyId);
    const previous = await getCompanySettings(transaction, companyId);
    const updated = { ...previous, ...changes };
    if (updated.noticeText !== previous.noticeText) {
      updated.noticeVersion += 1;
    }
    await updateCompany(transaction, companyId, updated);
    for (const { setting, action } of AUDITED_SETTINGS) {
      if (updated[setting] !== previous[setting]) {
        await recordAuditEvent(transaction, caller, {
          action,
          occurredAt: clock.now(),
        });
      }
    }
    return updated;
  });
  publisher.invalidateTags([getCompanyRoom(companyId)], ['Company', 'Audit']);
  return settings;
}

/** Accepts an older `version` too, because a phone can acknowledge offline. */
export async function acknowledgeNotice(
  { database, clock }: AppContext,
  { companyId, userId }: Caller,
  version: number,
): Promise<void> {
  const { noticeVersion } = await getCompanySettings(database, companyId);
  if (version > noticeVersion) {
    throw new ApiError(
      400,
      'invalidInput',
      `version must be at most ${noticeVersion}, received ${version}`,
      { field: 'version' },
    );
  }
  await insertNoticeAcknowledgement(database, companyId, {
    userId,
    version,
    acknowledgedAt: clock.now(),
  });
}
