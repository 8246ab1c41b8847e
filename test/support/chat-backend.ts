import type { Task, TaskState } from '@crewlight/client-core/api/generated-api';
import { waitFor } from '@testing-library/react-native';
import { buildTask } from '../../dev/api-stand-in/factories';
import { applyTransition } from '../../dev/api-stand-in/handlers/chat-handlers';
import { createFakeConversation } from '../fakes/fake-conversation';
import { startFakeSocketServer } from '../fakes/fake-socket-server';
import { addUser, startTestApi } from './test-api';
import { renderSignedIn } from './test-phone';
import { pressButton, pressControl } from './user-actions';

/** Starts the API stand-in and the fake socket server for one manager, one employee and their conversation. */
export async function startChatBackend() {
  const api = await startTestApi();
  const manager = addUser(api, 'manager');
  const employee = addUser(api, 'employee');
  const conversation = createFakeConversation([manager, employee]);
  api.handlers.listConversations = conversation.listConversations;
  api.handlers.listMessages = conversation.listMessages;
  const socketServer = startFakeSocketServer(api, {
    'message:send': ({ id, text }, caller) =>
      conversation.addMessage(caller, text, { id }).payload,
    'message:read': ({ sequence }, caller) =>
      conversation.markRead(caller, sequence).payload,
  });

  function addTaskMessage(task: Task, kind: 'task' | 'taskCancellation') {
    return conversation.addMessage(manager, task.title, {
      kind,
      taskId: task.id,
      task,
    });
  }

  function addTask(overrides: Partial<Task> = {}) {
    const task = buildTask({
      unitId: employee.unitId,
      assigneeId: employee.id,
      createdBy: manager.id,
      ...overrides,
    });
    api.data.tasks.push(task);
    return task;
  }

  function setTaskState(task: Task, state: TaskState) {
    const userId = state === 'cancelled' ? manager.id : employee.id;
    applyTransition(task, {
      state,
      userId,
      occurredAt: new Date().toISOString(),
    });
    return { name: 'task:update', payload: { ...task } };
  }

  /** Renders the app, and waits until it has a socket and the list of conversations. */
  async function renderPhone(user) {
    const phone = await renderSignedIn(api, user);
    await waitFor(() =>
      expect(phone.runtime.store.getState()).toMatchObject({
        connection: { socketState: 'connected' },
        chat: { listedAtMs: expect.any(Number) },
      }),
    );
    return phone;
  }

  return {
    api,
    manager,
    employee,
    conversation,
    socketServer,
    addTask,
    addTaskMessage,
    setTaskState,
    renderPhone,
  };
}

export async function openConversation({ displayName }) {
  await pressControl('tab', /Chats/);
  await pressButton(new RegExp(displayName));
}
