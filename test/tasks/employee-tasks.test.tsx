import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { openConversation, startChatBackend } from '../support/chat-backend';
import { waitForPendingRequests } from '../support/pending-requests';
import { addUser } from '../support/test-api';
import { pressButton, pressControl } from '../support/user-actions';

async function renderMyDay(taskOverrides = {}) {
  const backend = await startChatBackend();
  const task = backend.addTask(taskOverrides);
  backend.addTaskMessage(task, 'task');
  const phone = await backend.renderPhone(backend.employee);
  await screen.findByText(task.title);
  const getUploadedChanges = () =>
    backend.api
      .getRequestInputs('changeTaskState')
      .map(input => input.taskChanges);
  return { ...backend, task, phone, getUploadedChanges };
}

async function acceptOffline() {
  const myDay = await renderMyDay();
  myDay.phone.setOnline(false);
  await pressButton('Accept');
  await screen.findByText('1 task update will be sent when you are online.');
  return myDay;
}

describe("an employee's task", () => {
  it('is accepted from its card in the chat', async () => {
    const { manager, task } = await renderMyDay();
    await openConversation(manager);
    await screen.findByLabelText('Progress: Sent');

    await pressButton('Accept');

    await waitFor(() => expect(task.state).toBe('accepted'));
  });

  it('dials a phone number in its note', async () => {
    const { phone } = await renderMyDay({ note: 'Ring +49 241 123456 first.' });
    await pressButton(/Replace boiler valve/);

    await pressControl('link', '+49 241 123456');

    expect(phone.services.externalApps.openUrl).toHaveBeenCalledWith(
      'tel:+49241123456',
    );
  });

  it('hands its target to the maps app', async () => {
    const { phone } = await renderMyDay({
      targetLat: 50.7712,
      targetLon: 6.0901,
    });

    await pressButton('Navigate');

    expect(phone.services.externalApps.openUrl).toHaveBeenCalledWith(
      'maps://?daddr=50.7712%2C6.0901',
    );
  });

  it('is marked as saved data on My Day while offline', async () => {
    const { phone } = await renderMyDay();

    phone.setOnline(false);

    expect(await screen.findByText(/^Showing saved data/)).toBeOnTheScreen();
  });

  it('appears on My Day after a pull to refresh', async () => {
    const { addTask } = await renderMyDay();
    addTask({ title: 'Inspect heat pump' });

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Inspect heat pump')).toBeOnTheScreen();
  });

  it('appears after a pull that overlaps an earlier request', async () => {
    const { api, addTask, phone } = await renderMyDay();
    await waitForPendingRequests();
    const { listTasks } = api.handlers;
    let sendStaleResponse;
    api.handlers.listTasks = (...parameters) => {
      api.handlers.listTasks = listTasks;
      const stalePage = structuredClone(listTasks(...parameters));
      return new Promise(
        resolve => (sendStaleResponse = () => resolve(stalePage)),
      );
    };
    phone.runtime.store.dispatch({
      type: 'api/invalidateTags',
      payload: ['Tasks'],
    });
    await waitFor(() => expect(sendStaleResponse).toBeDefined());
    addTask({ title: 'Inspect heat pump' });

    screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
    sendStaleResponse();

    expect(await screen.findByText('Inspect heat pump')).toBeOnTheScreen();
  });

  it('opens in full while offline', async () => {
    const { phone, task } = await renderMyDay();
    phone.setOnline(false);

    await pressButton(new RegExp(task.title));

    expect(
      await screen.findByRole('heading', { name: task.title }),
    ).toBeOnTheScreen();
  });

  it('is on My Day offline after it arrived in the background', async () => {
    const { addTask, phone } = await renderMyDay();
    const backgroundPhone = await phone.restart();
    addTask({ title: 'Inspect heat pump' });
    await backgroundPhone.services.backgroundFetch.runTask();
    backgroundPhone.setOnline(false);

    await backgroundPhone.render();

    expect(await screen.findByText('Inspect heat pump')).toBeOnTheScreen();
  });
});

describe('task actions taken offline', () => {
  it('upload in order, with the times of the taps', async () => {
    const { phone, task, getUploadedChanges } = await acceptOffline();
    await pressButton('Arrived');
    await pressButton('Done');
    const reconnectTimeMs = Date.now();

    phone.setOnline(true);

    await waitFor(() => expect(task.state).toBe('done'));
    const changes = getUploadedChanges();
    expect(changes.map(({ state }) => state)).toEqual([
      'accepted',
      'arrived',
      'done',
    ]);
    expect(Date.parse(changes[2].occurredAt)).toBeLessThanOrEqual(
      reconnectTimeMs,
    );
  });

  it('survive a restart', async () => {
    const { phone, task } = await acceptOffline();

    (await phone.restart()).setOnline(true);

    await waitFor(() => expect(task.state).toBe('accepted'));
  });

  it('survive a 401', async () => {
    const { api, employee, phone, task } = await acceptOffline();
    api.data.usersByToken.clear();
    phone.setOnline(true);
    await screen.findByRole('button', { name: 'Sign in' });

    await phone.signIn(employee);

    await waitFor(() => expect(task.state).toBe('accepted'));
  });

  it('wait for their own user after a sign-out', async () => {
    const { api, employee, phone, task, getUploadedChanges } =
      await acceptOffline();
    await phone.runtime.sessionService.signOut();
    phone.setOnline(true);

    await phone.signIn(addUser(api, 'employee', 'Deniz Kaya'));
    await phone.runtime.syncScheduler.runTasks();
    expect(getUploadedChanges()).toEqual([]);

    await phone.runtime.sessionService.signOut();
    await phone.signIn(employee);
    await waitFor(() => expect(task.state).toBe('accepted'));
  });

  it('do not change what the next user of the phone sees', async () => {
    const { employee, manager, phone } = await acceptOffline();
    await phone.runtime.sessionService.signOut();
    phone.setOnline(true);

    await phone.signIn(manager);
    await openConversation(employee);

    expect(await screen.findByLabelText(/^Progress/)).toHaveAccessibleName(
      'Progress: Sent',
    );
  });

  it('are overridden by a cancellation, and the employee is told', async () => {
    const { phone, task, setTaskState } = await acceptOffline();
    setTaskState(task, 'cancelled');

    phone.setOnline(true);

    expect(
      await screen.findByText('Marta Roth cancelled “Replace boiler valve”'),
    ).toBeOnTheScreen();
    expect(await screen.findByText('No open tasks')).toBeOnTheScreen();
  });
});
