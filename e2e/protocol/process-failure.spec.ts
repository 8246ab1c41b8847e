import { createCompany } from '../support/accounts';
import { startChatClient } from '../support/chat-client';
import { expect, test } from '../support/fixtures';
import { startRestartableServer } from '../support/restartable-server';

test("a client receives every stored message after the sender's process is killed", async () => {
  test.slow();
  const company = await createCompany();
  const employee = await company.addEmployee();
  const senderServer = await startRestartableServer();
  const sender = startChatClient(senderServer.url, company.admin);
  const receiver = startChatClient(process.env.E2E_API_URL, employee);
  const texts = Array.from(
    { length: 100 },
    (_, index) => `Message ${index + 1}`,
  );

  try {
    await expect.poll(receiver.isConnected).toBe(true);
    texts.forEach(text => sender.sendText(employee, text));
    await sender.waitForMessageCount(30);

    await senderServer.kill();

    await expect(async () => {
      const [{ lastSequence }] = await employee.api.get('/conversations');
      expect(receiver.getTexts()).toEqual(texts.slice(0, lastSequence));
    }).toPass();
  } finally {
    sender.stop();
    receiver.stop();
    await senderServer.kill();
  }
});
