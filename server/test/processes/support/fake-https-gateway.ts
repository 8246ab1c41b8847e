import { once } from 'node:events';
import https from 'node:https';
import type { AddressInfo } from 'node:net';

/** Answers each request with 202, or never while `isStalled` is set. */
export async function startFakeHttpsGateway({
  cert,
  key,
}: https.ServerOptions) {
  const state = { isStalled: false, requestCount: 0 };
  const server = https.createServer({ cert, key }, (_request, response) => {
    state.requestCount += 1;
    if (!state.isStalled) {
      response.writeHead(202).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(state, {
    url: `https://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  });
}
