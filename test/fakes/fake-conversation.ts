import type { Message, User } from '@crewlight/client-core/api/generated-api';
import {
  buildConversation,
  buildMember,
  buildMessage,
} from '../../client-core/test/support/chat-factories';

const PAGE_SIZE = 50;

/** One conversation in memory. Each change returns its socket event, which a test replays or drops. */
export function createFakeConversation(users: User[]) {
  const messages: Message[] = [];
  const readSequences = new Map<string, number>();
  let version = 0;

  function getMember({ id: userId, displayName, role, unitId }: User) {
    const readSequence = readSequences.get(userId) ?? 0;
    const unreadMessages = messages
      .slice(readSequence)
      .filter(({ senderId }) => senderId !== userId);
    return buildMember({
      userId,
      displayName,
      role,
      unitId,
      readSequence,
      unreadCount: unreadMessages.length,
    });
  }

  function getConversation() {
    const { sequence, senderId, kind, text, sentAt } = messages.at(-1);
    return buildConversation({
      memberIds: users.map(user => user.id),
      members: users.map(getMember),
      lastSequence: sequence,
      lastMessage: { sequence, senderId, kind, text },
      lastMessageAt: sentAt,
      version,
    });
  }

  return {
    messages,
    listConversations: () => (messages.length > 0 ? [getConversation()] : []),

    listMessages({ afterSequence, beforeSequence = Infinity }) {
      const range = messages.slice(afterSequence ?? 0, beforeSequence - 1);
      return {
        conversation: getConversation(),
        messages:
          afterSequence === undefined
            ? range.slice(-PAGE_SIZE)
            : range.slice(0, PAGE_SIZE),
        hasMore: range.length > PAGE_SIZE,
      };
    },

    addMessage(sender: User, text: string, overrides: Partial<Message> = {}) {
      const message = buildMessage({
        sequence: messages.length + 1,
        senderId: sender.id,
        text,
        ...overrides,
      });
      messages.push(message);
      version += 1;
      return {
        name: 'message:new',
        payload: { message, conversation: getConversation() },
      };
    },

    markRead(reader: User, sequence = messages.length) {
      readSequences.set(reader.id, sequence);
      version += 1;
      return { name: 'message:read', payload: getConversation() };
    },
  };
}
