import { screen, waitFor } from '@testing-library/react-native';
import { openConversation, startChatBackend } from '../support/chat-backend';

async function renderEmployeePhone() {
  const backend = await startChatBackend();
  return { ...backend, phone: await backend.renderPhone(backend.employee) };
}

const getAlerts = phone => phone.services.notifications.getState().alerts;

async function waitForAlerts(phone, expectedAlerts) {
  await waitFor(() => expect(getAlerts(phone)).toMatchObject(expectedAlerts));
}

async function renderAlertedPhone() {
  const backend = await renderEmployeePhone();
  const { conversation, manager, phone, socketServer } = backend;
  socketServer.replayEvents(conversation.addMessage(manager, 'Call me.'));
  await waitForAlerts(phone, [{ title: 'Marta Roth', body: 'Call me.' }]);
  return backend;
}

describe('a message alert', () => {
  it('opens its conversation', async () => {
    const { phone } = await renderAlertedPhone();

    phone.services.notifications.pressAlert(getAlerts(phone)[0]);

    expect(
      await screen.findByPlaceholderText('Message Marta'),
    ).toBeOnTheScreen();
  });

  it('is removed once the message is read', async () => {
    const { manager, phone } = await renderAlertedPhone();

    await openConversation(manager);

    await waitForAlerts(phone, []);
  });

  it('is removed at sign-out', async () => {
    const { phone } = await renderAlertedPhone();

    await phone.runtime.sessionService.signOut();

    await waitForAlerts(phone, []);
  });

  it('is removed at a sign-out that follows a restart', async () => {
    const { phone } = await renderAlertedPhone();
    const [alert] = getAlerts(phone);
    const restartedPhone = await phone.restart();
    // The system keeps an alert after its process has ended.
    await restartedPhone.services.notifications.showAlert(alert);

    await restartedPhone.runtime.sessionService.signOut();

    expect(getAlerts(restartedPhone)).toEqual([]);
  });

  it('is not repeated after a restart', async () => {
    const { phone } = await renderAlertedPhone();
    const restartedPhone = await phone.restart();

    await restartedPhone.services.backgroundFetch.runTask();

    expect(getAlerts(restartedPhone)).toEqual([]);
  });

  it('is not shown for the conversation on screen', async () => {
    const { conversation, manager, phone, socketServer } =
      await renderAlertedPhone();
    await openConversation(manager);
    const showAlert = jest.spyOn(phone.services.notifications, 'showAlert');

    socketServer.replayEvents(conversation.addMessage(manager, 'Thanks.'));

    await screen.findByText('Thanks.');
    expect(showAlert).not.toHaveBeenCalled();
  });
});

describe('a task alert', () => {
  it('comes from background fetch when the app is not running', async () => {
    const { addTask, addTaskMessage, phone } = await renderEmployeePhone();
    const restartedPhone = await phone.restart();
    addTaskMessage(
      addTask({ targetAddress: 'Theaterstraße 25, Aachen' }),
      'task',
    );

    await restartedPhone.services.backgroundFetch.runTask();

    expect(getAlerts(restartedPhone)).toMatchObject([
      {
        title: 'New task from Marta Roth',
        body: 'Replace boiler valve · Theaterstraße 25',
      },
    ]);
  });

  it('is replaced by the cancellation of its task', async () => {
    const { addTask, addTaskMessage, setTaskState, phone, socketServer } =
      await renderEmployeePhone();
    const task = addTask();
    socketServer.replayEvents(addTaskMessage(task, 'task'));
    await waitForAlerts(phone, [{ title: 'New task from Marta Roth' }]);

    socketServer.replayEvents(
      setTaskState(task, 'cancelled'),
      addTaskMessage(task, 'taskCancellation'),
    );

    await waitForAlerts(phone, [{ title: 'Marta Roth cancelled a task' }]);
  });

  it('opens its task from a cold start', async () => {
    const { addTask, addTaskMessage, phone, socketServer } =
      await renderEmployeePhone();
    socketServer.replayEvents(addTaskMessage(addTask(), 'task'));
    await waitForAlerts(phone, [{ title: 'New task from Marta Roth' }]);
    const [alert] = getAlerts(phone);
    const restartedPhone = await phone.restart();

    restartedPhone.services.notifications.pressAlert(alert);
    await restartedPhone.render();

    expect(
      await screen.findByRole('heading', { name: 'Replace boiler valve' }),
    ).toBeOnTheScreen();
  });
});
