import { useMemo } from 'react';
import { searchItems } from '../format/search-items';
import { useSession } from '../session/session-context';
import { useSharedDispatch, useSharedSelector } from '../store/shared-store';
import { conversationListRequested } from './chat-slice';
import {
  selectConversations,
  selectUnreadTotal,
} from './conversation-selectors';

export function useUnreadTotal(): number {
  const { user } = useSession();
  return useSharedSelector(state => selectUnreadTotal(state, user.id));
}

/** Returns the conversations whose peer matches `searchText`, in the shape of a query result. */
export function useConversations(searchText: string) {
  const dispatch = useSharedDispatch();
  const { user } = useSession();
  const conversations = useSharedSelector(state =>
    selectConversations(state, user.id),
  );
  const listedAtMs = useSharedSelector(state => state.chat.listedAtMs);
  const listFailure = useSharedSelector(state => state.chat.listFailure);
  const matches = useMemo(
    () =>
      searchItems(
        conversations.filter(({ lastMessage }) => lastMessage !== null),
        searchText,
        ({ peer }) => [peer.displayName],
      ),
    [conversations, searchText],
  );
  return {
    data: listedAtMs === null ? undefined : matches,
    error: listFailure ?? undefined,
    isFetching: listedAtMs === null && listFailure === null,
    fulfilledTimeStamp: listedAtMs ?? undefined,
    refetch: () => dispatch(conversationListRequested()),
  };
}
