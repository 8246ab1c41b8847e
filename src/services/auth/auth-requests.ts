import { RequestError } from '@crewlight/client-core/api/api-failure';
import type {
  Credentials,
  TokenSession,
} from '@crewlight/client-core/api/generated-api';
import { createHttpClient } from '@crewlight/client-core/api/http-client';

/** These requests create or outlive a session, so they bypass its connection and its cache. */
function createDetachedClient(serverUrl: string, token: string | null) {
  return createHttpClient({
    serverUrl,
    getToken: () => token,
    onSessionFailure: () => undefined,
  });
}

export function requestToken(
  serverUrl: string,
  credentials: Credentials,
): Promise<TokenSession> {
  return createDetachedClient(serverUrl, null).sendRequest({
    url: '/auth/login',
    method: 'POST',
    body: credentials,
  });
}

export async function revokeToken(
  serverUrl: string,
  token: string,
): Promise<void> {
  try {
    await createDetachedClient(serverUrl, token).sendRequest({
      url: '/auth/logout',
      method: 'POST',
    });
  } catch (error) {
    // The phone has discarded the only copy of the token, which then expires unused.
    if (!(error instanceof RequestError)) {
      throw error;
    }
  }
}
