import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import {
  limitRequestRate,
  MAX_REQUESTS_PER_USER,
} from '../../src/auth/rate-limits.ts';
import {
  MAX_ARRAY_LENGTH,
  MAX_NESTING_DEPTH,
} from '../../src/http/structure-limits.ts';
import { MAX_QUEUED_EVENT_COUNT } from '../../src/realtime/client-events.ts';
import { MAX_SOCKETS_PER_USER } from '../../src/realtime/socket-connections.ts';
import { MAX_PACKET_SIZE_BYTES } from '../../src/realtime/socket-server.ts';
import { createCompany } from '../support/account-factories.ts';
import { emitMessage } from '../support/chat-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { createShift, uploadFixes } from '../support/tracking-factories.ts';

const RATE_REFUSAL = { status: 429, error: { code: 'tooManyRequests' } };

const server = await startTestServer();

const buildNestedJson = depth => '['.repeat(depth) + ']'.repeat(depth);

const repeatCall = (callCount, call) =>
  Array.from({ length: callCount }, () => call());

const exhaustRateLimit = ({ user }) =>
  Promise.allSettled(
    repeatCall(MAX_REQUESTS_PER_USER, () =>
      limitRequestRate(server.context, { userId: user.id, role: user.role }),
    ),
  );

describe('request body', () => {
  const postRecords = body =>
    server.gatewayClient
      .post('/gateway/tracker-records')
      .type('json')
      .serialize(content => content)
      .send(body);

  it.each([
    [MAX_NESTING_DEPTH, 200],
    [MAX_NESTING_DEPTH + 1, 400],
    [100_000, 400],
  ])('with %i levels of nesting returns %i', async (depth, expectedStatus) => {
    expect((await postRecords(buildNestedJson(depth))).status).toBe(
      expectedStatus,
    );
  });

  it('with an oversized array returns a 413 that names the limit', async () => {
    const { admin } = await createCompany(server);
    const unitIds = Array(MAX_ARRAY_LENGTH + 1).fill(0);

    const { body } = await admin
      .post('/teams', { name: 'North', unitIds })
      .expect(413);

    expect(body.message).toContain(`limit of ${MAX_ARRAY_LENGTH}`);
  });

  it('is measured after decompression', async () => {
    const content = gzipSync(' '.repeat(3 * 1024 * 1024));

    const { body } = await postRecords(content)
      .set('content-encoding', 'gzip')
      .expect(413);

    expect(body.message).toContain('2 MB');
  });
});

describe('a user over the rate limit', () => {
  it('gets 429 with Retry-After', async () => {
    const { manager } = await createCompany(server);
    await exhaustRateLimit(manager);

    const { headers } = await manager.get('/units').expect(429);

    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  });

  it('cannot emit a socket event', async () => {
    const { manager, employee } = await createCompany(server);
    const socket = await manager.connectSocket();
    await exhaustRateLimit(manager);

    expect(await emitMessage(socket, employee)).toMatchObject(RATE_REFUSAL);
  });

  it('cannot open a socket', async () => {
    const { manager } = await createCompany(server);
    await exhaustRateLimit(manager);

    await expect(manager.connectSocket()).rejects.toMatchObject({
      data: RATE_REFUSAL,
    });
  });

  it('can still upload fixes', async () => {
    const { employee } = await createCompany(server);
    await createShift(server, employee);
    await exhaustRateLimit(employee);

    expect((await uploadFixes(server, employee)).acceptedCount).toBe(1);
  });

  it('does not limit a colleague', async () => {
    const { manager, employee } = await createCompany(server);
    await exhaustRateLimit(manager);

    expect((await employee.get('/units')).status).toBe(200);
  });
});

describe('socket', () => {
  it('is closed by an oversized packet', async () => {
    const { manager, employee } = await createCompany(server);
    const socket = await manager.connectSocket();
    const text = 'x'.repeat(MAX_PACKET_SIZE_BYTES);

    await expect(emitMessage(socket, employee, { text })).rejects.toThrow(
      'disconnected',
    );
  });

  it('refuses a payload that is nested too deeply', async () => {
    const { manager, employee } = await createCompany(server);
    const socket = await manager.connectSocket();
    const extraField = JSON.parse(buildNestedJson(MAX_NESTING_DEPTH));

    const { error } = await emitMessage(socket, employee, { extraField });

    expect(error.message).toContain(`limit of ${MAX_NESTING_DEPTH} levels`);
  });

  it('refuses an event at once while its queue is full', async () => {
    const { manager } = await createCompany(server);
    const socket = await manager.connectSocket();
    const emitReadMark = () =>
      socket.emitWithAck('message:read', {
        conversationId: randomUUID(),
        sequence: 1,
      });

    // The lock stalls the first event, which keeps the others queued.
    const { queuedReplies, lastReply } = await server.database
      .transaction()
      .execute(async transaction => {
        await sql`LOCK TABLE sessions`.execute(transaction);
        return {
          queuedReplies: repeatCall(MAX_QUEUED_EVENT_COUNT, emitReadMark),
          lastReply: await emitReadMark(),
        };
      });
    await Promise.all(queuedReplies);

    expect(lastReply).toMatchObject(RATE_REFUSAL);
  });

  it('is refused when its user has too many', async () => {
    const { manager } = await createCompany(server);
    await Promise.all(repeatCall(MAX_SOCKETS_PER_USER, manager.connectSocket));

    await expect(manager.connectSocket()).rejects.toMatchObject({
      data: RATE_REFUSAL,
    });
  });
});
