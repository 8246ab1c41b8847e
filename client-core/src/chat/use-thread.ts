import { useEffect, useState } from 'react';
import { toApiFailure, type ApiFailure } from '../api/api-failure';
import { selectSocketState } from '../realtime/connection-slice';
import { useSharedDispatch, useSharedSelector } from '../store/shared-store';
import { fetchMessagePage } from './chat-requests';
import { conversationClosed } from './chat-slice';

/** Enough to fill a screen. A thread that a live message started has only that one. */
const MIN_MESSAGE_COUNT = 20;

/** Loads the newest messages of a conversation, and older ones on request. */
export function useThread(conversationId: string | undefined) {
  const dispatch = useSharedDispatch();
  const socketState = useSharedSelector(selectSocketState);
  const thread = useSharedSelector(state =>
    conversationId ? state.chat.threads[conversationId] : undefined,
  );
  const [requestedCount, setRequestedCount] = useState(MIN_MESSAGE_COUNT);
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  const messageCount = thread?.messages.length ?? 0;
  const beforeSequence = thread?.firstSequence;
  const hasOlderMessages = conversationId !== undefined && beforeSequence !== 1;
  const isLoading =
    hasOlderMessages && messageCount < requestedCount && !failure;

  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    const abortController = new AbortController();
    const { signal } = abortController;
    dispatch(
      fetchMessagePage(conversationId, { beforeSequence }, signal),
    ).catch((error: unknown) => {
      if (!signal.aborted) {
        setFailure(toApiFailure(error));
      }
    });
    return () => abortController.abort();
  }, [dispatch, conversationId, beforeSequence, isLoading]);

  useEffect(() => {
    if (socketState === 'connected') {
      setFailure(null);
    }
  }, [socketState]);

  useEffect(
    () => () => {
      if (conversationId) {
        dispatch(conversationClosed(conversationId));
      }
    },
    [dispatch, conversationId],
  );

  return {
    messages: thread?.messages,
    isLoading,
    failure,
    loadOlderMessages: () =>
      setRequestedCount(Math.max(messageCount + 1, MIN_MESSAGE_COUNT)),
    retry: () => setFailure(null),
  };
}
