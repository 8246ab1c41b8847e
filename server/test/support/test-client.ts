import { io } from 'socket.io-client';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';

/** `socket.getEvents(name)` returns the payloads received so far; use it with `expect.poll`. */
async function openSocket(url, options) {
  const socket = io(url, {
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', reject);
  });
  return Object.assign(socket, {
    events,
    getEvents: name =>
      events.filter(event => event.name === name).map(event => event.payload),
  });
}

/** Opens a socket that closes when the test ends. */
export async function connectSocket(url, options) {
  const socket = await openSocket(url, options);
  onTestFinished(() => {
    socket.disconnect();
  });
  return socket;
}

/** An HTTP and socket client that sends `token`, when given, as its bearer token. `agent` can trust a test certificate. */
export function createTestClient(url, token?, agent = false) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const sendRequest = (method, path) =>
    supertest(url)[method](path).agent(agent).set(headers);
  return {
    token,
    sendRequest,
    get: (path, query = {}) => sendRequest('get', path).query(query),
    post: (path, body?) => sendRequest('post', path).send(body),
    put: (path, body?) => sendRequest('put', path).send(body),
    patch: (path, body?) => sendRequest('patch', path).send(body),
    delete: path => sendRequest('delete', path),
    openSocket: () => openSocket(url, { auth: { token }, agent }),
    connectSocket: () => connectSocket(url, { auth: { token }, agent }),
  };
}
