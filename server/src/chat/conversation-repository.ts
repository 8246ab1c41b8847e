import assert from 'node:assert';
import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import { createNotFoundError } from '../http/api-error.ts';
import type { Conversation } from './chat-schemas.ts';

const PREVIEW_LENGTH = 200;

const MEMBERS = sql<Conversation['members']>`(
  SELECT json_agg(member ORDER BY user_id) FROM (
    SELECT user_id, display_name, role, unit_id, read_sequence,
      deactivated_at IS NULL AS is_active,
      (SELECT count(*) FROM messages
       WHERE messages.company_id = conversations.company_id
         AND messages.conversation_id = conversations.id
         AND sequence > read_sequence AND sender_id <> user_id) AS unread_count
    FROM conversation_members
    JOIN users ON users.company_id = conversations.company_id AND users.id = user_id
    WHERE conversation_members.company_id = conversations.company_id
      AND conversation_members.conversation_id = conversations.id
  ) AS member)`;

const LAST_MESSAGE = sql<{
  preview: Conversation['lastMessage'];
  sentAt: Date;
}>`(
  SELECT sent_at, json_build_object(
    'sequence', sequence, 'senderId', sender_id, 'kind', kind,
    'text', left(text, ${PREVIEW_LENGTH})
  ) AS preview
  FROM messages
  WHERE company_id = conversations.company_id AND conversation_id = conversations.id
  ORDER BY sequence DESC LIMIT 1)`;

/** Previews and unread counts are derived on read, so they cannot outlive deleted messages. */
function selectConversations(database: Database, companyId: string) {
  return database
    .selectFrom('conversations')
    .leftJoinLateral(LAST_MESSAGE.as('lastMessage'), join => join.onTrue())
    .select([
      'id',
      'companyId',
      'memberIds',
      MEMBERS.as('members'),
      'lastSequence',
      'lastMessage.preview as lastMessage',
      'lastMessage.sentAt as lastMessageAt',
      'version',
      'purgeCount',
    ])
    .where('companyId', '=', companyId);
}

export function selectUserConversationIds(
  database: Database,
  companyId: string,
  userId: string,
) {
  return database
    .selectFrom('conversationMembers')
    .select('conversationId')
    .where('companyId', '=', companyId)
    .where('userId', '=', userId);
}

export function listUserConversations(
  database: Database,
  companyId: string,
  userId: string,
): Promise<Conversation[]> {
  return selectConversations(database, companyId)
    .where('id', 'in', selectUserConversationIds(database, companyId, userId))
    .orderBy('lastMessageAt', order => order.desc().nullsLast())
    .execute();
}

export function listConversationsByIds(
  database: Database,
  companyId: string,
  conversationIds: string[],
): Promise<Conversation[]> {
  return selectConversations(database, companyId)
    .where('id', '=', sql<string>`ANY(${conversationIds})`)
    .execute();
}

/** Throws a 404 unless `userId` is a member of the conversation. */
export function getUserConversation(
  database: Database,
  companyId: string,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  return selectConversations(database, companyId)
    .where('id', '=', conversationId)
    .where(sql<boolean>`${userId} = ANY(member_ids)`)
    .executeTakeFirstOrThrow(() =>
      createNotFoundError('Conversation', conversationId),
    );
}

/**
 * Returns the ids of the conversations between `senderId` and each recipient,
 * creating missing ones. The rows stay locked until the transaction ends; they
 * are locked in key order, so concurrent group messages cannot deadlock.
 */
export async function upsertConversations(
  transaction: Database,
  companyId: string,
  senderId: string,
  recipientIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    WITH conversation AS (
      INSERT INTO conversations (company_id, member_ids)
      SELECT DISTINCT ${companyId}::uuid,
        ARRAY[least(${senderId}, user_id), greatest(${senderId}, user_id)] AS member_ids
      FROM unnest(${recipientIds}::uuid[]) AS user_id
      ORDER BY member_ids
      ON CONFLICT (company_id, member_ids) DO UPDATE SET version = conversations.version
      RETURNING id, member_ids
    ), member AS (
      INSERT INTO conversation_members (company_id, conversation_id, user_id)
      SELECT ${companyId}, id, unnest(member_ids) FROM conversation
      ON CONFLICT DO NOTHING
    )
    SELECT id FROM conversation`.execute(transaction);
  return rows.map(row => row.id);
}

export async function upsertConversation(
  transaction: Database,
  companyId: string,
  senderId: string,
  recipientId: string,
): Promise<string> {
  const [conversationId] = await upsertConversations(
    transaction,
    companyId,
    senderId,
    [recipientId],
  );
  assert(conversationId, 'upsertConversations returns one id per recipient');
  return conversationId;
}

/** Moves the member's read mark forward to `sequence`, never backward. */
export async function updateReadSequence(
  transaction: Database,
  companyId: string,
  conversationId: string,
  { userId, sequence }: { userId: string; sequence: number },
): Promise<void> {
  await transaction
    .updateTable('conversations')
    .set({ version: sql`version + 1` })
    .where('companyId', '=', companyId)
    .where('id', '=', conversationId)
    .execute();
  await transaction
    .updateTable('conversationMembers')
    .set({ readSequence: sql`greatest(read_sequence, ${sequence})` })
    .where('companyId', '=', companyId)
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .execute();
}

/** Locks the rows in the order of `upsertConversations`, or a group message could deadlock with it. */
export async function incrementPurgeCounts(
  database: Database,
  companyId: string,
  userId: string,
): Promise<void> {
  const lockedIds = database
    .selectFrom('conversations')
    .select('id')
    .where('companyId', '=', companyId)
    .where('id', 'in', selectUserConversationIds(database, companyId, userId))
    .orderBy('memberIds')
    .forNoKeyUpdate();
  await database
    .updateTable('conversations')
    .set({ purgeCount: sql`purge_count + 1`, version: sql`version + 1` })
    .where('companyId', '=', companyId)
    .where('id', 'in', lockedIds)
    .execute();
}
