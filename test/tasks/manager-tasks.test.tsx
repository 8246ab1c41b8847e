import { screen, waitFor } from '@testing-library/react-native';
import { buildUnit } from '../../dev/api-stand-in/factories';
import { openConversation, startChatBackend } from '../support/chat-backend';
import { addUser } from '../support/test-api';
import { pressButton, pressControl } from '../support/user-actions';

async function renderTaskCard() {
  const backend = await startChatBackend();
  const task = backend.addTask();
  backend.addTaskMessage(task, 'task');
  await backend.renderPhone(backend.manager);
  await openConversation(backend.employee);
  await screen.findByLabelText('Progress: Sent');
  return { ...backend, task };
}

describe("a manager's task card", () => {
  it('follows task:update', async () => {
    const { task, setTaskState, socketServer } = await renderTaskCard();

    socketServer.replayEvents(setTaskState(task, 'accepted'));

    expect(
      await screen.findByLabelText('Progress: Accepted'),
    ).toBeOnTheScreen();
  });

  it('shows a change that happened during a disconnect', async () => {
    const { api, task, setTaskState } = await renderTaskCard();
    api.setReachable(false);
    setTaskState(task, 'accepted');

    api.setReachable(true);

    expect(
      await screen.findByLabelText('Progress: Accepted'),
    ).toBeOnTheScreen();
  });
});

describe('the Tasks tab', () => {
  it('moves a finished task from Open to Done', async () => {
    const { addTask, setTaskState, manager, socketServer, renderPhone } =
      await startChatBackend();
    const task = addTask({ state: 'arrived' });
    await renderPhone(manager);
    await pressControl('tab', /Tasks/);
    await screen.findByText(task.title);

    socketServer.replayEvents(setTaskState(task, 'done'));

    await screen.findByText('No open tasks');
    await pressControl('radio', 'Done');
    expect(await screen.findByText(task.title)).toBeOnTheScreen();
  });

  it('warns when the estimated arrival is after the due time', async () => {
    const { api, addTask, manager, renderPhone } = await startChatBackend();
    addTask({
      state: 'accepted',
      targetLat: 50.77,
      targetLon: 6.09,
      dueAt: '2099-01-12T11:00:00Z',
    });
    api.handlers.estimateArrival = () => ({
      estimate: {
        arrivalAt: '2099-01-12T11:12:00Z',
        distanceM: 9_000,
        isLate: true,
      },
    });
    await renderPhone(manager);

    await pressControl('tab', /Tasks/);

    expect(await screen.findByText(/11:12, 12.min late/)).toBeOnTheScreen();
  });

  it('lets the creator cancel a task after a confirmation', async () => {
    const { addTask, manager, renderPhone } = await startChatBackend();
    addTask();
    await renderPhone(manager);
    await pressControl('tab', /Tasks/);
    await pressButton(/Replace boiler valve/);

    await pressButton('Cancel task');
    await pressButton('Yes, cancel it');

    expect(
      await screen.findByLabelText('Progress: Cancelled'),
    ).toBeOnTheScreen();
  });

  it("leads from a task to its assignee's unit", async () => {
    const { addTask, manager, renderPhone } = await startChatBackend();
    addTask();
    await renderPhone(manager);
    await pressControl('tab', /Tasks/);
    await pressButton(/Replace boiler valve/);

    await pressButton('Show on the map');

    expect(await screen.findByText('No position yet')).toBeOnTheScreen();
  });

  it('offers no cancellation to another manager', async () => {
    const { api, addTask, renderPhone } = await startChatBackend();
    addTask();
    await renderPhone(addUser(api, 'admin'));

    await pressControl('tab', /Tasks/);
    await pressButton(/Replace boiler valve/);

    await screen.findByLabelText('Progress: Sent');
    expect(screen.queryByText('Cancel task')).toBeNull();
  });
});

describe('a vehicle without a driver', () => {
  it('gets one from its detail screen', async () => {
    const { api, employee, manager, renderPhone } = await startChatBackend();
    const vehicle = buildUnit();
    api.data.units.push(vehicle);
    api.handlers.assignDriver = () => undefined;
    await renderPhone(manager);
    await pressControl('tab', /Units/);
    await pressButton(/Van 04/);

    await pressButton('Assign a driver');
    await pressControl('radio', /Jonas Weber/);

    await waitFor(() =>
      expect(api.getRequestInputs('assignDriver')).toEqual([
        { id: vehicle.id, driverInput: { userId: employee.id } },
      ]),
    );
  });
});
