import { describe, expect, it } from 'vitest';
import { addMilliseconds, HOUR_MS } from '../../src/clock.ts';
import { createCompany, createUser } from '../support/account-factories.ts';
import { applyTaskStates, createTask } from '../support/chat-factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

const getTimeInHours = hourCount =>
  addMilliseconds(server.clock.now(), hourCount * HOUR_MS);

async function listTitles(client, query = {}) {
  const { body } = await client.get('/tasks', query).expect(200);
  return body.tasks.map(task => task.title);
}

function createTasks(company, taskCount) {
  return Promise.all(
    Array.from({ length: taskCount }, () => createTask(company)),
  );
}

async function listPages(client, filter) {
  const pages = [];
  let cursor;
  do {
    const { body } = await client.get('/tasks', { filter, cursor }).expect(200);
    pages.push(body.tasks.map(task => task.id));
    cursor = body.nextCursor;
  } while (cursor);
  return pages;
}

describe('GET /tasks', () => {
  it('sorts open tasks by due time, undated ones last', async () => {
    const company = await createCompany(server);
    await createTask(company, { title: 'Undated' });
    await createTask(company, { title: 'Later', dueAt: getTimeInHours(2) });
    await createTask(company, { title: 'Sooner', dueAt: getTimeInHours(1) });

    expect(await listTitles(company.manager)).toEqual([
      'Sooner',
      'Later',
      'Undated',
    ]);
  });

  it('treats only open tasks past their due time as overdue', async () => {
    const company = await createCompany(server);
    await createTask(company, { title: 'Overdue', dueAt: getTimeInHours(-1) });
    await createTask(company, { dueAt: getTimeInHours(1) });
    const cancelledTask = await createTask(company, {
      dueAt: getTimeInHours(-1),
    });
    await applyTaskStates(company.manager, cancelledTask, ['cancelled']);

    const { body } = await company.manager.get('/tasks', { filter: 'overdue' });

    expect(body).toMatchObject({
      tasks: [{ title: 'Overdue' }],
      openCount: 2,
      overdueCount: 1,
    });
  });

  it('lists closed tasks with the most recently closed first', async () => {
    const company = await createCompany(server);
    const doneTask = await createTask(company, { title: 'Done' });
    const cancelledTask = await createTask(company, { title: 'Cancelled' });
    await createTask(company);
    await applyTaskStates(company.manager, cancelledTask, ['cancelled']);
    await applyTaskStates(company.employee, doneTask, [
      'accepted',
      'arrived',
      'done',
    ]);

    expect(await listTitles(company.manager, { filter: 'closed' })).toEqual([
      'Done',
      'Cancelled',
    ]);
  });

  it('returns each open task once across pages', async () => {
    const company = await createCompany(server);
    await createTasks(company, 51);

    const pages = await listPages(company.manager, 'open');

    expect(pages.map(page => page.length)).toEqual([50, 1]);
    expect(new Set(pages.flat()).size).toBe(51);
  });

  it('returns each closed task once across pages', async () => {
    const company = await createCompany(server);
    const tasks = await createTasks(company, 51);
    await Promise.all(
      tasks.map(task => applyTaskStates(company.manager, task, ['cancelled'])),
    );

    const pages = await listPages(company.manager, 'closed');

    expect(pages.map(page => page.length)).toEqual([50, 1]);
    expect(new Set(pages.flat()).size).toBe(51);
  });

  it('filters by unit', async () => {
    const company = await createCompany(server);
    const employee = await createUser(server, company.companyId);
    await createTask(company);
    await createTask({ ...company, employee }, { title: 'Expected' });

    const titles = await listTitles(company.manager, {
      unitId: employee.user.unitId,
    });

    expect(titles).toEqual(['Expected']);
  });

  it("hides another employee's tasks from an employee", async () => {
    const company = await createCompany(server);
    const otherEmployee = await createUser(server, company.companyId);
    const { unitId } = await createTask(company);

    expect(await listTitles(otherEmployee, { unitId })).toEqual([]);
  });
});

describe('GET /tasks/:id', () => {
  it('returns the task to its assignee', async () => {
    const company = await createCompany(server);
    const task = await createTask(company);

    expect((await company.employee.get(`/tasks/${task.id}`)).body).toEqual(
      task,
    );
  });

  it('returns 404 to another employee', async () => {
    const company = await createCompany(server);
    const otherEmployee = await createUser(server, company.companyId);
    const task = await createTask(company);

    expect((await otherEmployee.get(`/tasks/${task.id}`)).status).toBe(404);
  });
});
