import { randomUUID } from 'node:crypto';
import type {
  Conversation,
  ConversationMember,
  Message,
} from '../../src/api/generated-api';

export const OWN_ID = randomUUID();
export const PEER_ID = randomUUID();
export const CONVERSATION_ID = randomUUID();

export function buildMember(
  overrides: Partial<ConversationMember> = {},
): ConversationMember {
  return {
    userId: PEER_ID,
    displayName: 'Marta Roth',
    role: 'manager',
    unitId: null,
    isActive: true,
    readSequence: 0,
    unreadCount: 0,
    ...overrides,
  };
}

export function buildConversation(
  overrides: Partial<Conversation> = {},
): Conversation {
  return {
    id: CONVERSATION_ID,
    companyId: randomUUID(),
    memberIds: [OWN_ID, PEER_ID],
    members: [buildMember({ userId: OWN_ID }), buildMember()],
    lastSequence: 0,
    lastMessage: null,
    lastMessageAt: null,
    version: 1,
    purgeCount: 0,
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    conversationId: CONVERSATION_ID,
    sequence: 1,
    senderId: PEER_ID,
    kind: 'text',
    text: 'The gate is open.',
    taskId: null,
    task: null,
    sentAt: new Date().toISOString(),
    readBy: [],
    ...overrides,
  };
}
