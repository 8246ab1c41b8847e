import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createHttpGateway } from '../../src/gateway/http-gateway.ts';

const POSITION_REQUEST = { phoneNumber: '+4915112345678' };

async function startGatewayServer(sendResponse, options = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({
      method,
      url,
      authorization: headers.authorization,
      body: await json(request),
    });
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  const url = `http://127.0.0.1:${server.address().port}/v1/`;
  return {
    requests,
    gateway: createHttpGateway({ url, token: 'secret', ...options }),
  };
}

const sendAccepted = response => response.writeHead(202).end();

describe('createHttpGateway', () => {
  it('posts a position request with the bearer token', async () => {
    const { gateway, requests } = await startGatewayServer(sendAccepted);

    await gateway.requestPosition(POSITION_REQUEST);

    expect(requests).toEqual([
      {
        method: 'POST',
        url: '/v1/position-requests',
        authorization: 'Bearer secret',
        body: POSITION_REQUEST,
      },
    ]);
  });

  it('posts a consent request that names the company', async () => {
    const { gateway, requests } = await startGatewayServer(sendAccepted);
    const body = {
      ...POSITION_REQUEST,
      companyId: 'id',
      companyName: 'Veldmark',
    };

    await gateway.requestConsent(body);

    expect(requests).toMatchObject([{ url: '/v1/consent-requests', body }]);
  });

  it('rejects for a status other than 2xx', async () => {
    const { gateway } = await startGatewayServer(response =>
      response.writeHead(503).end(),
    );

    await expect(gateway.requestPosition(POSITION_REQUEST)).rejects.toThrow(
      'status 503',
    );
  });

  it('rejects when the gateway does not respond within timeoutMs', async () => {
    const { gateway } = await startGatewayServer(() => undefined, {
      timeoutMs: 200,
    });

    await expect(
      gateway.requestPosition(POSITION_REQUEST),
    ).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it('does not follow a redirect', async () => {
    const { gateway, requests } = await startGatewayServer(response =>
      response.writeHead(307, { location: '/other' }).end(),
    );

    await expect(gateway.requestPosition(POSITION_REQUEST)).rejects.toThrow();

    expect(requests).toHaveLength(1);
  });

  it('rejects when no URL is configured', async () => {
    const gateway = createHttpGateway({ url: undefined, token: 'secret' });

    await expect(gateway.requestPosition(POSITION_REQUEST)).rejects.toThrow(
      'GATEWAY_URL is not set',
    );
  });
});
