import { useEffect, useMemo, useState } from 'react';
import { useListContactsQuery, type Contact } from '../api/generated-api';
import { useIsScreenVisible } from '../hooks/screen-visibility';
import { useSession } from '../session/session-context';
import { useSharedDispatch, useSharedSelector } from '../store/shared-store';
import { conversationListRequested, visiblePeerChanged } from './chat-slice';
import {
  selectConversationWithPeer,
  type ConversationView,
} from './conversation-selectors';
import { createMessageRows } from './message-rows';
import { readMarkQueued } from './outbox-slice';
import { useThread } from './use-thread';

function usePeer(
  peerId: string,
  conversation?: ConversationView,
): Contact | undefined {
  const { data: contacts } = useListContactsQuery(undefined, {
    skip: conversation !== undefined,
  });
  return (
    conversation?.peer ?? contacts?.find(({ userId }) => userId === peerId)
  );
}

/** Marks the messages up to `visibleSequence` as read. */
function useReadMark(
  conversation: ConversationView | undefined,
  visibleSequence: number,
): void {
  const dispatch = useSharedDispatch();
  const conversationId = conversation?.id;
  const hasVisibleUnreadMessage =
    conversation !== undefined &&
    conversation.unreadCount > 0 &&
    conversation.readSequence < visibleSequence;
  useEffect(() => {
    if (conversationId && hasVisibleUnreadMessage) {
      dispatch(readMarkQueued({ conversationId, sequence: visibleSequence }));
    }
  }, [dispatch, conversationId, hasVisibleUnreadMessage, visibleSequence]);
}

/**
 * The view model of the conversation with `peerId`. Messages count as read only
 * while the screen is visible. Key the calling component by `peerId`.
 */
export function useConversation(peerId: string) {
  const isVisible = useIsScreenVisible();
  const dispatch = useSharedDispatch();
  const { user, company } = useSession();
  const conversation = useSharedSelector(state =>
    selectConversationWithPeer(state, user.id, peerId),
  );
  const isListed = useSharedSelector(state => state.chat.listedAtMs !== null);
  const listFailure = useSharedSelector(state => state.chat.listFailure);
  const outboxMessages = useSharedSelector(state => state.outbox.messages);
  const peer = usePeer(peerId, conversation);
  const { messages, ...thread } = useThread(conversation?.id);
  // Fixed at opening, so that the divider stays after the messages are marked read.
  const [unreadAfterSequence] = useState(
    conversation?.unreadCount ? conversation.readSequence : null,
  );
  useReadMark(conversation, isVisible ? (messages?.at(-1)?.sequence ?? 0) : 0);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    dispatch(visiblePeerChanged(peerId));
    return () => void dispatch(visiblePeerChanged(null));
  }, [dispatch, peerId, isVisible]);

  const peerReadSequence = conversation?.peer.readSequence ?? 0;
  const rows = useMemo(
    () =>
      createMessageRows({
        messages: messages ?? [],
        outboxMessages: outboxMessages.filter(
          ({ recipientId }) => recipientId === peerId,
        ),
        userId: user.id,
        peerReadSequence,
        unreadAfterSequence,
        timeZone: company.timeZone,
      }),
    [
      messages,
      outboxMessages,
      peerId,
      user.id,
      peerReadSequence,
      unreadAfterSequence,
      company.timeZone,
    ],
  );

  const isAwaitingList = !conversation && !isListed;
  return {
    peer,
    rows,
    isLoading: isAwaitingList ? listFailure === null : thread.isLoading,
    failure: isAwaitingList ? listFailure : thread.failure,
    loadOlderMessages: thread.loadOlderMessages,
    retry: () => {
      dispatch(conversationListRequested());
      thread.retry();
    },
  };
}

export type ConversationViewModel = ReturnType<typeof useConversation>;
