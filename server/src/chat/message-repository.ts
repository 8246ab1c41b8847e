import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import { listTasksByIds } from '../tasks/task-repository.ts';
import type { Message } from './chat-schemas.ts';
import { selectUserConversationIds } from './conversation-repository.ts';

export type NewMessage = Pick<
  Message,
  'id' | 'senderId' | 'kind' | 'text' | 'taskId' | 'sentAt'
>;

interface MessageRange {
  afterSequence: number;
  beforeSequence: number;
  order: 'asc' | 'desc';
  limit: number;
}

function selectMessages(database: Database, companyId: string) {
  return database
    .selectFrom('messages')
    .select([
      'id',
      'conversationId',
      'sequence',
      'senderId',
      'kind',
      'text',
      'taskId',
      'sentAt',
      sql<string[]>`ARRAY(
        SELECT user_id FROM conversation_members
        WHERE company_id = messages.company_id AND conversation_id = messages.conversation_id
          AND user_id <> sender_id AND read_sequence >= sequence
      )`.as('readBy'),
    ])
    .where('companyId', '=', companyId);
}

async function attachTasks(
  database: Database,
  companyId: string,
  rows: Omit<Message, 'task'>[],
): Promise<Message[]> {
  const taskIds = rows.flatMap(row => row.taskId ?? []);
  const tasks = await listTasksByIds(database, companyId, taskIds);
  return rows.map(row => ({
    ...row,
    task: tasks.find(task => task.id === row.taskId) ?? null,
  }));
}

/** Both bounds of `range` are exclusive. */
export async function listMessagesInRange(
  database: Database,
  companyId: string,
  conversationId: string,
  range: MessageRange,
): Promise<Message[]> {
  const rows = await selectMessages(database, companyId)
    .where('conversationId', '=', conversationId)
    .where('sequence', '>', range.afterSequence)
    .where('sequence', '<', range.beforeSequence)
    .orderBy('sequence', range.order)
    .limit(range.limit)
    .execute();
  return attachTasks(database, companyId, rows);
}

/**
 * Returns the sequence of the last accepted task's card that only such cards precede among
 * the user's unread messages, or null when the first unread message is of another kind.
 */
export async function findAcceptedCardSequence(
  database: Database,
  companyId: string,
  userId: string,
  conversationId: string,
): Promise<number | null> {
  const { rows } = await sql<{ sequence: number | null }>`
    SELECT max(sequence) AS sequence
    FROM (
      SELECT sequence,
        bool_and(kind = 'task' AND tasks.state IN ('accepted', 'arrived', 'done'))
          OVER (ORDER BY sequence) AS are_all_accepted
      FROM messages
      JOIN conversation_members USING (company_id, conversation_id)
      LEFT JOIN tasks ON tasks.company_id = messages.company_id AND tasks.id = task_id
      WHERE messages.company_id = ${companyId} AND messages.conversation_id = ${conversationId}
        AND user_id = ${userId} AND sender_id <> user_id AND sequence > read_sequence
    ) AS unread_messages
    WHERE are_all_accepted
  `.execute(database);
  return rows[0]?.sequence ?? null;
}

/** Returns the message with `messageId` from each conversation. */
export async function listMessageCopies(
  database: Database,
  companyId: string,
  conversationIds: string[],
  messageId: string,
): Promise<Message[]> {
  const rows = await selectMessages(database, companyId)
    .where('conversationId', '=', sql<string>`ANY(${conversationIds})`)
    .where('id', '=', messageId)
    .execute();
  return attachTasks(database, companyId, rows);
}

/**
 * Inserts `message` into each conversation that does not contain its id. The
 * conversation's row lock makes sequences commit in increasing order.
 */
export async function insertMessageCopies(
  transaction: Database,
  companyId: string,
  conversationIds: string[],
  { id, senderId, kind, text, taskId, sentAt }: NewMessage,
): Promise<void> {
  await sql`
    WITH conversation AS (
      UPDATE conversations SET last_sequence = last_sequence + 1, version = version + 1
      WHERE company_id = ${companyId} AND id = ANY(${conversationIds}) AND NOT EXISTS (
        SELECT FROM messages
        WHERE company_id = ${companyId} AND conversation_id = conversations.id AND id = ${id}
      )
      RETURNING id, last_sequence
    )
    INSERT INTO messages
      (company_id, conversation_id, sequence, id, sender_id, kind, text, task_id, sent_at)
    SELECT ${companyId}, id, last_sequence, ${id}, ${senderId}, ${kind}, ${text}, ${taskId}, ${sentAt}
    FROM conversation`.execute(transaction);
}

export async function deleteSentMessages(
  database: Database,
  companyId: string,
  senderId: string,
): Promise<void> {
  await database
    .deleteFrom('messages')
    .where('companyId', '=', companyId)
    .where(
      'conversationId',
      'in',
      selectUserConversationIds(database, companyId, senderId),
    )
    .where('senderId', '=', senderId)
    .execute();
}
