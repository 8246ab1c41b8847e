import { beforeEach, expect, it } from 'vitest';
import { createCompany } from '../support/account-factories.ts';
import { applyTaskStates, createTask } from '../support/chat-factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

let company;
let task;

beforeEach(async () => {
  company = await createCompany(server);
  task = await createTask(company);
});

const changeUser = (role, changes) =>
  company.admin.patch(`/users/${company[role].user.id}`, changes).expect(200);

async function deactivateUsers(...roles) {
  for (const role of roles) {
    await changeUser(role, { isActive: false });
  }
}

const getTask = async () =>
  (await company.admin.get(`/tasks/${task.id}`).expect(200)).body;

it.each(['manager', 'employee'])(
  'leaves a task open when only the %s is deactivated',
  async role => {
    await deactivateUsers(role);

    expect(await getTask()).toEqual(task);
  },
);

it.each([
  ['manager', 'employee'],
  ['employee', 'manager'],
])(
  'cancels a task when the %s and then the %s are deactivated',
  async (firstRole, secondRole) => {
    await deactivateUsers(firstRole, secondRole);

    expect(await getTask()).toMatchObject({ state: 'cancelled', version: 2 });
  },
);

it("cancels a deactivated assignee's task when its creator becomes an employee", async () => {
  await deactivateUsers('employee');

  await changeUser('manager', { role: 'employee' });

  expect((await getTask()).state).toBe('cancelled');
});

it('records the admin in the transition', async () => {
  await deactivateUsers('manager', 'employee');

  expect((await getTask()).transitions.at(-1)).toMatchObject({
    state: 'cancelled',
    userId: company.admin.user.id,
  });
});

it('leaves a done task done', async () => {
  await applyTaskStates(company.employee, task, [
    'accepted',
    'arrived',
    'done',
  ]);

  await deactivateUsers('manager', 'employee');

  expect((await getTask()).state).toBe('done');
});
