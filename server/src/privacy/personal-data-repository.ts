import type { Database } from '../database/connection.ts';
import type { User } from '../users/user-schemas.ts';

const FIX_PAGE_SIZE = 2_000;

/** Returns one query per section. Secrets' hashes are left out. */
function selectPersonalRecords(database: Database, user: User) {
  const { companyId, id: userId, unitId } = user;
  const shifts = database
    .selectFrom('shifts')
    .where('companyId', '=', companyId)
    .where('unitId', '=', unitId);
  const tasks = database
    .selectFrom('tasks')
    .where('companyId', '=', companyId)
    .where(where => where.or({ assigneeId: userId, createdBy: userId }));
  const memberships = database
    .selectFrom('conversationMembers')
    .where(where => where.and({ companyId, userId }));
  const selectByUser = (
    table:
      | 'alertRecipients'
      | 'alertSettings'
      | 'driverAssignments'
      | 'deletionRequests'
      | 'noticeAcknowledgements',
  ) =>
    database
      .selectFrom(table)
      .selectAll()
      .where(where => where.and({ companyId, userId }));

  return {
    units: database
      .selectFrom('units')
      .select(['id', 'name', 'createdAt', 'archivedAt', 'deletedBefore'])
      .where('companyId', '=', companyId)
      .where('id', '=', unitId),
    sessions: database
      .selectFrom('sessions')
      .select(['id', 'lastUsedAt'])
      .where(where => where.and({ companyId, userId })),
    shifts: shifts.selectAll().orderBy('startedAt'),
    shiftPauses: database
      .selectFrom('shiftPauses')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('shiftId', 'in', shifts.select('id'))
      .orderBy('startedAt'),
    visits: database
      .selectFrom('visits')
      .innerJoin('geofences', 'geofences.id', 'visits.geofenceId')
      .selectAll('visits')
      .select('geofences.name as geofenceName')
      .where('visits.companyId', '=', companyId)
      .where('geofences.companyId', '=', companyId)
      .where('unitId', '=', unitId)
      .orderBy('arrivedAt'),
    dailyTotals: database
      .selectFrom('dailyTotals')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('unitId', '=', unitId)
      .orderBy('startedAt'),
    alerts: database
      .selectFrom('alerts')
      .selectAll()
      .where('companyId', '=', companyId)
      .where(where =>
        where('unitId', '=', unitId).or('taskId', 'in', tasks.select('id')),
      )
      .orderBy('id'),
    alertRecipients: selectByUser('alertRecipients'),
    alertSettings: selectByUser('alertSettings'),
    tasks: tasks.selectAll().orderBy('createdAt'),
    taskTransitions: database
      .selectFrom('taskTransitions')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('taskId', 'in', tasks.select('id'))
      .orderBy('occurredAt'),
    conversations: database
      .selectFrom('conversations')
      .select(['id', 'memberIds'])
      .where('companyId', '=', companyId)
      .where('id', 'in', memberships.select('conversationId')),
    conversationMembers: memberships.selectAll(),
    messages: database
      .selectFrom('messages')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('conversationId', 'in', memberships.select('conversationId'))
      .orderBy('conversationId')
      .orderBy('sequence'),
    driverAssignments: selectByUser('driverAssignments'),
    deletionRequests: selectByUser('deletionRequests'),
    noticeAcknowledgements: selectByUser('noticeAcknowledgements'),
    auditEvents: database
      .selectFrom('auditEvents')
      .selectAll()
      .where('companyId', '=', companyId)
      .where(where =>
        where('actorId', '=', userId)
          .or('subjectUserId', '=', userId)
          .or('subjectUnitId', '=', unitId),
      )
      .orderBy('id'),
  };
}

/** Yields each section of the user's export, except fixes. */
export async function* readPersonalRecords(database: Database, user: User) {
  const queries = selectPersonalRecords(database, user);
  for (const [sectionName, query] of Object.entries(queries)) {
    yield { sectionName, rows: await query.execute() };
  }
}

/** Pages by key instead of with a cursor, so that a slow download holds no connection. */
export async function* readFixPages(
  database: Database,
  { companyId, unitId }: User,
) {
  let afterTime = new Date(0);
  for (;;) {
    const fixes = await database
      .selectFrom('fixes')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('unitId', '=', unitId)
      .where('recordedAt', '>', afterTime)
      .orderBy('recordedAt')
      .limit(FIX_PAGE_SIZE)
      .execute();
    const lastFix = fixes.at(-1);
    if (!lastFix) {
      return;
    }
    yield fixes;
    afterTime = lastFix.recordedAt;
  }
}
