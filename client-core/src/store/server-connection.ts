import type { ConnectionOptions } from '../api/connection-options';
import { createHttpClient, type HttpClient } from '../api/http-client';
import {
  createSocketClient,
  type SocketClient,
} from '../realtime/socket-client';

/** Each client's store passes this, or an extension of it, as the thunks' extra argument. */
export interface ServerConnection {
  httpClient: HttpClient;
  socketClient: SocketClient;
}

export function createServerConnection(
  options: ConnectionOptions,
): ServerConnection {
  return {
    httpClient: createHttpClient(options),
    socketClient: createSocketClient(options),
  };
}
