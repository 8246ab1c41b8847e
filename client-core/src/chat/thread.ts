import type { Message, MessagePage } from '../api/generated-api';

/**
 * Every message of a conversation from `firstSequence` to `lastSequence`, oldest
 * first. A sequence in this range that has no message was deleted.
 */
export interface Thread {
  firstSequence: number;
  lastSequence: number;
  messages: Message[];
}

export interface PageBounds {
  afterSequence?: number;
  beforeSequence?: number;
}

export function createMessageThread(message: Message): Thread {
  const { sequence } = message;
  return {
    firstSequence: sequence,
    lastSequence: sequence,
    messages: [message],
  };
}

/** `bounds` are the parameters that `page` was requested with. */
export function createPageThread(
  { conversation, messages, hasMore }: MessagePage,
  { afterSequence, beforeSequence = Infinity }: PageBounds,
): Thread {
  const requestedRange = {
    firstSequence: (afterSequence ?? 0) + 1,
    lastSequence: Math.min(beforeSequence - 1, conversation.lastSequence),
    messages,
  };
  if (!hasMore) {
    return requestedRange;
  }
  const sequences = messages.map(message => message.sequence);
  return afterSequence === undefined
    ? { ...requestedRange, firstSequence: Math.min(...sequences) }
    : { ...requestedRange, lastSequence: Math.max(...sequences) };
}

/** With a gap between the threads, returns the older one: catching up then fills the gap. */
export function mergeThreads(first: Thread, second: Thread): Thread {
  const [older, newer] =
    first.firstSequence <= second.firstSequence
      ? [first, second]
      : [second, first];
  const hasGap = newer.firstSequence > older.lastSequence + 1;
  if (hasGap || newer.lastSequence <= older.lastSequence) {
    return older;
  }
  return {
    firstSequence: older.firstSequence,
    lastSequence: newer.lastSequence,
    messages: [
      ...older.messages,
      ...newer.messages.filter(({ sequence }) => sequence > older.lastSequence),
    ],
  };
}

/** Keeps the newest `messageCount` messages. */
export function trimThread(thread: Thread, messageCount: number): Thread {
  const newestRemovedMessage = thread.messages.at(-messageCount - 1);
  if (!newestRemovedMessage) {
    return thread;
  }
  return {
    firstSequence: newestRemovedMessage.sequence + 1,
    lastSequence: thread.lastSequence,
    messages: thread.messages.slice(-messageCount),
  };
}
