import type { AppContext } from '../app-context.ts';
import { recordAuditEvent } from '../audit/audit-recorder.ts';
import type { Caller } from '../auth/caller.ts';
import { generateToken, hashToken } from '../auth/secrets.ts';
import { addMilliseconds, MINUTE_MS } from '../clock.ts';
import type { Database } from '../database/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { getUser } from '../users/user-repository.ts';
import type { User } from '../users/user-schemas.ts';
import {
  findTicketOwner,
  replaceExportTicket,
} from './export-ticket-repository.ts';
import {
  readFixPages,
  readPersonalRecords,
} from './personal-data-repository.ts';

/** Short-lived instead of single-use, because a phone's download manager can request a URL twice. */
const TICKET_LIFETIME_MS = MINUTE_MS;

export async function createExportLink(
  { database, clock }: AppContext,
  caller: Caller,
): Promise<{ path: string; expiresAt: Date }> {
  const ticket = generateToken();
  const now = clock.now();
  const expiresAt = addMilliseconds(now, TICKET_LIFETIME_MS);
  await replaceExportTicket(database, caller.companyId, caller.sessionId, {
    ticketHash: hashToken(ticket),
    expiresAt,
  });
  await recordAuditEvent(database, caller, {
    action: 'personalDataDownloaded',
    occurredAt: now,
    subjectUserId: caller.userId,
  });
  return { path: `/privacy/exports/${ticket}`, expiresAt };
}

export async function getTicketUser(
  { database, clock }: AppContext,
  ticket: string,
): Promise<User> {
  const owner = await findTicketOwner(database, hashToken(ticket), clock.now());
  if (!owner) {
    throw new ApiError(404, 'notFound', 'ticket is unknown or expired');
  }
  return getUser(database, owner.companyId, owner.userId);
}

/** Yields one JSON object in chunks, so that years of fixes are never in memory at once. */
export async function* serializePersonalData(
  database: Database,
  user: User,
): AsyncGenerator<string> {
  yield `{\n"user": ${JSON.stringify(user, null, 2)}`;
  const sections = readPersonalRecords(database, user);
  for await (const { sectionName, rows } of sections) {
    yield `,\n"${sectionName}": ${JSON.stringify(rows, null, 2)}`;
  }
  yield ',\n"fixes": [';
  let separator = '\n';
  for await (const fixes of readFixPages(database, user)) {
    yield separator + fixes.map(fix => JSON.stringify(fix)).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n}\n';
}
