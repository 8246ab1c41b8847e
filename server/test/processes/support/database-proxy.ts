import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';

/** Relays connections to the database at `databaseUrl`. While stopped, it looks like a database that is down. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  const server = net.createServer(socket => {
    sockets.add(socket);
    pipeline(socket, net.connect(target), socket, () => sockets.delete(socket));
  });
  const listen = port => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = server.address();
  url.host = `127.0.0.1:${port}`;
  return {
    url: url.href,
    restart: () => listen(port),
    stop() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
