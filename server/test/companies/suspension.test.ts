import { describe, expect, it } from 'vitest';
import {
  activateCompany,
  suspendCompany,
} from '../../src/companies/operator-service.ts';
import { createCompany, signIn } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

async function createSuspendedCompany() {
  const company = await createCompany(server);
  await suspendCompany(server.context, company.companyId);
  return company;
}

describe('suspended company', () => {
  it('has its existing tokens refused', async () => {
    const { manager } = await createSuspendedCompany();

    const { body } = await manager.get('/auth/session').expect(403);

    expect(body.code).toBe('companySuspended');
  });

  it('cannot open a socket', async () => {
    const { manager } = await createSuspendedCompany();

    await expect(manager.connectSocket()).rejects.toMatchObject({
      data: { error: { code: 'companySuspended' } },
    });
  });
});

describe('reactivated company', () => {
  it('can sign in', async () => {
    const { companyId, manager } = await createSuspendedCompany();

    await activateCompany(server.context, companyId);

    const response = await signIn(server, manager);
    expect(response.status).toBe(200);
  });

  it('cannot use the tokens from before its suspension', async () => {
    const { companyId, manager } = await createSuspendedCompany();

    await activateCompany(server.context, companyId);

    expect((await manager.get('/auth/session')).status).toBe(401);
  });
});
