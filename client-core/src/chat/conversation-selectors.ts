import { createSelector } from '@reduxjs/toolkit';
import type { Conversation, ConversationMember } from '../api/generated-api';
import type { SharedState } from '../store/shared-store';
import type { ReadMark } from './outbox-slice';

/** A conversation as one of its two members sees it. */
export interface ConversationView extends Conversation {
  peer: ConversationMember;
  readSequence: number;
  unreadCount: number;
}

function toConversationView(
  conversation: Conversation,
  userId: string,
  readMarks: ReadMark[],
): ConversationView | null {
  const { id, members, lastSequence } = conversation;
  const ownMember = members.find(member => member.userId === userId);
  const peer = members.find(member => member.userId !== userId);
  if (!ownMember || !peer) {
    return null;
  }
  const queuedMark = readMarks.find(mark => mark.conversationId === id);
  const readSequence = Math.max(
    ownMember.readSequence,
    queuedMark?.sequence ?? 0,
  );
  return {
    ...conversation,
    peer,
    readSequence,
    unreadCount: Math.min(ownMember.unreadCount, lastSequence - readSequence),
  };
}

function getLastMessageTimeMs({ lastMessageAt }: Conversation): number {
  return lastMessageAt ? Date.parse(lastMessageAt) : 0;
}

/** Newest first. */
export const selectConversations = createSelector(
  [
    (state: SharedState) => state.chat.conversations,
    (state: SharedState) => state.outbox.readMarks,
    (_state: SharedState, userId: string) => userId,
  ],
  (conversations, readMarks, userId) =>
    Object.values(conversations)
      .flatMap(
        conversation =>
          toConversationView(conversation, userId, readMarks) ?? [],
      )
      .sort(
        (first, second) =>
          getLastMessageTimeMs(second) - getLastMessageTimeMs(first),
      ),
);

export const selectUnreadTotal = createSelector(
  [selectConversations],
  conversations =>
    conversations.reduce((total, { unreadCount }) => total + unreadCount, 0),
);

/** Returns undefined until the first message between the two users. */
export function selectConversationWithPeer(
  state: SharedState,
  userId: string,
  peerId: string,
): ConversationView | undefined {
  return selectConversations(state, userId).find(
    ({ peer }) => peer.userId === peerId,
  );
}

export function selectHasUnsentText({ outbox }: SharedState): boolean {
  return (
    outbox.messages.length > 0 ||
    Object.values(outbox.drafts).some(draft => draft.trim() !== '')
  );
}
