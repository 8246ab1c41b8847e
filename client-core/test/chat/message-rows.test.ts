import { createMessageRows } from '../../src/chat/message-rows';
import { messageQueued } from '../../src/chat/outbox-slice';
import { buildMessage, OWN_ID, PEER_ID } from '../support/chat-factories';

function createRows(options) {
  return createMessageRows({
    messages: [],
    outboxMessages: [],
    userId: OWN_ID,
    peerReadSequence: 0,
    unreadAfterSequence: null,
    timeZone: 'Europe/Berlin',
    ...options,
  });
}

const getTypes = rows => rows.map(row => row.type);

describe('createMessageRows', () => {
  it("starts a new day at midnight in the company's time zone", () => {
    const times = [
      '2027-01-11T22:59:00Z',
      '2027-01-11T23:01:00Z',
      '2027-01-12T00:01:00Z',
    ];

    const rows = createRows({
      messages: times.map(sentAt => buildMessage({ sentAt })),
    });

    expect(getTypes(rows)).toEqual([
      'dayDivider',
      'text',
      'dayDivider',
      'text',
      'text',
    ]);
  });

  it('gives own messages a status, and received messages none', () => {
    const rows = createRows({
      messages: [
        buildMessage({ sequence: 1, senderId: OWN_ID }),
        buildMessage({ sequence: 2, senderId: PEER_ID }),
        buildMessage({ sequence: 3, senderId: OWN_ID }),
      ],
      outboxMessages: [
        messageQueued({ recipientId: PEER_ID, text: 'Hello' }).payload,
      ],
      peerReadSequence: 2,
    });

    const textRows = rows.filter(row => row.type === 'text');
    expect(textRows.map(row => row.status)).toEqual([
      'read',
      null,
      'sent',
      'pending',
    ]);
  });

  it('puts the unread divider before the first unread received message', () => {
    const sentAt = '2027-01-12T10:00:00Z';

    const rows = createRows({
      messages: [
        buildMessage({ sentAt, sequence: 1 }),
        buildMessage({ sentAt, sequence: 2, senderId: OWN_ID }),
        buildMessage({ sentAt, sequence: 3 }),
      ],
      unreadAfterSequence: 1,
    });

    expect(getTypes(rows)).toEqual([
      'dayDivider',
      'text',
      'text',
      'unreadDivider',
      'text',
    ]);
  });
});
