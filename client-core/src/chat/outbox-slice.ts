import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as generateUuid } from 'uuid';
import type { ApiFailure } from '../api/api-failure';
import type { ClientEvents } from '../realtime/socket-client';
import { messagePageReceived, messageReceived } from './chat-slice';

type MessageInput = ClientEvents['message:send']['payload'];
export type ReadMark = ClientEvents['message:read']['payload'];

/** A message that the server has not acknowledged. */
export interface OutboxMessage extends MessageInput {
  queuedAt: string;
  /** Set when the server refused the message. It is then not sent again. */
  failure: ApiFailure | null;
}

interface OutboxState {
  messages: OutboxMessage[];
  /** At most one per conversation. */
  readMarks: ReadMark[];
  /** By recipient id. */
  drafts: Record<string, string>;
}

type Draft = Pick<MessageInput, 'recipientId' | 'text'>;

const initialState: OutboxState = { messages: [], readMarks: [], drafts: {} };

function removeMessage(state: OutboxState, messageId: string): void {
  state.messages = state.messages.filter(({ id }) => id !== messageId);
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<Draft>) {
      state.drafts[payload.recipientId] = payload.text;
    },
    messageQueued: {
      prepare: (draft: Draft) => ({
        payload: {
          ...draft,
          id: generateUuid(),
          queuedAt: new Date().toISOString(),
          failure: null,
        },
      }),
      reducer(state, { payload }: PayloadAction<OutboxMessage>) {
        state.messages.push(payload);
        state.drafts[payload.recipientId] = '';
      },
    },
    messageRefused(
      state,
      { payload }: PayloadAction<{ id: string; failure: ApiFailure }>,
    ) {
      const message = state.messages.find(({ id }) => id === payload.id);
      if (message) {
        message.failure = payload.failure;
      }
    },
    messageDiscarded(state, { payload: messageId }: PayloadAction<string>) {
      removeMessage(state, messageId);
    },
    outboxCleared: () => initialState,
    readMarkQueued(state, { payload }: PayloadAction<ReadMark>) {
      state.readMarks = state.readMarks
        .filter(
          ({ conversationId }) => conversationId !== payload.conversationId,
        )
        .concat(payload);
    },
    readMarkSent(state, { payload }: PayloadAction<ReadMark>) {
      state.readMarks = state.readMarks.filter(
        ({ conversationId, sequence }) =>
          conversationId !== payload.conversationId ||
          sequence > payload.sequence,
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(messageReceived, (state, { payload }) => {
        removeMessage(state, payload.message.id);
      })
      // After a lost acknowledgement, catching up can return the message before its resend does.
      .addCase(messagePageReceived, (state, { payload }) => {
        const storedIds = new Set(payload.thread.messages.map(({ id }) => id));
        state.messages = state.messages.filter(({ id }) => !storedIds.has(id));
      }),
});

export const {
  draftChanged,
  messageQueued,
  messageRefused,
  messageDiscarded,
  outboxCleared,
  readMarkQueued,
  readMarkSent,
} = outboxSlice.actions;
