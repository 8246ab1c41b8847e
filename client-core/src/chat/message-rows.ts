import moment from 'moment-timezone';
import type { ApiFailure } from '../api/api-failure';
import type { Message, Task } from '../api/generated-api';
import type { OutboxMessage } from './outbox-slice';

/** `sent` means stored by the server, not delivered to the recipient's phone. */
export type MessageStatus = 'pending' | 'failed' | 'sent' | 'read';

interface RowBase {
  id: string;
  time: string;
}

export interface TextRow extends RowBase {
  type: 'text';
  text: string;
  /** Null for a received message. */
  status: MessageStatus | null;
  failure: ApiFailure | null;
}

export interface TaskMessageRow extends RowBase {
  type: 'task' | 'taskCancellation';
  task: Task;
  /** Null for a received message. */
  status: MessageStatus | null;
}

interface DividerRow extends RowBase {
  type: 'dayDivider' | 'unreadDivider';
}

export type MessageRow = TextRow | TaskMessageRow | DividerRow;

interface ReadState {
  userId: string;
  peerReadSequence: number;
}

interface MessageRowOptions extends ReadState {
  messages: Message[];
  outboxMessages: OutboxMessage[];
  /** The unread divider precedes the first received message after this sequence. */
  unreadAfterSequence: number | null;
  timeZone: string;
}

export function getMessageStatus(
  { senderId, sequence }: Pick<Message, 'senderId' | 'sequence'>,
  { userId, peerReadSequence }: ReadState,
): MessageStatus | null {
  if (senderId !== userId) {
    return null;
  }
  return sequence <= peerReadSequence ? 'read' : 'sent';
}

function toMessageRow(message: Message, readState: ReadState): MessageRow {
  const { id, sentAt, kind, task, text } = message;
  const row = {
    id,
    time: sentAt,
    status: getMessageStatus(message, readState),
  };
  return task && kind !== 'text'
    ? { ...row, type: kind, task }
    : { ...row, type: 'text', text, failure: null };
}

function toOutboxRow({ id, queuedAt, text, failure }: OutboxMessage): TextRow {
  const status = failure ? 'failed' : 'pending';
  return { type: 'text', id, time: queuedAt, text, status, failure };
}

function insertDayDividers(rows: MessageRow[], timeZone: string): MessageRow[] {
  let dayEndMs = -Infinity;
  return rows.flatMap((row): MessageRow[] => {
    const { time } = row;
    if (Date.parse(time) <= dayEndMs) {
      return [row];
    }
    dayEndMs = moment.tz(time, timeZone).endOf('day').valueOf();
    return [{ type: 'dayDivider', id: `day-${dayEndMs}`, time }, row];
  });
}

/** Returns the rows of a conversation, oldest first. */
export function createMessageRows(options: MessageRowOptions): MessageRow[] {
  const { messages, outboxMessages, userId, unreadAfterSequence } = options;
  const firstUnreadMessage = messages.find(
    ({ senderId, sequence }) =>
      senderId !== userId && sequence > (unreadAfterSequence ?? Infinity),
  );
  const rows = messages.flatMap((message): MessageRow[] => {
    const row = toMessageRow(message, options);
    return message === firstUnreadMessage
      ? [{ type: 'unreadDivider', id: 'unread', time: row.time }, row]
      : [row];
  });
  return insertDayDividers(
    [...rows, ...outboxMessages.map(toOutboxRow)],
    options.timeZone,
  );
}
