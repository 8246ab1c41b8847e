import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import { getUserRoom } from '../realtime/rooms.ts';
import { messageReadEvent } from './chat-events.ts';
import type {
  Conversation,
  MessagePage,
  MessageQuery,
  ReadMarkInput,
} from './chat-schemas.ts';
import {
  getUserConversation,
  updateReadSequence,
} from './conversation-repository.ts';
import {
  findAcceptedCardSequence,
  listMessagesInRange,
} from './message-repository.ts';

const PAGE_SIZE = 50;

export async function listMessages(
  { database }: AppContext,
  { companyId, userId }: Caller,
  conversationId: string,
  { afterSequence, beforeSequence = Infinity }: MessageQuery,
): Promise<MessagePage> {
  // Read first: every message up to its lastSequence is then committed.
  const conversation = await getUserConversation(
    database,
    companyId,
    userId,
    conversationId,
  );
  const messages = await listMessagesInRange(
    database,
    companyId,
    conversationId,
    {
      afterSequence: afterSequence ?? 0,
      beforeSequence: Math.min(beforeSequence, conversation.lastSequence + 1),
      order: afterSequence === undefined ? 'desc' : 'asc',
      limit: PAGE_SIZE + 1,
    },
  );
  return {
    conversation,
    messages: messages
      .slice(0, PAGE_SIZE)
      .sort((first, second) => first.sequence - second.sequence),
    hasMore: messages.length > PAGE_SIZE,
  };
}

export async function markConversationRead(
  { database, publisher }: AppContext,
  { companyId, userId }: Caller,
  { conversationId, sequence }: ReadMarkInput,
): Promise<Conversation> {
  const conversation = await database
    .transaction()
    .execute(async transaction => {
      const { lastSequence } = await getUserConversation(
        transaction,
        companyId,
        userId,
        conversationId,
      );
      await updateReadSequence(transaction, companyId, conversationId, {
        userId,
        sequence: Math.min(sequence, lastSequence),
      });
      return getUserConversation(
        transaction,
        companyId,
        userId,
        conversationId,
      );
    });
  const rooms = conversation.memberIds.map(getUserRoom);
  publisher.publish(messageReadEvent, rooms, conversation);
  return conversation;
}

/** A read mark covers all earlier messages, so it stops before an unread text or an unaccepted task. */
export async function markAcceptedCardsRead(
  context: AppContext,
  caller: Caller,
  conversationId: string,
): Promise<void> {
  const sequence = await findAcceptedCardSequence(
    context.database,
    caller.companyId,
    caller.userId,
    conversationId,
  );
  if (sequence !== null) {
    await markConversationRead(context, caller, { conversationId, sequence });
  }
}
