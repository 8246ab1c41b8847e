import { io } from 'socket.io-client';
import {
  isSessionFailure,
  RequestError,
  type ApiFailure,
} from '../api/api-failure';
import {
  REQUEST_TIMEOUT_MS,
  type ConnectionOptions,
} from '../api/connection-options';
import type { components } from '../api/generated-schemas';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

export type ServerEvents = components['schemas']['ServerEvents'];
export type ClientEvents = components['schemas']['ClientEvents'];

interface Refusal {
  status: number;
  error: components['schemas']['ErrorBody'];
}

type Unsubscribe = () => void;

export interface SocketClient {
  /** Connects at once, also during a backoff delay, and keeps reconnecting until `disconnect`. */
  connect(): void;
  disconnect(): void;
  isConnected(): boolean;
  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe;
  onEvent<Name extends keyof ServerEvents>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ): Unsubscribe;
  /** Resolves to the acknowledged result, or rejects with a RequestError. */
  emitEvent<Name extends keyof ClientEvents>(
    name: Name,
    payload: ClientEvents[Name]['payload'],
  ): Promise<ClientEvents[Name]['result']>;
}

function toFailure({ status, error }: Refusal): ApiFailure {
  return { ...error, status };
}

export function createSocketClient({
  serverUrl,
  getToken,
  onSessionFailure,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: ConnectionOptions): SocketClient {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    // The library's reconnection skips middleware refusals and server-side disconnects.
    reconnection: false,
    timeout: timeoutMs,
    auth: callback => callback({ token: getToken() }),
  });
  let isEnabled = false;
  let isConnecting = false;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function connect(): void {
    isEnabled = true;
    clearTimeout(reconnectTimer);
    if (!socket.connected && !isConnecting) {
      isConnecting = true;
      socket.connect();
    }
  }

  function disconnect(): void {
    isEnabled = false;
    isConnecting = false;
    clearTimeout(reconnectTimer);
    socket.disconnect();
  }

  function scheduleReconnect(): void {
    isConnecting = false;
    clearTimeout(reconnectTimer);
    if (!isEnabled) {
      return;
    }
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    failureCount += 1;
    // Jitter spreads the reconnects that follow a server restart.
    reconnectTimer = setTimeout(connect, delayMs * (0.5 + Math.random()));
  }

  socket.on('connect', () => {
    isConnecting = false;
    failureCount = 0;
  });
  socket.on('disconnect', scheduleReconnect);
  socket.on('connect_error', (error: Error & { data?: Refusal }) => {
    const failure = error.data && toFailure(error.data);
    if (failure && isSessionFailure(failure)) {
      disconnect();
      onSessionFailure(failure);
    } else {
      scheduleReconnect();
    }
  });

  async function sendEvent(name: string, payload: unknown): Promise<unknown> {
    if (!socket.connected) {
      throw new Error(`Cannot emit ${name}: the socket is disconnected`);
    }
    return socket.timeout(timeoutMs).emitWithAck(name, payload);
  }

  return {
    connect,
    disconnect,
    isConnected: () => socket.connected,

    onConnectionChange(listener) {
      const eventNames = ['connect', 'disconnect', 'connect_error'];
      const notifyListener = () => listener(socket.connected);
      eventNames.forEach(name => socket.on(name, notifyListener));
      return () => eventNames.forEach(name => socket.off(name, notifyListener));
    },

    onEvent(name, listener) {
      socket.on<string>(name, listener);
      return () => socket.off<string>(name, listener);
    },

    async emitEvent<Name extends keyof ClientEvents>(
      name: Name,
      payload: ClientEvents[Name]['payload'],
    ) {
      const reply = (await sendEvent(name, payload).catch((error: Error) => {
        const code = socket.connected ? 'timeout' : 'unreachable';
        throw new RequestError({ status: null, code, message: error.message });
      })) as { result: ClientEvents[Name]['result'] } | Refusal;
      if ('error' in reply) {
        throw new RequestError(toFailure(reply));
      }
      return reply.result;
    },
  };
}
