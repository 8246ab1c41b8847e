import assert from 'node:assert';
import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import type { Database } from '../database/connection.ts';
import { ApiError } from '../http/api-error.ts';
import type { EventPublisher } from '../realtime/event-publisher.ts';
import { getUserRoom } from '../realtime/rooms.ts';
import { newMessageEvent } from './chat-events.ts';
import type {
  GroupMessageInput,
  GroupMessageResult,
  MessageDelivery,
  MessageInput,
} from './chat-schemas.ts';
import { assertRecipient, getUnitRecipients } from './contact-service.ts';
import {
  listConversationsByIds,
  upsertConversations,
} from './conversation-repository.ts';
import {
  insertMessageCopies,
  listMessageCopies,
  type NewMessage,
} from './message-repository.ts';

/** Stores `newMessage` once in each conversation. Publish the result after the commit. */
export async function appendMessage(
  transaction: Database,
  companyId: string,
  conversationIds: string[],
  newMessage: NewMessage,
): Promise<MessageDelivery[]> {
  await insertMessageCopies(
    transaction,
    companyId,
    conversationIds,
    newMessage,
  );
  const messages = await listMessageCopies(
    transaction,
    companyId,
    conversationIds,
    newMessage.id,
  );
  if (messages.some(message => message.senderId !== newMessage.senderId)) {
    throw new ApiError(409, 'idTaken', `Message id ${newMessage.id} is in use`);
  }
  const conversations = await listConversationsByIds(
    transaction,
    companyId,
    conversationIds,
  );
  const conversationsById = new Map(
    conversations.map(conversation => [conversation.id, conversation]),
  );
  return messages.map(message => {
    const conversation = conversationsById.get(message.conversationId);
    assert(conversation, `Conversation ${message.conversationId} is missing`);
    return { message, conversation };
  });
}

export function publishDeliveries(
  publisher: EventPublisher,
  deliveries: MessageDelivery[],
): void {
  for (const delivery of deliveries) {
    const rooms = delivery.conversation.memberIds.map(getUserRoom);
    publisher.publish(newMessageEvent, rooms, delivery);
  }
}

/** A resend is published again, because the first process may have stopped before publishing. */
async function sendText(
  { database, clock, publisher }: AppContext,
  { companyId, userId }: Caller,
  recipientIds: string[],
  { id, text }: Pick<MessageInput, 'id' | 'text'>,
): Promise<MessageDelivery[]> {
  const deliveries = await database.transaction().execute(async transaction => {
    const conversationIds = await upsertConversations(
      transaction,
      companyId,
      userId,
      recipientIds,
    );
    return appendMessage(transaction, companyId, conversationIds, {
      id,
      senderId: userId,
      kind: 'text',
      text,
      taskId: null,
      sentAt: clock.now(),
    });
  });
  publishDeliveries(publisher, deliveries);
  return deliveries;
}

export async function sendMessage(
  context: AppContext,
  caller: Caller,
  input: MessageInput,
): Promise<MessageDelivery> {
  await assertRecipient(context.database, caller, input.recipientId);
  const [delivery] = await sendText(
    context,
    caller,
    [input.recipientId],
    input,
  );
  assert(delivery, 'sendText returns one delivery per recipient');
  return delivery;
}

/** Each recipient gets the message in their own conversation with the caller. */
export async function sendGroupMessage(
  context: AppContext,
  caller: Caller,
  input: GroupMessageInput,
): Promise<GroupMessageResult> {
  const recipients = await getUnitRecipients(
    context,
    caller.companyId,
    input.unitIds,
  );
  const recipientIds = recipients.flatMap(({ userId }) => userId ?? []);
  const deliveries = await sendText(context, caller, recipientIds, input);
  return {
    recipientCount: deliveries.length,
    skippedUnitIds: recipients
      .filter(({ userId }) => userId === null)
      .map(({ unitId }) => unitId),
  };
}
