import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { updateUser } from '../../src/users/user-repository.ts';
import { createCompany, createUser } from '../support/account-factories.ts';
import {
  emitMessage,
  listLatestMessages,
  sendMessages,
} from '../support/chat-factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

describe('message:send', () => {
  it('acknowledges a message after it is stored', async () => {
    const { manager, employee } = await createCompany(server);

    const { result } = await emitMessage(
      await manager.connectSocket(),
      employee,
    );

    expect(await listLatestMessages(employee)).toEqual([result.message]);
  });

  it('emits message:new to the recipient', async () => {
    const { manager, employee } = await createCompany(server);
    const employeeSocket = await employee.connectSocket();

    const { result } = await emitMessage(
      await manager.connectSocket(),
      employee,
    );

    await expect
      .poll(() => employeeSocket.getEvents('message:new'))
      .toEqual([result]);
  });

  it('emits nothing to a user who is not a member', async () => {
    const { admin, manager, employee } = await createCompany(server);
    const adminSocket = await admin.connectSocket();
    const managerSocket = await manager.connectSocket();

    await emitMessage(managerSocket, employee);
    const { result } = await emitMessage(managerSocket, admin);

    await expect
      .poll(() => adminSocket.getEvents('message:new'))
      .toEqual([result]);
  });

  it('stores a message once when two sockets send its id concurrently', async () => {
    const { manager, employee } = await createCompany(server);
    const sockets = [
      await manager.connectSocket(),
      await manager.connectSocket(),
    ];
    const id = randomUUID();

    const [first, second] = await Promise.all(
      sockets.map(socket => emitMessage(socket, employee, { id })),
    );

    expect(second.result).toEqual(first.result);
    expect(await listLatestMessages(employee)).toHaveLength(1);
  });

  it("refuses the id of the other member's message", async () => {
    const { manager, employee } = await createCompany(server);
    const id = randomUUID();
    await emitMessage(await manager.connectSocket(), employee, { id });

    const reply = await emitMessage(await employee.connectSocket(), manager, {
      id,
    });

    expect(reply).toMatchObject({ status: 409, error: { code: 'idTaken' } });
  });

  it('numbers concurrent messages from both members without gaps', async () => {
    const { manager, employee } = await createCompany(server);

    await Promise.all([
      sendMessages(manager, employee, 4),
      sendMessages(employee, manager, 4),
    ]);

    const messages = await listLatestMessages(manager);
    expect(messages.map(message => message.sequence)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8,
    ]);
  });

  it('accepts 2,000 characters', async () => {
    const { manager, employee } = await createCompany(server);
    const text = 'ж'.repeat(2_000);

    const reply = await emitMessage(await manager.connectSocket(), employee, {
      text,
    });

    expect(reply.result.message.text).toBe(text);
  });

  it.each([
    ['blank text', ' \n '],
    ['2,001 characters', 'x'.repeat(2_001)],
    ['a NUL character', 'a\0b'],
  ])('refuses %s and names the field', async (_description, text) => {
    const { manager, employee } = await createCompany(server);

    const reply = await emitMessage(await manager.connectSocket(), employee, {
      text,
    });

    expect(reply).toMatchObject({ status: 400, error: { field: 'text' } });
  });

  it('refuses a message between two employees', async () => {
    const { companyId, employee } = await createCompany(server);
    const otherEmployee = await createUser(server, companyId);

    const reply = await emitMessage(
      await employee.connectSocket(),
      otherEmployee,
    );

    expect(reply.status).toBe(403);
  });

  it('refuses a message to the sender', async () => {
    const { manager } = await createCompany(server);

    const reply = await emitMessage(await manager.connectSocket(), manager);

    expect(reply.status).toBe(403);
  });

  it("returns 404 for another company's user", async () => {
    const { manager } = await createCompany(server);
    const otherCompany = await createCompany(server);

    const reply = await emitMessage(
      await manager.connectSocket(),
      otherCompany.employee,
    );

    expect(reply.status).toBe(404);
  });

  it('refuses a deactivated recipient', async () => {
    const { companyId, manager, employee } = await createCompany(server);
    await updateUser(server.database, companyId, employee.user.id, {
      deactivatedAt: server.clock.now(),
    });

    const reply = await emitMessage(await manager.connectSocket(), employee);

    expect(reply.error.code).toBe('recipientDeactivated');
  });
});

describe('GET /contacts', () => {
  const listContactNames = async client =>
    (await client.get('/contacts')).body.map(contact => contact.displayName);

  it('lists everyone else for a manager', async () => {
    const { manager } = await createCompany(server);

    expect(await listContactNames(manager)).toEqual([
      'Ines Vogel',
      'Jonas Weber',
    ]);
  });

  it('lists only managers and admins for an employee', async () => {
    const { companyId, employee } = await createCompany(server);
    await createUser(server, companyId, { displayName: 'Deniz Kaya' });

    expect(await listContactNames(employee)).toEqual([
      'Ines Vogel',
      'Marta Roth',
    ]);
  });
});
