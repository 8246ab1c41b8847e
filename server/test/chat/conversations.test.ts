import { describe, expect, it } from 'vitest';
import { createCompany } from '../support/account-factories.ts';
import { listLatestMessages, sendMessages } from '../support/chat-factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

async function getLatestConversation(client) {
  return (await client.get('/conversations').expect(200)).body[0];
}

async function getUnreadCount(client) {
  const { members } = await getLatestConversation(client);
  return members.find(member => member.userId === client.user.id).unreadCount;
}

async function markRead(client, conversationId, sequence) {
  const socket = await client.connectSocket();
  return socket.emitWithAck('message:read', { conversationId, sequence });
}

async function getPageSummary(client, conversationId, query = {}) {
  const { body } = await client
    .get(`/conversations/${conversationId}/messages`, query)
    .expect(200);
  return {
    firstSequence: body.messages[0].sequence,
    lastSequence: body.messages.at(-1).sequence,
    hasMore: body.hasMore,
  };
}

describe('GET /conversations', () => {
  it('lists the conversation with the newest message first', async () => {
    const { admin, manager, employee } = await createCompany(server);
    const olderId = await sendMessages(manager, employee);
    const newerId = await sendMessages(admin, employee);

    const { body } = await employee.get('/conversations');

    expect(body.map(conversation => conversation.id)).toEqual([
      newerId,
      olderId,
    ]);
  });

  it("omits other users' conversations, for an admin too", async () => {
    const { admin, manager, employee } = await createCompany(server);
    await sendMessages(manager, employee);

    expect((await admin.get('/conversations')).body).toEqual([]);
  });

  it("counts only the other member's messages as unread", async () => {
    const { manager, employee } = await createCompany(server);
    await sendMessages(manager, employee, 3);
    await sendMessages(employee, manager, 1);

    expect(await getUnreadCount(employee)).toBe(3);
  });
});

describe('GET /conversations/:id/messages', () => {
  it('pages backward from the newest message', async () => {
    const { manager, employee } = await createCompany(server);
    const id = await sendMessages(manager, employee, 53);

    const pages = [
      await getPageSummary(employee, id),
      await getPageSummary(employee, id, { beforeSequence: 4 }),
    ];

    expect(pages).toEqual([
      { firstSequence: 4, lastSequence: 53, hasMore: true },
      { firstSequence: 1, lastSequence: 3, hasMore: false },
    ]);
  });

  it('pages forward from afterSequence', async () => {
    const { manager, employee } = await createCompany(server);
    const id = await sendMessages(manager, employee, 53);

    const pages = [
      await getPageSummary(employee, id, { afterSequence: 1 }),
      await getPageSummary(employee, id, { afterSequence: 51 }),
    ];

    expect(pages).toEqual([
      { firstSequence: 2, lastSequence: 51, hasMore: true },
      { firstSequence: 52, lastSequence: 53, hasMore: false },
    ]);
  });

  it('returns 404 to an admin who is not a member', async () => {
    const { admin, manager, employee } = await createCompany(server);
    const id = await sendMessages(manager, employee);

    expect((await admin.get(`/conversations/${id}/messages`)).status).toBe(404);
  });

  it('returns 400 for a sequence beyond 32 bits', async () => {
    const { manager, employee } = await createCompany(server);
    const id = await sendMessages(manager, employee);

    const response = await manager.get(`/conversations/${id}/messages`, {
      afterSequence: 2 ** 31,
    });

    expect(response.status).toBe(400);
  });
});

describe('message:read', () => {
  it('marks the messages up to the sequence as read', async () => {
    const { manager, employee } = await createCompany(server);
    const id = await sendMessages(manager, employee, 2);

    await markRead(employee, id, 1);

    const messages = await listLatestMessages(manager);
    expect(messages.map(message => message.readBy)).toEqual([
      [employee.user.id],
      [],
    ]);
  });

  it('notifies the sender', async () => {
    const { manager, employee } = await createCompany(server);
    const id = await sendMessages(manager, employee);
    const managerSocket = await manager.connectSocket();

    const { result } = await markRead(employee, id, 1);

    await expect
      .poll(() => managerSocket.getEvents('message:read'))
      .toEqual([result]);
  });

  it('never moves a read mark backward', async () => {
    const { manager, employee } = await createCompany(server);
    const id = await sendMessages(manager, employee, 3);
    await markRead(employee, id, 2);

    await markRead(employee, id, 1);

    expect(await getUnreadCount(employee)).toBe(1);
  });

  it('does not mark future messages as read', async () => {
    const { manager, employee } = await createCompany(server);
    const id = await sendMessages(manager, employee);
    await markRead(employee, id, 100);

    await sendMessages(manager, employee);

    expect(await getUnreadCount(employee)).toBe(1);
  });

  it('returns 404 to a user who is not a member', async () => {
    const { admin, manager, employee } = await createCompany(server);
    const id = await sendMessages(manager, employee);

    expect((await markRead(admin, id, 1)).status).toBe(404);
  });
});
