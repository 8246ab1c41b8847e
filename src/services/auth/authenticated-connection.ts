import type { ConnectionOptions } from '@crewlight/client-core/api/connection-options';
import {
  createServerConnection,
  type ServerConnection,
} from '@crewlight/client-core/store/server-connection';

const SIGN_IN_RETRY_DELAY_MS = 10_000;

interface AuthenticatedConnectionOptions extends ConnectionOptions {
  /** Resolves once the session has a token, or rejects with the failed sign-in. */
  ensureToken: () => Promise<void>;
  /** Called when the socket cannot connect because `ensureToken` rejected. */
  onSocketUnavailable: () => void;
}

/** A restored session has no token yet, so requests and the socket wait for its sign-in. */
export function createAuthenticatedConnection({
  ensureToken,
  onSocketUnavailable,
  ...connectionOptions
}: AuthenticatedConnectionOptions): ServerConnection {
  const { httpClient, socketClient } =
    createServerConnection(connectionOptions);
  let isSocketEnabled = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function connectSocket(): Promise<void> {
    isSocketEnabled = true;
    const [signIn] = await Promise.allSettled([ensureToken()]);
    clearTimeout(retryTimer);
    if (!isSocketEnabled) {
      return;
    }
    if (signIn.status === 'fulfilled') {
      socketClient.connect();
    } else {
      onSocketUnavailable();
      retryTimer = setTimeout(
        () => void connectSocket(),
        SIGN_IN_RETRY_DELAY_MS,
      );
    }
  }

  return {
    httpClient: {
      async sendRequest(request) {
        await ensureToken();
        return httpClient.sendRequest(request);
      },
    },
    socketClient: {
      ...socketClient,
      connect: () => void connectSocket(),
      disconnect() {
        isSocketEnabled = false;
        clearTimeout(retryTimer);
        socketClient.disconnect();
      },
    },
  };
}
