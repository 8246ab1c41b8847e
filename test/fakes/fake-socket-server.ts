import { Server } from 'socket.io';
import type { ApiStandIn } from '../../dev/api-stand-in/api-stand-in';
import { StandInError } from '../../dev/api-stand-in/handler';
import { addCleanup } from '../support/cleanup';

/**
 * Attaches a Socket.IO server to the API stand-in. `handlers` maps the name of a
 * client event to `(payload, caller) => result`; a handler refuses with StandInError.
 */
export function startFakeSocketServer(api: ApiStandIn, handlers) {
  const io = new Server(api.httpServer, {
    transports: ['websocket'],
    serveClient: false,
  });
  const receivedEvents = [];
  addCleanup(() => io.engine.close());

  function createReply(name, payload, caller) {
    try {
      return { result: handlers[name](payload, caller) };
    } catch (error) {
      if (!(error instanceof StandInError)) {
        throw error;
      }
      return { status: error.status, error: error.body };
    }
  }

  io.use((socket, next) => {
    socket.data.caller = api.data.usersByToken.get(socket.handshake.auth.token);
    const data = {
      status: 401,
      error: { code: 'invalidToken', message: 'Unknown token' },
    };
    next(
      socket.data.caller
        ? undefined
        : Object.assign(new Error(data.error.message), { data }),
    );
  });
  io.on('connection', socket => {
    socket.onAny((name, payload, acknowledge) => {
      receivedEvents.push({ name, payload });
      acknowledge(createReply(name, payload, socket.data.caller));
    });
  });

  return {
    handlers,
    /** Emits `{ name, payload }` events to every connected client, in the given order. */
    replayEvents(...events) {
      events.forEach(({ name, payload }) => io.emit(name, payload));
    },
    getReceivedPayloads: name =>
      receivedEvents
        .filter(event => event.name === name)
        .map(event => event.payload),
  };
}
