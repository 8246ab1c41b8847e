import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/clock.ts';
import { createCompany, createUser } from '../support/account-factories.ts';
import {
  applyTaskStates,
  createTask,
  listLatestMessages,
  sendMessages,
} from '../support/chat-factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

let company;
let task;

beforeEach(async () => {
  company = await createCompany(server);
  task = await createTask(company);
});

const patchTask = (client, state, occurredAt?) =>
  client.patch(`/tasks/${task.id}`, { state, occurredAt });

const getTimeAfterCreation = offsetMs =>
  new Date(Date.parse(task.createdAt) + offsetMs).toISOString();

describe('advancing a task', () => {
  it('emits each state to the managers with a growing version', async () => {
    const socket = await company.admin.connectSocket();

    await applyTaskStates(company.employee, task, [
      'accepted',
      'arrived',
      'done',
    ]);

    await expect
      .poll(() => socket.getEvents('task:update').slice(-3))
      .toMatchObject([
        { state: 'accepted', version: 2 },
        { state: 'arrived', version: 3 },
        { state: 'done', version: 4 },
      ]);
  });

  it('emits nothing to another employee', async () => {
    const otherEmployee = await createUser(server, company.companyId);
    const socket = await otherEmployee.connectSocket();

    await patchTask(company.employee, 'accepted').expect(200);
    const ownTask = await createTask({ ...company, employee: otherEmployee });

    await expect.poll(() => socket.getEvents('task:update')).toEqual([ownTask]);
  });

  it('returns 409 for a skipped step', async () => {
    expect((await patchTask(company.employee, 'arrived')).status).toBe(409);
  });

  it('returns 409 for a step backward', async () => {
    await applyTaskStates(company.employee, task, ['accepted', 'arrived']);

    expect((await patchTask(company.employee, 'accepted')).status).toBe(409);
  });

  it('changes nothing when the current state is repeated', async () => {
    const first = await patchTask(company.employee, 'accepted').expect(200);

    const second = await patchTask(company.employee, 'accepted').expect(200);

    expect(second.body).toEqual(first.body);
  });

  it('returns 403 to the creator', async () => {
    expect((await patchTask(company.manager, 'accepted')).status).toBe(403);
  });

  it('returns 403 to another employee', async () => {
    const otherEmployee = await createUser(server, company.companyId);

    expect((await patchTask(otherEmployee, 'accepted')).status).toBe(403);
  });

  it('returns 404 to another company', async () => {
    const otherCompany = await createCompany(server);

    expect((await patchTask(otherCompany.employee, 'accepted')).status).toBe(
      404,
    );
  });
});

describe('transition times', () => {
  it('records who tapped the button and when, not the upload time', async () => {
    const occurredAt = getTimeAfterCreation(10 * MINUTE_MS);
    server.clock.advanceBy(HOUR_MS);

    const { body } = await patchTask(company.employee, 'accepted', occurredAt);

    expect(body.transitions).toEqual([
      {
        state: 'sent',
        userId: company.manager.user.id,
        occurredAt: task.createdAt,
      },
      { state: 'accepted', userId: company.employee.user.id, occurredAt },
    ]);
  });

  it('clamps a future time to now', async () => {
    const { body } = await patchTask(
      company.employee,
      'accepted',
      getTimeAfterCreation(HOUR_MS),
    );

    expect(body.transitions[1].occurredAt).toBe(body.updatedAt);
  });

  it('clamps an early time to the previous transition', async () => {
    const { body } = await patchTask(
      company.employee,
      'accepted',
      getTimeAfterCreation(-HOUR_MS),
    );

    expect(body.transitions[1].occurredAt).toBe(task.createdAt);
  });
});

describe('cancelling a task', () => {
  it.each([
    ['sent', []],
    ['accepted', ['accepted']],
    ['arrived', ['accepted', 'arrived']],
  ])('lets the creator cancel from %s', async (_state, states) => {
    await applyTaskStates(company.employee, task, states);

    const { body } = await patchTask(company.manager, 'cancelled');

    expect(body.state).toBe('cancelled');
  });

  it('returns 409 once the task is done', async () => {
    await applyTaskStates(company.employee, task, [
      'accepted',
      'arrived',
      'done',
    ]);

    expect((await patchTask(company.manager, 'cancelled')).status).toBe(409);
  });

  it.each(['admin', 'employee'])(
    'returns 403 to the %s, who is not the creator',
    async role => {
      expect((await patchTask(company[role], 'cancelled')).status).toBe(403);
    },
  );

  it('tells the assignee in the conversation', async () => {
    await patchTask(company.manager, 'cancelled').expect(200);

    expect(await listLatestMessages(company.employee)).toMatchObject([
      { kind: 'task', task: { state: 'cancelled' } },
      { kind: 'taskCancellation', text: task.title },
    ]);
  });

  it('refuses an offline action that was tapped before the cancellation', async () => {
    server.clock.advanceBy(HOUR_MS);
    await patchTask(company.manager, 'cancelled').expect(200);

    const { body } = await patchTask(
      company.employee,
      'accepted',
      getTimeAfterCreation(MINUTE_MS),
    ).expect(409);

    expect(body.code).toBe('taskCancelled');
  });

  it('applies only one of a concurrent done and cancel', async () => {
    await applyTaskStates(company.employee, task, ['accepted', 'arrived']);

    const responses = await Promise.all([
      patchTask(company.employee, 'done'),
      patchTask(company.manager, 'cancelled'),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 409,
    ]);
  });
});

describe('accepting a task', () => {
  async function listReadFlags() {
    const messages = await listLatestMessages(
      company.manager,
      task.conversationId,
    );
    return messages.map(({ readBy }) => readBy.includes(task.assigneeId));
  }

  it('marks its card as read, but not a later card', async () => {
    await createTask(company);

    await patchTask(company.employee, 'accepted').expect(200);

    expect(await listReadFlags()).toEqual([true, false]);
  });

  it('also marks a later card whose task was accepted first', async () => {
    const laterTask = await createTask(company);
    await applyTaskStates(company.employee, laterTask, ['accepted']);

    await patchTask(company.employee, 'accepted').expect(200);

    expect(await listReadFlags()).toEqual([true, true]);
  });

  it('leaves an earlier text unread', async () => {
    await patchTask(company.employee, 'accepted').expect(200);
    await sendMessages(company.manager, company.employee);
    const laterTask = await createTask(company);

    await applyTaskStates(company.employee, laterTask, ['accepted']);

    expect(await listReadFlags()).toEqual([true, false, false]);
  });
});
