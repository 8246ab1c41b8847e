import { createCompany } from '../support/accounts';
import { startChatClient } from '../support/chat-client';
import { expect, test } from '../support/fixtures';
import { startRestartableServer } from '../support/restartable-server';

const MESSAGE_COUNT = 1_000;

test('1,000 messages arrive once each and in order across disconnects and a server restart', async () => {
  test.slow();
  const company = await createCompany();
  const employee = await company.addEmployee();
  const server = await startRestartableServer();
  const sender = startChatClient(server.url, company.admin);
  const receiver = startChatClient(server.url, employee);
  const texts = Array.from(
    { length: MESSAGE_COUNT },
    (_, index) => `Message ${index + 1}`,
  );

  /** Cuts the sender's socket, then keeps the receiver offline for 60 messages. */
  async function forceDisconnects(messageCount) {
    await receiver.waitForMessageCount(messageCount);
    sender.disconnect();
    sender.connect();
    receiver.disconnect();
    await sender.waitForMessageCount(messageCount + 60);
    receiver.connect();
  }

  try {
    await expect.poll(receiver.isConnected).toBe(true);
    texts.forEach(text => sender.sendText(employee, text));
    for (const messageCount of [100, 200, 300, 400]) {
      await forceDisconnects(messageCount);
    }
    await receiver.waitForMessageCount(500);
    expect(sender.getOutboxSize()).toBeGreaterThan(0);
    await server.restart();
    for (const messageCount of [600, 700, 800, 900]) {
      await forceDisconnects(messageCount);
    }
    await receiver.waitForMessageCount(MESSAGE_COUNT);
    await sender.waitForMessageCount(MESSAGE_COUNT);
    await expect.poll(sender.getOutboxSize).toBe(0);

    expect(receiver.getTexts()).toEqual(texts);
    expect(sender.getTexts()).toEqual(texts);
    expect(await employee.api.get('/conversations')).toMatchObject([
      { lastSequence: MESSAGE_COUNT },
    ]);
  } finally {
    sender.stop();
    receiver.stop();
    await server.kill();
  }
});
