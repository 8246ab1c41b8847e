import { randomUUID } from 'node:crypto';

/** Emits `message:send` and returns its acknowledgement. */
export function emitMessage(socket, recipient, overrides = {}) {
  return socket.emitWithAck('message:send', {
    id: randomUUID(),
    recipientId: recipient.user.id,
    text: 'The gate is open.',
    ...overrides,
  });
}

/** Sends `messageCount` messages numbered from 1 and returns the conversation's id. */
export async function sendMessages(sender, recipient, messageCount = 1) {
  const socket = await sender.connectSocket();
  const replies = await Promise.all(
    Array.from({ length: messageCount }, (_, index) =>
      emitMessage(socket, recipient, { text: `Message ${index + 1}` }),
    ),
  );
  return replies[0].result.conversation.id;
}

/** Returns the newest page of messages in the client's newest conversation. */
export async function listLatestMessages(client) {
  const [conversation] = (await client.get('/conversations')).body;
  const { body } = await client.get(
    `/conversations/${conversation.id}/messages`,
  );
  return body.messages;
}

export async function createTask({ manager, employee }, overrides = {}) {
  const { body } = await manager
    .post('/tasks', {
      unitId: employee.user.unitId,
      title: 'Replace boiler valve',
      ...overrides,
    })
    .expect(201);
  return body;
}

export async function applyTaskStates(client, task, states) {
  for (const state of states) {
    await client.patch(`/tasks/${task.id}`, { state }).expect(200);
  }
}
