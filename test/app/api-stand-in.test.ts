import { createHttpClient } from '@crewlight/client-core/api/http-client';
import { startApiStandIn } from '../../dev/api-stand-in/api-stand-in';
import { addCleanup } from '../support/cleanup';

async function startAnonymousClient() {
  const api = await startApiStandIn();
  addCleanup(() => api.close());
  const client = createHttpClient({
    serverUrl: api.url,
    getToken: () => null,
    onSessionFailure: jest.fn(),
  });
  return { api, client };
}

const buildSignInRequest = body => ({
  url: '/auth/login',
  method: 'POST',
  body,
});

it('records a response that violates openapi.json', async () => {
  const { api, client } = await startAnonymousClient();
  api.handlers.signIn = () => ({ token: 'abc' });

  await client.sendRequest(buildSignInRequest({ login: 'a', password: 'b' }));

  expect(api.contractViolations).toEqual([
    expect.stringMatching(/^signIn response: .*'user'/),
  ]);
});

it('records a request that violates openapi.json', async () => {
  const { api, client } = await startAnonymousClient();

  await Promise.allSettled([
    client.sendRequest(buildSignInRequest({ password: 'b' })),
  ]);

  expect(api.contractViolations).toEqual([
    expect.stringMatching(/^signIn request: .*'login'/),
  ]);
});

it('requires a token where openapi.json does', async () => {
  const { client } = await startAnonymousClient();

  await expect(client.sendRequest({ url: '/units' })).rejects.toMatchObject({
    failure: { status: 401 },
  });
});
