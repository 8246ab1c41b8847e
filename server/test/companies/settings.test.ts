import { describe, expect, it } from 'vitest';
import { createCompany } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

const getNotice = async client =>
  (await client.get('/company/tracking-notice').expect(200)).body;

const acknowledgeNotice = (client, version) =>
  client.post('/company/tracking-notice/acknowledgements', { version });

describe('company settings', () => {
  it('has no retention period by default', async () => {
    const { admin } = await createCompany(server);

    const { body } = await admin.get('/company/settings').expect(200);

    expect(body.retentionDays).toBeNull();
  });

  it("applies a new time zone to every user's session", async () => {
    const { admin, employee } = await createCompany(server);

    await admin.patch('/company/settings', { timeZone: 'Asia/Tokyo' });

    const { body } = await employee.get('/auth/session');
    expect(body.company.timeZone).toBe('Asia/Tokyo');
  });

  it('rejects an unknown time zone', async () => {
    const { admin } = await createCompany(server);

    const { body } = await admin
      .patch('/company/settings', { timeZone: 'Berlin' })
      .expect(400);

    expect(body.field).toBe('timeZone');
  });
});

describe('tracking notice', () => {
  it('is acknowledged only for the user who acknowledged it', async () => {
    const { employee, manager } = await createCompany(server);

    await acknowledgeNotice(employee, 1).expect(204);

    expect((await getNotice(employee)).isAcknowledged).toBe(true);
    expect((await getNotice(manager)).isAcknowledged).toBe(false);
  });

  it('needs a new acknowledgement after its text changes', async () => {
    const { admin, employee } = await createCompany(server);
    await acknowledgeNotice(employee, 1).expect(204);

    await admin.patch('/company/settings', { noticeText: 'New text' });

    expect(await getNotice(employee)).toEqual({
      text: 'New text',
      version: 2,
      isAcknowledged: false,
    });
  });

  it('keeps its version when the same text is saved again', async () => {
    const { admin } = await createCompany(server);
    await admin.patch('/company/settings', { noticeText: 'New text' });

    await admin.patch('/company/settings', { noticeText: 'New text' });

    expect((await getNotice(admin)).version).toBe(2);
  });

  it('rejects the acknowledgement of a future version', async () => {
    const { employee } = await createCompany(server);

    expect((await acknowledgeNotice(employee, 2)).status).toBe(400);
  });
});
