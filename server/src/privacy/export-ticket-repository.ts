import type { Database } from '../database/connection.ts';

export async function replaceExportTicket(
  database: Database,
  companyId: string,
  sessionId: string,
  ticket: { ticketHash: string; expiresAt: Date },
): Promise<void> {
  await database
    .insertInto('exportTickets')
    .values({ companyId, sessionId, ...ticket })
    .onConflict(conflict =>
      conflict.columns(['companyId', 'sessionId']).doUpdateSet(ticket),
    )
    .execute();
}

export function findTicketOwner(
  database: Database,
  ticketHash: string,
  now: Date,
) {
  return database
    .selectFrom('exportTickets as ticket')
    .innerJoin('sessions', join =>
      join
        .onRef('sessions.companyId', '=', 'ticket.companyId')
        .onRef('sessions.id', '=', 'ticket.sessionId'),
    )
    .select(['sessions.companyId', 'sessions.userId'])
    .where('ticket.ticketHash', '=', ticketHash)
    .where('ticket.expiresAt', '>', now)
    .executeTakeFirst();
}
