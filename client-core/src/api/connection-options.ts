import type { ApiFailure } from './api-failure';

export const REQUEST_TIMEOUT_MS = 15_000;

/** How HttpClient and SocketClient reach the server. */
export interface ConnectionOptions {
  /** The server's origin, such as `https://crewlight.example`. */
  serverUrl: string;
  /** Returns the bearer token. The console returns null, because its token is in a cookie. */
  getToken: () => string | null;
  /** Called when the server refuses the current token or reports a suspended company. */
  onSessionFailure: (failure: ApiFailure) => void;
  timeoutMs?: number;
}
