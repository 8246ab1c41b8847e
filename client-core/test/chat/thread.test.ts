import {
  createPageThread,
  mergeThreads,
  trimThread,
} from '../../src/chat/thread';
import { buildConversation, buildMessage } from '../support/chat-factories';

function buildThread(firstSequence, lastSequence) {
  const messages = Array.from(
    { length: lastSequence - firstSequence + 1 },
    (_, index) => buildMessage({ sequence: firstSequence + index }),
  );
  return { firstSequence, lastSequence, messages };
}

function buildPage(sequences, { hasMore }) {
  return {
    conversation: buildConversation({ lastSequence: 20 }),
    messages: sequences.map(sequence => buildMessage({ sequence })),
    hasMore,
  };
}

const getSequences = thread => thread.messages.map(({ sequence }) => sequence);
const getRange = thread => [thread.firstSequence, thread.lastSequence];

describe('mergeThreads', () => {
  it('keeps the shared messages of overlapping threads once', () => {
    expect(
      getSequences(mergeThreads(buildThread(1, 3), buildThread(2, 4))),
    ).toEqual([1, 2, 3, 4]);
  });

  it('prepends an adjacent older thread', () => {
    expect(
      getSequences(mergeThreads(buildThread(3, 4), buildThread(1, 2))),
    ).toEqual([1, 2, 3, 4]);
  });

  it('withholds messages that follow a gap', () => {
    expect(
      getSequences(mergeThreads(buildThread(1, 2), buildThread(4, 4))),
    ).toEqual([1, 2]);
  });
});

describe('createPageThread', () => {
  it('covers deleted messages at the end, so that catching up terminates', () => {
    const thread = createPageThread(buildPage([], { hasMore: false }), {
      afterSequence: 15,
    });

    expect(getRange(thread)).toEqual([16, 20]);
  });

  it('ends at the last message of a partial forward page', () => {
    const thread = createPageThread(buildPage([7, 9], { hasMore: true }), {
      afterSequence: 5,
    });

    expect(getRange(thread)).toEqual([6, 9]);
  });

  it('starts at the first message of a partial backward page', () => {
    const thread = createPageThread(buildPage([7, 9], { hasMore: true }), {
      beforeSequence: 12,
    });

    expect(getRange(thread)).toEqual([7, 11]);
  });

  it('starts at 1 on the oldest page, also when the first messages were deleted', () => {
    const thread = createPageThread(buildPage([7], { hasMore: false }), {
      beforeSequence: 12,
    });

    expect(getRange(thread)).toEqual([1, 11]);
  });
});

describe('trimThread', () => {
  it('narrows the range to the kept messages', () => {
    const thread = trimThread(buildThread(1, 5), 2);

    expect(getSequences(thread)).toEqual([4, 5]);
    expect(getRange(thread)).toEqual([4, 5]);
  });
});
