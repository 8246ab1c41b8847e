import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';

const { anonymousClient } = await startTestServer({
  consoleDirectory: import.meta.dirname,
});

describe('error response', () => {
  it('is a 400 for malformed JSON', async () => {
    const { body } = await anonymousClient
      .post('/auth/login')
      .type('json')
      .send('{"login":')
      .expect(400);

    expect(body.code).toBe('malformedRequest');
  });

  it('is a 413 that names the limit for an oversized body', async () => {
    const { body } = await anonymousClient
      .post('/auth/login', { login: 'x'.repeat(17 * 1024) })
      .expect(413);

    expect(body.message).toContain('16 KB');
  });

  it('is a JSON 404 for an unknown route', async () => {
    const { body } = await anonymousClient.get('/unknown').expect(404);

    expect(body.code).toBe('routeNotFound');
  });

  it('is a 404 for /metrics when no metrics token is set', async () => {
    expect((await anonymousClient.get('/metrics')).status).toBe(404);
  });

  it('names the build command when the console is not built', async () => {
    const { body } = await anonymousClient.get('/console/').expect(404);

    expect(body.message).toContain('npm run build:console');
  });
});
