import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiFailure } from '../api/api-failure';
import type { Conversation } from '../api/generated-api';
import { cachePurged } from '../realtime/connection-slice';
import type { ServerEvents } from '../realtime/socket-client';
import {
  createMessageThread,
  mergeThreads,
  trimThread,
  type Thread,
} from './thread';

/** How many messages of a closed conversation stay readable offline. */
const CACHED_MESSAGE_COUNT = 50;

interface ChatState {
  conversations: Record<string, Conversation>;
  /** By conversation id. */
  threads: Record<string, Thread>;
  /** When the list of conversations was last read. Null until then. */
  listedAtMs: number | null;
  listFailure: ApiFailure | null;
  /** By conversation id. Messages up to this sequence need no alert. */
  alertedSequences: Record<string, number>;
  /** The peer of the conversation that the user is looking at. */
  visiblePeerId: string | null;
}

interface ConversationThread {
  conversation: Conversation;
  thread: Thread;
}

const initialState: ChatState = {
  conversations: {},
  threads: {},
  listedAtMs: null,
  listFailure: null,
  alertedSequences: {},
  visiblePeerId: null,
};

function storeConversation(state: ChatState, conversation: Conversation): void {
  const { id, version, purgeCount } = conversation;
  const storedConversation = state.conversations[id];
  if (storedConversation && storedConversation.version > version) {
    return;
  }
  if (storedConversation?.purgeCount !== purgeCount) {
    Reflect.deleteProperty(state.threads, id);
  }
  state.conversations[id] = conversation;
}

function storeThread(
  state: ChatState,
  { conversation, thread }: ConversationThread,
): void {
  const { id, purgeCount } = conversation;
  storeConversation(state, conversation);
  // A response from before a deletion can contain deleted messages.
  if (state.conversations[id]?.purgeCount === purgeCount) {
    const storedThread = state.threads[id];
    // `current` avoids creating a draft proxy for every stored message.
    state.threads[id] = storedThread
      ? mergeThreads(current(storedThread), thread)
      : thread;
  }
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    conversationsListed(
      state,
      action: PayloadAction<{ conversations: Conversation[]; timeMs: number }>,
    ) {
      for (const conversation of action.payload.conversations) {
        storeConversation(state, conversation);
        // What was unread at sign-in shows as badges only.
        if (state.listedAtMs === null) {
          state.alertedSequences[conversation.id] = conversation.lastSequence;
        }
      }
      state.listedAtMs = action.payload.timeMs;
      state.listFailure = null;
    },
    conversationListFailed(state, action: PayloadAction<ApiFailure>) {
      state.listFailure = action.payload;
    },
    conversationListRequested(state) {
      state.listFailure = null;
    },
    conversationReceived(state, action: PayloadAction<Conversation>) {
      storeConversation(state, action.payload);
    },
    messageReceived(state, action: PayloadAction<ServerEvents['message:new']>) {
      const { conversation, message } = action.payload;
      storeThread(state, {
        conversation,
        thread: createMessageThread(message),
      });
    },
    messagePageReceived(state, action: PayloadAction<ConversationThread>) {
      storeThread(state, action.payload);
    },
    messagesAlerted(
      state,
      { payload }: PayloadAction<{ conversationId: string; sequence: number }>,
    ) {
      state.alertedSequences[payload.conversationId] = payload.sequence;
    },
    visiblePeerChanged(state, action: PayloadAction<string | null>) {
      state.visiblePeerId = action.payload;
    },
    conversationClosed(state, { payload: id }: PayloadAction<string>) {
      const thread = state.threads[id];
      if (thread) {
        state.threads[id] = trimThread(thread, CACHED_MESSAGE_COUNT);
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(cachePurged, ({ visiblePeerId }) => ({
      ...initialState,
      visiblePeerId,
    })),
});

export const {
  conversationsListed,
  conversationListFailed,
  conversationListRequested,
  conversationReceived,
  messageReceived,
  messagePageReceived,
  messagesAlerted,
  visiblePeerChanged,
  conversationClosed,
} = chatSlice.actions;
