import { SECOND_MS } from '../clock.ts';
import type { Gateway } from './gateway.ts';

/** Shorter than the clients' 15 s timeout, so that users see the cause of a failure. */
const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

interface HttpGatewayOptions {
  url: string | undefined;
  token: string;
  timeoutMs?: number;
}

export function createHttpGateway({
  url,
  token,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: HttpGatewayOptions): Gateway {
  async function postJson(path: string, body: object): Promise<void> {
    if (url === undefined) {
      throw new Error(`Cannot POST ${path}: GATEWAY_URL is not set`);
    }
    const response = await fetch(url.replace(/\/$/, '') + path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw new Error(`POST ${path} returned status ${response.status}`);
    }
  }

  return {
    requestConsent: request => postJson('/consent-requests', request),
    requestPosition: request => postJson('/position-requests', request),
  };
}
