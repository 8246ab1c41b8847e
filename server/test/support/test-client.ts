import { io } from 'socket.io-client';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';

/**
 * Connects a socket that closes when the test ends. `socket.getEvents(name)`
 * returns the payloads received so far; use it with `expect.poll`.
 */
export async function connectSocket(url, options) {
  const socket = io(url, {
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  onTestFinished(() => {
    socket.disconnect();
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', reject);
  });
  return Object.assign(socket, {
    getEvents: name =>
      events.filter(event => event.name === name).map(event => event.payload),
  });
}

/** An HTTP and socket client that sends `token`, when given, as its bearer token. */
export function createTestClient(url, token?) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const sendRequest = (method, path) =>
    supertest(url)[method](path).set(headers);
  return {
    token,
    get: (path, query = {}) => sendRequest('get', path).query(query),
    post: (path, body?) => sendRequest('post', path).send(body),
    put: (path, body?) => sendRequest('put', path).send(body),
    patch: (path, body?) => sendRequest('patch', path).send(body),
    delete: path => sendRequest('delete', path),
    connectSocket: () => connectSocket(url, { auth: { token } }),
  };
}
