import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCompany } from '../support/account-factories.ts';
import { createTask, listLatestMessages } from '../support/chat-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { createBasicPhone } from '../support/tracking-factories.ts';

const server = await startTestServer();

function postTask(client, employee, overrides = {}) {
  return client.post('/tasks', {
    unitId: employee.user.unitId,
    title: 'Inspect heat pump',
    ...overrides,
  });
}

describe('POST /tasks', () => {
  it('stores every field in state sent', async () => {
    const company = await createCompany(server);
    const fields = {
      title: 'x'.repeat(120),
      note: 'The spare valve is at reception.',
      targetLat: 50.7712,
      targetLon: 6.0901,
      targetAddress: 'Theaterstraße 25, Aachen',
      dueAt: '2030-01-12T10:00:00.000Z',
    };

    const task = await createTask(company, fields);

    expect(task).toMatchObject({
      ...fields,
      state: 'sent',
      createdBy: company.manager.user.id,
      assigneeId: company.employee.user.id,
    });
  });

  it('sends the task into the chat as a card', async () => {
    const company = await createCompany(server);
    const socket = await company.employee.connectSocket();

    const task = await createTask(company);

    await expect
      .poll(() => socket.getEvents('message:new'))
      .toMatchObject([{ message: { kind: 'task', taskId: task.id, task } }]);
  });

  it('creates one task and one card for a repeated id', async () => {
    const company = await createCompany(server);
    const id = randomUUID();

    await Promise.all([
      createTask(company, { id }),
      createTask(company, { id }),
    ]);

    expect(await listLatestMessages(company.employee)).toMatchObject([
      { taskId: id },
    ]);
  });

  it("refuses the id of another manager's task", async () => {
    const company = await createCompany(server);
    const { id } = await createTask(company);

    const response = await postTask(company.admin, company.employee, { id });

    expect(response.status).toBe(409);
  });

  it.each([
    ['a blank title', { title: '  ' }, 'title'],
    ['a 121-character title', { title: 'x'.repeat(121) }, 'title'],
    ['a latitude without a longitude', { targetLat: 50 }, 'targetLat'],
    ['a malformed due time', { dueAt: 'tomorrow' }, 'dueAt'],
  ])(
    'refuses %s and names the field',
    async (_description, overrides, field) => {
      const { manager, employee } = await createCompany(server);

      const { body } = await postTask(manager, employee, overrides).expect(400);

      expect(body.field).toBe(field);
    },
  );

  it('refuses a basic phone', async () => {
    const { admin, manager, employee } = await createCompany(server);
    const { id: unitId } = await createBasicPhone(admin);

    const response = await postTask(manager, employee, { unitId });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'noRecipient' },
    });
  });

  it('returns 403 to an employee', async () => {
    const { employee } = await createCompany(server);

    expect((await postTask(employee, employee)).status).toBe(403);
  });

  it("returns 404 for another company's unit", async () => {
    const { manager } = await createCompany(server);
    const otherCompany = await createCompany(server);

    expect((await postTask(manager, otherCompany.employee)).status).toBe(404);
  });
});
