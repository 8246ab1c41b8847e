import { describe, expect, it } from 'vitest';
import { createCompany, PASSWORD } from '../support/account-factories.ts';
import { runOperatorCommand } from '../support/operator-command.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

const runCommand = commandLine =>
  runOperatorCommand(server.databaseUrl, commandLine.split(' '));

const activateAccount = ({ activationCode }) =>
  server.anonymousClient
    .post('/auth/activate', { activationCode, password: PASSWORD })
    .expect(200);

describe('operator', () => {
  it("create-company prints the company's id and its admin's code", async () => {
    const { stdout } = await runCommand(
      'create-company --name Acme --admin-login Root --time-zone Europe/Berlin',
    );

    const output = JSON.parse(stdout);
    expect((await activateAccount(output)).body.user).toMatchObject({
      companyId: output.companyId,
      login: 'root',
      role: 'admin',
    });
  });

  it('create-company names an invalid time zone and exits with status 1', async () => {
    const command = runCommand(
      'create-company --name Acme --admin-login other --time-zone Berlin',
    );

    await expect(command).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('IANA time zone'),
    });
  });

  it('suspend-company closes the sockets of a running server', async () => {
    const { companyId, manager } = await createCompany(server);
    const socket = await manager.connectSocket();

    await runCommand(`suspend-company --id ${companyId}`);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('reset-password prints a new code for a locked-out admin', async () => {
    const { admin } = await createCompany(server);

    const { stdout } = await runCommand(
      `reset-password --login ${admin.user.login}`,
    );

    const { body } = await activateAccount(JSON.parse(stdout));
    expect(body.user.id).toBe(admin.user.id);
  });
});
